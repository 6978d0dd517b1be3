import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyReview, replayReviews } from '..';
import { selectDeck, type Flashcard, type FlashcardReview } from '../../rbt-study';

const START_MS = Date.parse('2027-01-01T00:00:00Z');
const DAY_MS = 86_400_000;

function createReview(known: boolean, day: number, id = 'review'): FlashcardReview {
  return { id, cardId: 'card', known, reviewedAt: new Date(START_MS + day * DAY_MS).toISOString() };
}

test('an unknown card is due again in a minute', () => {
  expect(Date.parse(applyReview(null, createReview(false, 0)).dueAt)).toBe(START_MS + 60_000);
});

test('the interval grows with each known review', () => {
  const first = applyReview(null, createReview(true, 0));
  const second = applyReview(first, createReview(true, first.memory.scheduledDays));
  expect(first.memory.scheduledDays).toBeGreaterThanOrEqual(1);
  expect(second.memory.scheduledDays).toBeGreaterThan(first.memory.scheduledDays);
});

test('the order in which reviews arrive does not change the state', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), fc.nat(400))), entries => {
      const reviews = entries.map(([known, day], index) => createReview(known, day, String(index)));
      expect(replayReviews([...reviews].reverse())).toEqual(replayReviews(reviews));
    }),
    { seed: 1 }
  );
});

test('the deck opens on due cards, then new ones, and leaves out cards due later', () => {
  const cards = ['new', 'later', 'due'].map((id): Flashcard => ({
    id,
    domain: 'A',
    taskCode: 'A.1',
    front: id,
    back: id,
  }));
  const states = {
    later: applyReview(null, createReview(true, 1)),
    due: applyReview(null, createReview(false, 0)),
  };
  const deck = selectDeck(cards, states, {
    filter: 'due',
    cutoffMs: START_MS + DAY_MS,
    newCardCount: 20,
  });
  expect(deck.map(card => card.id)).toEqual(['due', 'new']);
});
