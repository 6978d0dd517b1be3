import { DateTime } from 'luxon';

/** Times are minutes after local midnight. The range may cross midnight; its end is exclusive. */
export interface QuietHours {
  hasQuietHours: boolean;
  quietStartMinute: number;
  quietEndMinute: number;
}

export function getLocalMinute(instant: Date, timeZone: string): number {
  const { hour, minute } = DateTime.fromJSDate(instant, { zone: timeZone });
  return hour * 60 + minute;
}

/** Returns the instant at which the clock in `timeZone` shows `minute` on `localDate`. */
export function getLocalInstant(localDate: string, minute: number, timeZone: string): Date {
  return DateTime.fromISO(localDate, { zone: timeZone })
    .set({ hour: Math.floor(minute / 60), minute: minute % 60 })
    .toJSDate();
}

export function isQuietMinute(minute: number, quietHours: QuietHours): boolean {
  const { hasQuietHours, quietStartMinute: start, quietEndMinute: end } = quietHours;
  if (!hasQuietHours) return false;
  return start <= end ? minute >= start && minute < end : minute >= start || minute < end;
}

/** Returns `instant`, or the end of the quiet hours that contain it. */
export function deferPastQuietHours(instant: Date, timeZone: string, quietHours: QuietHours): Date {
  const minute = getLocalMinute(instant, timeZone);
  if (!isQuietMinute(minute, quietHours)) return instant;
  const { quietEndMinute } = quietHours;
  return DateTime.fromJSDate(instant, { zone: timeZone })
    .plus({ days: minute < quietEndMinute ? 0 : 1 })
    .set({ hour: Math.floor(quietEndMinute / 60), minute: quietEndMinute % 60 })
    .startOf('minute')
    .toJSDate();
}
