import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_FORMAT_VERSION = 1;

interface StoredRecord {
  version: number;
  value: unknown;
}

type StoredRow = readonly [key: string, json: string | null];

/** Values by storage key. One row per record keeps each below Android's 2 MB row limit. */
export type Records = Map<string, unknown>;

export async function listRecordKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function readRows(keys: string[]): Promise<readonly StoredRow[]> {
  if (keys.length === 0) return [];
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    // One unreadable row fails the whole batch, and AsyncStorage batches concurrent reads.
    const rows: StoredRow[] = [];
    for (const key of keys) rows.push([key, await AsyncStorage.getItem(key).catch(() => null)]);
    return rows;
  }
}

function parseRecord(json: string | null): StoredRecord | null {
  try {
    return JSON.parse(json ?? 'null') as StoredRecord | null;
  } catch {
    return null;
  }
}

/** Omits a record that is unreadable or corrupt, and returns the others. */
export async function readRecords(prefix: string): Promise<Records> {
  const records: Records = new Map();
  for (const [key, json] of await readRows(await listRecordKeys(prefix))) {
    const record = parseRecord(json);
    // A record of another version is left in place for the release that understands it.
    if (record?.version === STORAGE_FORMAT_VERSION && record.value != null)
      records.set(key, record.value);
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
