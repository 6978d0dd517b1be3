import { describe, expect, it } from 'vitest';

import { selectDetection, type RiskAssessment } from '../assessment';
import { splitPassages } from '../passages';

const thresholds = { alert: 0.7, alertWithRule: 0.4, checkIn: 0.2 };

describe('selectDetection', () => {
  it.each([
    [0.1, false, undefined],
    [0.5, false, 'check_in'],
    [0.8, false, 'alert'],
    [0.1, true, 'check_in'],
    [0.5, true, 'alert'],
  ])('maps risk %d with hasRuleMatch %s to level %s', (risk, hasRuleMatch, expectedLevel) => {
    const detection = selectDetection([{ kind: 'seizure', risk, hasRuleMatch }], thresholds);
    expect(detection?.level).toBe(expectedLevel);
  });

  it('reports the kind of the passage with the highest risk', () => {
    const assessments: RiskAssessment[] = [
      { kind: 'seizure', risk: 0.75, hasRuleMatch: false },
      { kind: 'drowning', risk: 0.9, hasRuleMatch: false },
    ];
    expect(selectDetection(assessments, thresholds)?.kind).toBe('drowning');
  });
});

describe('splitPassages', () => {
  it('keeps a single sentence as one passage', () => {
    expect(splitPassages('He is asleep.')).toEqual({ sections: ['He is asleep.'], sentences: [] });
  });

  it('splits at Chinese and Arabic punctuation', () => {
    expect(splitPassages('你好。كيف؟ok').sentences).toEqual(['你好', 'كيف', 'ok']);
  });

  // Rule evaluation is quadratic in a passage, so these two bounds keep detection linear.
  it.each(['word ', '死', 'a', 'a,'])('bounds the passage length for repeated "%s"', unit => {
    const { sections } = splitPassages(unit.repeat(20_000));
    expect(Math.max(...sections.map(section => section.length))).toBeLessThanOrEqual(2400);
  });

  it('covers each character at most four times', () => {
    const text = 'word '.repeat(20_000);
    const { sections, sentences } = splitPassages(text);
    expect([...sections, ...sentences].join('').length).toBeLessThanOrEqual(4 * text.length);
  });
});
