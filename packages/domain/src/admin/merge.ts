import type { RecordValues } from './records';

export interface MergeConflict {
  path: string[];
  remoteValue: unknown;
}

export function isPlainObject(value: unknown): value is RecordValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listKeys(...objects: RecordValues[]): string[] {
  return [...new Set(objects.flatMap(object => Object.keys(object)))];
}

/** Compares JSON values. Key order is ignored, and null equals undefined. */
export function isSameValue(left: unknown, right: unknown): boolean {
  if (Array.isArray(left) && Array.isArray(right))
    return (
      left.length === right.length && left.every((item, index) => isSameValue(item, right[index]))
    );
  if (isPlainObject(left) && isPlainObject(right))
    return listKeys(left, right).every(key => isSameValue(left[key], right[key]));
  return (left ?? null) === (right ?? null);
}

export function selectChangedValues(base: RecordValues, values: RecordValues): RecordValues {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => !isSameValue(value, base[key]))
  );
}

/** A three-way merge. Where both sides changed one value, `local` wins and the conflict is listed. */
export function mergeRecordValues(
  base: RecordValues,
  local: RecordValues,
  remote: RecordValues
): { values: RecordValues; conflicts: MergeConflict[] } {
  const conflicts: MergeConflict[] = [];

  function mergeValue(
    baseValue: unknown,
    localValue: unknown,
    remoteValue: unknown,
    path: string[]
  ): unknown {
    if (isSameValue(localValue, baseValue)) return remoteValue;
    if (isSameValue(remoteValue, baseValue) || isSameValue(remoteValue, localValue))
      return localValue;
    if (isPlainObject(localValue) && isPlainObject(remoteValue)) {
      const baseObject = isPlainObject(baseValue) ? baseValue : {};
      return Object.fromEntries(
        listKeys(localValue, remoteValue).map(key => [
          key,
          mergeValue(baseObject[key], localValue[key], remoteValue[key], [...path, key]),
        ])
      );
    }
    conflicts.push({ path, remoteValue });
    return localValue;
  }

  return { values: mergeValue(base, local, remote, []) as RecordValues, conflicts };
}
