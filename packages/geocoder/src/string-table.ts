/** An immutable string array stored as UTF-8 outside the JavaScript heap. */
export interface StringTable {
  bytes: Buffer;
  /** String `i` occupies `bytes[offsets[i]]` up to, but excluding, `bytes[offsets[i + 1]]`. */
  offsets: Uint32Array;
}

export function createStringTable(values: string[]): StringTable {
  const offsets = new Uint32Array(values.length + 1);
  let byteLength = 0;
  values.forEach((value, index) => {
    byteLength += Buffer.byteLength(value);
    offsets[index + 1] = byteLength;
  });
  return { bytes: Buffer.from(values.join('')), offsets };
}

function countStrings(table: StringTable): number {
  return table.offsets.length - 1;
}

export function readString(table: StringTable, index: number): string {
  return table.bytes.toString('utf8', table.offsets[index], table.offsets[index + 1]);
}

/** Returns the index of every occurrence of `value`. `table` must be sorted by code unit. */
export function findStringIndexes(table: StringTable, value: string): number[] {
  const stringCount = countStrings(table);
  let low = 0;
  let high = stringCount;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (readString(table, middle) < value) low = middle + 1;
    else high = middle;
  }
  const indexes: number[] = [];
  for (let index = low; index < stringCount && readString(table, index) === value; index++) {
    indexes.push(index);
  }
  return indexes;
}
