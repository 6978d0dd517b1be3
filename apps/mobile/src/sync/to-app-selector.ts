import type { AppState } from './store-types';

/** `AppState` is typed before features add their tag types, which an endpoint's selector requires. */
export function toAppSelector<Result>(
  selector: (state: never) => Result
): (state: AppState) => Result {
  return selector as (state: AppState) => Result;
}
