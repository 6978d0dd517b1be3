import { applyReview } from '@steadykin/domain/flashcard-scheduler';
import type { Flashcard, StatesByCardId } from '@steadykin/domain/rbt-study';
import { DateTime } from 'luxon';
import { useMemo } from 'react';
import type { OutboxEntry } from '../../sync/outbox';
import { useAppSelector } from '../../sync/store-types';
import type { QueryResult } from '../../ui/QueryView';
import { useGetFlashcardStatesQuery, useListFlashcardsQuery } from './endpoints';
import { reviewWrite, type ReviewChange } from './writes';

export interface FlashcardCollection {
  cards: Flashcard[];
  states: StatesByCardId;
}

export function getEndOfTodayMs(): number {
  return DateTime.now().endOf('day').toMillis();
}

function overlayUnsentReviews(
  storedStates: StatesByCardId,
  entries: OutboxEntry<ReviewChange>[]
): StatesByCardId {
  const states = { ...storedStates };
  for (const {
    payload: { review, previousState, isUndo },
  } of entries) {
    const state = states[review.cardId] ?? null;
    if (isUndo) states[review.cardId] = previousState ?? undefined;
    else if (!state || state.lastSeen < review.reviewedAt)
      states[review.cardId] = applyReview(state, review);
  }
  return states;
}

/** The cards and their schedules, including reviews that have not been sent. */
export function useFlashcards(): QueryResult<FlashcardCollection> {
  const cardsQuery = useListFlashcardsQuery();
  const statesQuery = useGetFlashcardStatesQuery();
  const entries = useAppSelector(reviewWrite.selectEntries);
  const cards = cardsQuery.currentData;
  const storedStates = statesQuery.currentData;
  return {
    currentData: useMemo(
      () => cards && storedStates && { cards, states: overlayUnsentReviews(storedStates, entries) },
      [cards, storedStates, entries]
    ),
    error: cardsQuery.error ?? statesQuery.error,
    isFetching: cardsQuery.isFetching || statesQuery.isFetching,
    refetch: () => Promise.all([cardsQuery.refetch(), statesQuery.refetch()]),
  };
}
