import { expect, test } from 'vitest';
import { normalizeDate } from '../sheets/dates';

test.each([
  '2027-03-14',
  '2027/3/14',
  '2027-03-14 00:00:00',
  '3/14/2027',
  '3/14/27 0:00',
  '14.03.2027',
  '14-Mar-27',
  '46460',
  'March 14th, 2027',
])('%s is read as 2027-03-14', cell => {
  expect(normalizeDate(cell, undefined)).toBe('2027-03-14');
});

test.each(['4/2/2027', '2/30/2027', 'next week'])('%s is not guessed', cell => {
  expect(normalizeDate(cell, undefined)).toBe(cell);
});
