import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteRecords, readRecords, writeRecords } from '../record-storage';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
// The odd offset makes a split fall inside a surrogate pair.
const LARGE_VALUE = `${'学'.repeat(1_000_001)}${'😀'.repeat(400_000)}`;

async function readRowValues() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, json]) => json);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await writeRecords([['account/large', LARGE_VALUE]]);
});

test("no row of a large record exceeds Android's limit", async () => {
  const sizes = (await readRowValues()).map(json => Buffer.byteLength(json));
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('no row of a large record holds half a surrogate pair', async () => {
  expect((await readRowValues()).every(json => json.isWellFormed())).toBe(true);
});

test('a large record is read whole, as one record', async () => {
  const records = await readRecords('account/');
  expect([...records.keys()]).toEqual(['account/large']);
  expect(records.get('account/large') === LARGE_VALUE).toBe(true);
});

test('a small value replaces a large one', async () => {
  await writeRecords([['account/large', 'small']]);
  expect([...(await readRecords('account/'))]).toEqual([['account/large', 'small']]);
});

test('deleting a large record deletes all of its rows', async () => {
  await deleteRecords(['account/large']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
