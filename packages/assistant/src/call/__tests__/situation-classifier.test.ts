import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { classifySituation } from '..';

test('chooses the situation of 90% of descriptions written without sight of the training examples', () => {
  const examples = readFileSync(
    new URL('../../../evaluation/call-situations.jsonl', import.meta.url),
    'utf8'
  )
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const correctCount = examples.filter(
    ({ text, situation }) => classifySituation(text, 'en') === situation
  ).length;
  expect(correctCount / examples.length).toBeGreaterThanOrEqual(0.9);
});

test('abstains on text that describes no situation', () => {
  expect(classifySituation('what time does it open', 'en')).toBeUndefined();
});
