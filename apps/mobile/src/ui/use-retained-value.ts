import { useState } from 'react';

/** Keeps the first defined value, so that an editor outlives the deletion of its record. */
export function useRetainedValue<Value>(value: Value | undefined): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (retainedValue === undefined && value !== undefined) setRetainedValue(value);
  return retainedValue ?? value;
}
