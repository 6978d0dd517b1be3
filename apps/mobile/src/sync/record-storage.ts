import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_FORMAT_VERSION = 1;

interface StoredRecord {
  version: number;
  value: unknown;
}

/** Values by storage key. One row per record keeps each below Android's 2 MB row limit. */
export type Records = Map<string, unknown>;

export async function listRecordKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function readRecords(prefix: string): Promise<Records> {
  const keys = await listRecordKeys(prefix);
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  const records: Records = new Map();
  for (const [key, json] of rows) {
    const record = JSON.parse(json ?? 'null') as StoredRecord | null;
    // A record of another version is left in place for the release that understands it.
    if (record?.version === STORAGE_FORMAT_VERSION) records.set(key, record.value);
  }
  return records;
}

export async function writeRecords(records: [key: string, value: unknown][]): Promise<void> {
  if (records.length === 0) return;
  await AsyncStorage.multiSet(
    records.map(([key, value]) => [key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value })])
  );
}

export async function deleteRecords(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
