import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../local-date';
import {
  computeJournalPatterns,
  createRangeOfWeeks,
  findLeadingTag,
  getLocalDateTime,
  type PatternEntry,
} from '..';

const RANGE = createRangeOfWeeks('2027-03-28', 4);

function createEntry(localDateTime: string, fields: Partial<PatternEntry> = {}): PatternEntry {
  return { kind: 'meltdown', localDateTime, triggers: [], supports: [], ...fields };
}

function computeForTimes(times: string[]) {
  const entries = times.map(time => createEntry(`2027-03-14T${time}:00`));
  return computeJournalPatterns(entries, 'meltdown', RANGE);
}

test('the peak window is the two hours with the most entries', () => {
  const times = ['15:00', '15:20', '15:59', '16:00', '16:30', '16:59', '17:00', '08:00', '11:00'];
  expect(computeForTimes(times).peakWindow).toEqual({ startHour: 15, endHour: 17, count: 6 });
});

test('the peak window can span midnight', () => {
  const times = ['23:10', '23:40', '00:05', '00:50', '12:00'];
  expect(computeForTimes(times).peakWindow).toEqual({ startHour: 23, endHour: 1, count: 4 });
});

test('four entries report no pattern, however alike they are', () => {
  expect(computeForTimes(['15:00', '15:00', '15:00', '15:00'])).toMatchObject({
    hasEnoughEntries: false,
    peakWindow: null,
  });
});

test('entries spread over the day have no peak window', () => {
  expect(computeForTimes(['07:00', '10:00', '13:00', '16:00', '19:00']).peakWindow).toBeNull();
});

test('entries of another kind are not counted', () => {
  const entries = [createEntry('2027-03-14T10:00:00', { kind: 'win' })];
  expect(computeJournalPatterns(entries, 'meltdown', RANGE).totalCount).toBe(0);
});

test('a trigger that occurs twice is not reported as leading', () => {
  const entry = createEntry('2027-03-14T10:00:00', { triggers: ['noise'] });
  const { triggers } = computeJournalPatterns([entry, entry], 'meltdown', RANGE);
  expect(findLeadingTag(triggers)).toBeUndefined();
});

test('the weeks count each entry within the range exactly once', () => {
  const dayOffsets = fc.array(fc.integer({ min: -10, max: 70 }));
  const property = fc.property(dayOffsets, fc.nat(60), (offsets, lastOffset) => {
    const range = { fromDate: '2027-02-20', toDate: addDays('2027-02-20', lastOffset) };
    const entries = offsets.map(offset =>
      createEntry(`${addDays(range.fromDate, offset)}T23:59:59`)
    );
    const { weeks } = computeJournalPatterns(entries, 'meltdown', range);
    const expectedCount = offsets.filter(offset => offset >= 0 && offset <= lastOffset).length;
    expect(weeks.reduce((sum, week) => sum + week.count, 0)).toBe(expectedCount);
  });
  fc.assert(property, { seed: 25 });
});

test('both occurrences of the hour that daylight saving time repeats get the same wall-clock time', () => {
  const times = ['2027-11-07T05:30:00Z', '2027-11-07T06:30:00Z'].map(instant =>
    getLocalDateTime(new Date(instant), 'America/New_York')
  );
  expect(times).toEqual(['2027-11-07T01:30:00', '2027-11-07T01:30:00']);
});
