import { estimateServerMs, type ClockReading, type DeviceTime } from '@steadykin/domain/rbt-study';
import { createId } from '../../platform/ids';
import { getMonotonicMs } from '../../platform/monotonic-clock';
import { selectIsForeground } from '../../sync/connection';
import { observeStore } from '../../sync/observe-store';
import type { AppStore, AppThunk } from '../../sync/store-types';
import { clockReadingTaken } from './slices';

/** A monotonic time is comparable only within one uninterrupted foreground period. */
export interface ForegroundTimestamp {
  periodId: string;
  monotonicMs: number;
}

let currentPeriodId: string | undefined;

export function createForegroundTimestamp(): ForegroundTimestamp {
  currentPeriodId ??= createId();
  return { periodId: currentPeriodId, monotonicMs: getMonotonicMs() };
}

/** Returns undefined when the app has left the foreground or restarted since `timestamp`. */
export function measureAgeMs(timestamp: ForegroundTimestamp): number | undefined {
  return timestamp.periodId === currentPeriodId
    ? getMonotonicMs() - timestamp.monotonicMs
    : undefined;
}

function readDeviceTime(): DeviceTime {
  return { wallMs: Date.now(), monotonicMs: getMonotonicMs() };
}

export function getServerMs(reading: ClockReading | null): number {
  return estimateServerMs(reading, readDeviceTime());
}

export function setServerClock(serverMs: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      clockReadingTaken({
        ...readDeviceTime(),
        serverMs,
        isForeground: selectIsForeground(getState()),
      })
    );
  };
}

/** Takes a reading at startup and whenever the app leaves or enters the foreground. */
export function startServerClock(store: AppStore): () => void {
  return observeStore(store, selectIsForeground, () => {
    currentPeriodId = undefined;
    const { serverClock } = store.getState();
    if (serverClock) store.dispatch(setServerClock(getServerMs(serverClock)));
  });
}
