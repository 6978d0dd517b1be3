import { describe, expect, test } from 'vitest';
import {
  calculateDailyGoal,
  estimateServerMs,
  EXAM_DOMAINS,
  getOverallReadiness,
  getTaskReadiness,
  scoreExamAttempt,
} from '..';

describe('scoreExamAttempt', () => {
  test.each([
    [0, 0],
    [67, 79],
    [68, 80],
    [85, 100],
  ])('%i right answers of 85 score %i', (correctCount, expectedScore) => {
    const questions = Array.from({ length: 85 }, () => ({ taskCode: 'A.1', correctIndex: 0 }));
    const answers = questions.map((_question, index) => (index < correctCount ? 0 : null));
    expect(scoreExamAttempt(questions, answers).score).toBe(expectedScore);
  });
});

describe('readiness', () => {
  test('a task needs three answers', () => {
    expect(
      getTaskReadiness([{ taskCode: 'A.1', answerCount: 2, correctCount: 2 }], 'A.1')
    ).toBeNull();
  });

  test('the overall figure needs answers in every domain', () => {
    expect(
      getOverallReadiness([{ taskCode: 'A.1', answerCount: 99, correctCount: 99 }])
    ).toBeNull();
  });

  test('the overall figure weights domains as the exam does', () => {
    const tasks = EXAM_DOMAINS.map(domain => ({
      taskCode: `${domain}.1`,
      answerCount: domain === 'B' ? 500 : 5,
      correctCount: domain === 'B' ? 500 : 0,
    }));
    expect(getOverallReadiness(tasks)).toBe(Math.round((100 * 9) / 85));
  });
});

describe('calculateDailyGoal', () => {
  test.each([
    [290, 10, 29],
    [290, 300, 10],
    [290, 1, 85],
    [290, 0, null],
  ])('%i questions in %i days give %s', (questionCount, dayCount, expectedGoal) => {
    expect(calculateDailyGoal(questionCount, dayCount)).toBe(expectedGoal);
  });
});

describe('estimateServerMs', () => {
  const reading = { serverMs: 1000, wallMs: 50_000, monotonicMs: 0, isForeground: true };

  test.each([0, 9_000_000])('in the foreground a phone clock set to %i is ignored', wallMs => {
    expect(estimateServerMs(reading, { wallMs, monotonicMs: 500 })).toBe(1500);
  });

  test('time asleep in the background is counted', () => {
    expect(
      estimateServerMs({ ...reading, isForeground: false }, { wallMs: 59_000, monotonicMs: 500 })
    ).toBe(10_000);
  });

  test('a clock set back in the background gains no time', () => {
    expect(
      estimateServerMs({ ...reading, isForeground: false }, { wallMs: 0, monotonicMs: 500 })
    ).toBe(1500);
  });

  test('a clock set back before a restart does not rewind', () => {
    expect(
      estimateServerMs({ ...reading, monotonicMs: null }, { wallMs: 0, monotonicMs: 500 })
    ).toBe(1000);
  });
});
