import {
  NEW_CARDS_PER_ROUND,
  selectDeck,
  type DeckFilter,
  type ExamDomain,
  type Flashcard,
} from '@steadykin/domain/rbt-study';
import { useRef, useState } from 'react';
import { playSelectionHaptic } from '../../platform/haptics';
import { createId } from '../../platform/ids';
import { getMonotonicMs } from '../../platform/monotonic-clock';
import { useAppDispatch } from '../../sync/store-types';
import { getEndOfTodayMs, type FlashcardCollection } from './use-flashcards';
import { reviewWrite, type ReviewChange } from './writes';

/** The grade buttons appear where "Show answer" was, so the second tap of a double tap is ignored. */
export const DOUBLE_TAP_WINDOW_MS = 350;

export interface DeckChoice {
  filter: DeckFilter;
  domain: ExamDomain | undefined;
}

interface FlashcardRound {
  /** The first card is the one on screen. */
  queue: Flashcard[];
  gradeCount: number;
  isFlipped: boolean;
  flipCard(): void;
  gradeCard(known: boolean): void;
  undoGrade(): void;
  restartRound(): void;
}

/** Ungraded cards come first. A card last graded unknown returns after them. */
function buildQueue(
  { cards, states }: FlashcardCollection,
  { filter, domain }: DeckChoice,
  grades: ReviewChange[]
): Flashcard[] {
  const deck = selectDeck(
    cards.filter(card => !domain || card.domain === domain),
    states,
    {
      filter,
      cutoffMs: getEndOfTodayMs(),
      newCardCount: NEW_CARDS_PER_ROUND - grades.filter(grade => !grade.previousState).length,
    }
  );
  const lastGrades = new Map(grades.map(grade => [grade.review.cardId, grade]));
  const repeatedCards = grades
    .filter(grade => !grade.review.known && lastGrades.get(grade.review.cardId) === grade)
    .flatMap(grade => cards.filter(card => card.id === grade.review.cardId));
  return [...deck.filter(card => !lastGrades.has(card.id)), ...repeatedCards];
}

export function useFlashcardRound(
  collection: FlashcardCollection | undefined,
  choice: DeckChoice
): FlashcardRound {
  const dispatch = useAppDispatch();
  const [grades, setGrades] = useState<ReviewChange[]>([]);
  const [flippedCardId, setFlippedCardId] = useState<string>();
  const lastActionMs = useRef(-Infinity);
  const queue = collection ? buildQueue(collection, choice, grades) : [];
  const [card] = queue;
  const isFlipped = card !== undefined && card.id === flippedCardId;

  function runUnlessDoubleTap(action: () => void): void {
    if (getMonotonicMs() - lastActionMs.current < DOUBLE_TAP_WINDOW_MS) return;
    lastActionMs.current = getMonotonicMs();
    playSelectionHaptic();
    action();
  }

  function recordGrade(known: boolean): void {
    if (!card || !isFlipped) return;
    const previousState = collection?.states[card.id] ?? null;
    // A slow phone clock must not order this review before the one it follows.
    const reviewedAtMs = Math.max(
      Date.now(),
      previousState ? Date.parse(previousState.lastSeen) + 1 : 0
    );
    const grade = {
      review: {
        id: createId(),
        cardId: card.id,
        known,
        reviewedAt: new Date(reviewedAtMs).toISOString(),
      },
      previousState,
    };
    dispatch(reviewWrite.enqueue(grade));
    setGrades([...grades, grade]);
    setFlippedCardId(undefined);
  }

  function removeLastGrade(): void {
    const grade = grades.at(-1);
    if (!grade) return;
    dispatch(reviewWrite.enqueue({ ...grade, isUndo: true }));
    setGrades(grades.slice(0, -1));
    setFlippedCardId(grade.review.cardId);
  }

  return {
    queue,
    gradeCount: grades.length,
    isFlipped,
    flipCard: () => runUnlessDoubleTap(() => setFlippedCardId(isFlipped ? undefined : card?.id)),
    gradeCard: known => runUnlessDoubleTap(() => recordGrade(known)),
    undoGrade: () => runUnlessDoubleTap(removeLastGrade),
    restartRound() {
      setGrades([]);
      setFlippedCardId(undefined);
    },
  };
}
