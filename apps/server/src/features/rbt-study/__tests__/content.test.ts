import {
  EXAM_DOMAINS,
  getTaskDomain,
  MOCK_COUNT_BY_DOMAIN,
  TASK_CODES,
  TASK_TOPICS,
} from '@steadykin/domain/rbt-study';
import { expect, test } from 'vitest';
import { readSeedFlashcards, readSeedQuestions } from '../seed';

const MAX_STEM_SIMILARITY = 0.6;

const questions = readSeedQuestions();
const cards = readSeedFlashcards();
const practiceQuestions = questions.filter(question => question.pool === 'practice');
const mockQuestions = questions.filter(question => question.pool === 'mock');

function getShare(predicate: (question: (typeof questions)[number]) => boolean): number {
  return questions.filter(predicate).length / questions.length;
}

function countByDomain(items: { taskCode: string }[]): number[] {
  return EXAM_DOMAINS.map(
    domain => items.filter(item => getTaskDomain(item.taskCode) === domain).length
  );
}

function getWordPairs(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

function getJaccardSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter(item => right.has(item)).length;
  return sharedCount / (left.size + right.size - sharedCount);
}

test('the mock pool holds four exams without a repeat', () => {
  expect(countByDomain(mockQuestions)).toEqual(
    EXAM_DOMAINS.map(domain => 4 * MOCK_COUNT_BY_DOMAIN[domain])
  );
});

test('two whole mocks are free', () => {
  expect(countByDomain(mockQuestions.filter(question => !question.premium))).toEqual(
    EXAM_DOMAINS.map(domain => 2 * MOCK_COUNT_BY_DOMAIN[domain])
  );
});

test('there are at least 360 practice questions', () => {
  expect(practiceQuestions.length).toBeGreaterThanOrEqual(360);
});

test('120 practice questions are free, and they cover every task', () => {
  const freeQuestions = practiceQuestions.filter(question => !question.premium);
  expect(freeQuestions).toHaveLength(120);
  expect(new Set(freeQuestions.map(question => question.taskCode))).toEqual(new Set(TASK_CODES));
});

test('each task has at least 6 practice questions', () => {
  expect(
    TASK_CODES.filter(
      code => practiceQuestions.filter(question => question.taskCode === code).length < 6
    )
  ).toEqual([]);
});

test('at least 70% of questions are workplace scenarios', () => {
  expect(getShare(question => question.isScenario)).toBeGreaterThanOrEqual(0.7);
});

test('the right option is the longest, ties included, in at most 35% of questions', () => {
  const share = getShare(({ options, correctIndex }) =>
    options.every(option => option.length <= options[correctIndex]!.length)
  );
  expect(share).toBeLessThanOrEqual(0.35);
});

test.each([0, 1, 2, 3])('option %i is right in 20 to 30 percent of questions', optionIndex => {
  const share = getShare(question => question.correctIndex === optionIndex);
  expect(share).toBeGreaterThanOrEqual(0.2);
  expect(share).toBeLessThanOrEqual(0.3);
});

test('no two stems are near-duplicates', () => {
  const stems = questions.map(({ key, stem }) => ({ key, wordPairs: getWordPairs(stem) }));
  const similarPairs = stems.flatMap((left, index) =>
    stems
      .slice(index + 1)
      .filter(right => getJaccardSimilarity(left.wordPairs, right.wordPairs) > MAX_STEM_SIMILARITY)
      .map(right => `${left.key} and ${right.key}`)
  );
  expect(similarPairs).toEqual([]);
});

test('no question repeats an option', () => {
  expect(questions.filter(({ options }) => new Set(options).size < options.length)).toEqual([]);
});

test('at least 300 flashcards cover every task', () => {
  expect(cards.length).toBeGreaterThanOrEqual(300);
  expect(new Set(cards.map(card => card.taskCode))).toEqual(new Set(TASK_CODES));
});

test('seed keys are unique', () => {
  const keys = [...questions, ...cards].map(item => item.key);
  expect(new Set(keys).size).toBe(keys.length);
});

test('each of the 43 tasks has a topic', () => {
  expect(TASK_CODES).toHaveLength(43);
  expect(Object.keys(TASK_TOPICS)).toEqual(TASK_CODES);
});
