import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  deferPastQuietHours,
  getLocalInstant,
  getLocalMinute,
  isQuietMinute,
} from '..';

const halfHour = fc.integer({ min: 0, max: 47 }).map(step => step * 30);
const quietHoursArbitrary = fc.record({
  hasQuietHours: fc.boolean(),
  quietStartMinute: halfHour,
  quietEndMinute: halfHour,
});
const instantArbitrary = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2027-02-28'),
  noInvalidDate: true,
});
const timeZoneArbitrary = fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu');

test('a deferred instant is outside quiet hours and less than a day later', () => {
  fc.assert(
    fc.property(
      instantArbitrary,
      timeZoneArbitrary,
      quietHoursArbitrary,
      (instant, zone, hours) => {
        const deferred = deferPastQuietHours(instant, zone, hours);
        const delayMs = deferred.getTime() - instant.getTime();
        expect(isQuietMinute(getLocalMinute(deferred, zone), hours)).toBe(false);
        expect(delayMs >= 0 && delayMs < 24 * 3_600_000).toBe(true);
      }
    ),
    { seed: 22 }
  );
});

test('quiet hours end by the local clock on the night that the clocks go forward', () => {
  const instant = new Date('2027-03-14T03:00:00Z');
  expect(
    deferPastQuietHours(instant, 'America/New_York', DEFAULT_NOTIFICATION_PREFERENCES)
  ).toEqual(new Date('2027-03-14T11:00:00Z'));
});

test('a reminder time follows the local clock on a 25-hour day', () => {
  expect(getLocalInstant('2027-11-07', 8 * 60, 'America/New_York')).toEqual(
    new Date('2027-11-07T13:00:00Z')
  );
});
