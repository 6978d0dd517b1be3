import { expect, test } from 'vitest';
import { mergeRecordValues, selectChangedValues } from '../merge';

const base = { name: { en: 'Timer', es: 'Reloj' }, stock: 5 };

test('edits to different languages of one field are both kept', () => {
  const merge = mergeRecordValues(
    base,
    { ...base, name: { en: 'Sand timer', es: 'Reloj' } },
    { name: { en: 'Timer', es: 'Reloj de arena' }, stock: 4 }
  );
  expect(merge).toEqual({
    values: { name: { en: 'Sand timer', es: 'Reloj de arena' }, stock: 4 },
    conflicts: [],
  });
});

test('a value that both sides changed stays local and is listed as a conflict', () => {
  const merge = mergeRecordValues(base, { ...base, stock: 1 }, { ...base, stock: 2 });
  expect(merge).toEqual({
    values: { ...base, stock: 1 },
    conflicts: [{ path: ['stock'], remoteValue: 2 }],
  });
});

test('key order is not a change', () => {
  expect(selectChangedValues(base, { stock: 5, name: { es: 'Reloj', en: 'Timer' } })).toEqual({});
});
