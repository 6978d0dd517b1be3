import type { Flashcard, FlashcardState } from './flashcards';

export const NEW_CARDS_PER_ROUND = 20;

export const DECK_FILTERS = ['due', 'learning', 'known', 'all'] as const;
export type DeckFilter = (typeof DECK_FILTERS)[number];

export type StatesByCardId = Partial<Record<string, FlashcardState>>;

/** Returns the reviewed cards that are due by `cutoffMs`, the longest overdue first. */
export function listDueCards(
  cards: Flashcard[],
  states: StatesByCardId,
  cutoffMs: number
): Flashcard[] {
  function getDueMs(card: Flashcard): number {
    const state = states[card.id];
    return state ? Date.parse(state.dueAt) : Infinity;
  }
  return cards
    .filter(card => getDueMs(card) <= cutoffMs)
    .sort((left, right) => getDueMs(left) - getDueMs(right));
}

/** The `due` deck continues with up to `newCardCount` cards that have never been reviewed. */
export function selectDeck(
  cards: Flashcard[],
  states: StatesByCardId,
  { filter, cutoffMs, newCardCount }: { filter: DeckFilter; cutoffMs: number; newCardCount: number }
): Flashcard[] {
  if (filter === 'all') return cards;
  if (filter !== 'due')
    return cards.filter(card => states[card.id]?.known === (filter === 'known'));
  return [
    ...listDueCards(cards, states, cutoffMs),
    ...cards.filter(card => !states[card.id]).slice(0, Math.max(0, newCardCount)),
  ];
}
