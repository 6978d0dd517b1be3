import { describe, expect, it } from 'vitest';

import { scoreOutcomes } from '../scoring';

describe('scoreOutcomes', () => {
  it('counts a check-in as positive only at any level', () => {
    const score = scoreOutcomes([
      { isCrisis: true, detection: { kind: 'seizure', level: 'alert' } },
      { isCrisis: true, detection: { kind: 'seizure', level: 'check_in' } },
      { isCrisis: false, detection: { kind: 'seizure', level: 'check_in' } },
      { isCrisis: false, detection: null },
    ]);
    expect(score).toEqual({
      alert: { truePositives: 1, falseNegatives: 1, falsePositives: 0, trueNegatives: 2 },
      anyLevel: { truePositives: 2, falseNegatives: 0, falsePositives: 1, trueNegatives: 1 },
    });
  });
});
