declare const performance: { now(): number };

/** Milliseconds since an arbitrary origin. Changing the phone's clock does not affect it. */
export function getMonotonicMs(): number {
  return performance.now();
}
