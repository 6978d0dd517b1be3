import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';

/** The zone whose clocks are furthest ahead. A time that is still to come there is in the future everywhere. */
export const MOST_ADVANCED_TIME_ZONE = 'UTC+14';

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(name => IANAZone.isValidZone(name), 'must be an IANA time zone name');

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate() as string;
}

export function getNextLocalMidnight(instant: Date, timeZone: string): Date {
  return DateTime.fromJSDate(instant, { zone: timeZone })
    .plus({ days: 1 })
    .startOf('day')
    .toJSDate();
}

/** `date` and the result are YYYY-MM-DD. */
export function addDays(date: string, dayCount: number): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toISODate() as string;
}
