import type { AppState, AppStore } from './store-types';

/** Calls `listener` now and whenever the selected value changes. Returns the unsubscribe function. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: AppState) => Value,
  listener: (value: Value) => void
): () => void {
  let currentValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue === currentValue) return;
    currentValue = nextValue;
    listener(nextValue);
  });
  listener(currentValue);
  return unsubscribe;
}
