export interface DeviceTime {
  /** The phone's clock, which the user can change. */
  wallMs: number;
  /** Cannot be changed, but may pause while the phone sleeps and restarts with the app. */
  monotonicMs: number;
}

/** The server's time and the device's clocks at one instant. */
export interface ClockReading {
  serverMs: number;
  wallMs: number;
  /** Null once the app has restarted. */
  monotonicMs: number | null;
  isForeground: boolean;
}

/** Consults the phone's clock only for time spent outside the app, and never runs backward. */
export function estimateServerMs(reading: ClockReading | null, now: DeviceTime): number {
  if (!reading) return now.wallMs;
  const wallElapsedMs = now.wallMs - reading.wallMs;
  if (reading.monotonicMs === null) return reading.serverMs + Math.max(0, wallElapsedMs);
  const monotonicElapsedMs = now.monotonicMs - reading.monotonicMs;
  return (
    reading.serverMs +
    (reading.isForeground ? monotonicElapsedMs : Math.max(monotonicElapsedMs, wallElapsedMs))
  );
}
