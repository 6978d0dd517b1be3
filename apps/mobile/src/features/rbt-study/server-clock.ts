import { estimateServerMs, type ClockReading, type DeviceTime } from '@steadykin/domain/rbt-study';
import { getMonotonicMs } from '../../platform/monotonic-clock';
import { selectIsForeground } from '../../sync/connection';
import { observeStore } from '../../sync/observe-store';
import type { AppStore, AppThunk } from '../../sync/store-types';
import { clockReadingTaken } from './slices';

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
    const { serverClock } = store.getState();
    if (serverClock) store.dispatch(setServerClock(getServerMs(serverClock)));
  });
}
