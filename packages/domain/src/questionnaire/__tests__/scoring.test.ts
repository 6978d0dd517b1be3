import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BANDS, getBand, listNextSteps, scoreQuestionnaire } from '..';

test.each([
  [0, 'low'],
  [2, 'low'],
  [3, 'medium'],
  [7, 'medium'],
  [8, 'high'],
  [20, 'high'],
])('a score of %i is in the %s band', (score, expectedBand) => {
  expect(getBand(score)).toBe(expectedBand);
});

test('the score counts concern answers, whether they are yes or no', () => {
  const rowArbitrary = fc.record({ concernAnswer: fc.boolean(), isConcern: fc.boolean() });
  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 20, maxLength: 20 }), rows => {
      const items = rows.map(({ concernAnswer }, index) => ({ id: String(index), concernAnswer }));
      const answers = rows.map(row => (row.isConcern ? row.concernAnswer : !row.concernAnswer));
      expect(scoreQuestionnaire(items, answers).score).toBe(
        rows.filter(row => row.isConcern).length
      );
    }),
    { seed: 20 }
  );
});

describe('next steps', () => {
  test.each(BANDS)('start with a doctor after a loss of skills in the %s band', band => {
    expect(listNextSteps({ band, hasSkillLoss: true, childAgeMonths: 24 }, null)[0]).toBe(
      'doctorForSkillLoss'
    );
  });

  test.each([
    ['US', 35, 'usEarlyIntervention'],
    ['US', 36, 'usSchoolDistrict'],
    ['GB', 24, 'gbHealthVisitor'],
    ['BR', 24, 'localServices'],
  ])('in %s at %i months include %s', (country, childAgeMonths, expectedStep) => {
    expect(listNextSteps({ band: 'high', hasSkillLoss: false, childAgeMonths }, country)).toContain(
      expectedStep
    );
  });

  test('ask to repeat a low result before the second birthday', () => {
    expect(listNextSteps({ band: 'low', hasSkillLoss: false, childAgeMonths: 18 }, 'US')).toContain(
      'repeatAtAgeTwo'
    );
  });
});
