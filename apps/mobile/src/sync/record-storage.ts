import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_FORMAT_VERSION = 1;
// Android cannot read a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_ROW_LENGTH = 500_000;
const PART_KEY_SUFFIX = /~part\d+$/;

interface StoredRecord {
  version: number;
  value?: unknown;
  /** Replaces `value` in a large record, whose JSON is split across this many further rows. */
  partCount?: number;
}

type StoredRow = readonly [key: string, json: string | null];

/** Values by storage key. */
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

function getPartKey(key: string, partIndex: number): string {
  return `${key}~part${partIndex}`;
}

function toRecordKey(rowKey: string): string {
  return rowKey.replace(PART_KEY_SUFFIX, '');
}

function parseRecord(rows: Map<string, string | null>, key: string): StoredRecord | null {
  const parseRow = (rowKey: string): unknown => JSON.parse(rows.get(rowKey) ?? '');
  try {
    const record = parseRow(key) as StoredRecord | null;
    if (!record?.partCount) return record;
    const parts = Array.from({ length: record.partCount }, (_, partIndex) =>
      parseRow(getPartKey(key, partIndex))
    );
    return JSON.parse(parts.join('')) as StoredRecord;
  } catch {
    return null;
  }
}

/** Omits a record that is unreadable or corrupt, and returns the others. */
export async function readRecords(prefix: string): Promise<Records> {
  const rows = new Map(await readRows(await listRecordKeys(prefix)));
  const records: Records = new Map();
  for (const key of rows.keys()) {
    const record = PART_KEY_SUFFIX.test(key) ? null : parseRecord(rows, key);
    // A record of another version is left in place for the release that understands it.
    if (record?.version === STORAGE_FORMAT_VERSION && record.value != null)
      records.set(key, record.value);
  }
  return records;
}

function createRows([key, value]: [string, unknown]): [key: string, json: string][] {
  const json = JSON.stringify({ version: STORAGE_FORMAT_VERSION, value });
  if (json.length <= MAX_ROW_LENGTH) return [[key, json]];
  const partCount = Math.ceil(json.length / MAX_ROW_LENGTH);
  // Each part is a JSON string, which escapes a surrogate pair that the split has cut.
  const partRows = Array.from({ length: partCount }, (_, partIndex): [string, string] => [
    getPartKey(key, partIndex),
    JSON.stringify(json.slice(partIndex * MAX_ROW_LENGTH, (partIndex + 1) * MAX_ROW_LENGTH)),
  ]);
  return [...partRows, [key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, partCount })]];
}

export async function writeRecords(records: [key: string, value: unknown][]): Promise<void> {
  if (records.length > 0) await AsyncStorage.multiSet(records.flatMap(createRows));
}

export async function deleteRecords(keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  const deletedKeys = new Set(keys.map(toRecordKey));
  const rowKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(rowKeys.filter(rowKey => deletedKeys.has(toRecordKey(rowKey))));
}
