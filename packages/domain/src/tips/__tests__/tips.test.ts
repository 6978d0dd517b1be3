import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTipForDate, selectTipForDate } from '..';

const formatDay = (dayIndex: number) => new Date(dayIndex * 86_400_000).toISOString().slice(0, 10);

test('the rotation shows every tip once before it repeats one', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 150 }), fc.nat(80_000), (tipCount, firstDayIndex) => {
      const tips = Array.from({ length: tipCount }, () => ({
        audience: 'all' as const,
        date: null,
      }));
      const shown = tips.map((_, offset) =>
        selectTipForDate(tips, formatDay(firstDayIndex + offset))
      );
      expect(new Set(shown).size).toBe(tipCount);
    }),
    { seed: 22 }
  );
});

test('a dated tip for the audience wins over a dated tip for all', () => {
  const specific = { audience: 'caregiver' as const, date: '2027-02-01' };
  const general = { audience: 'all' as const, date: '2027-02-01' };
  expect(selectTipForDate([specific, general], '2027-02-01')).toBe(specific);
});

test('a date past the cached week gets the last cached tip', () => {
  const tips = ['2027-02-01', '2027-02-02'].map(date => ({
    id: date,
    text: date,
    audience: 'all' as const,
    date,
  }));
  expect(findTipForDate(tips, '2027-03-01')?.date).toBe('2027-02-02');
});
