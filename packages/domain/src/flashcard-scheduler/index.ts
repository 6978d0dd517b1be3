import { createEmptyCard, fsrs, Rating, type Card } from 'ts-fsrs';
import type { FlashcardReview, FlashcardState } from '../rbt-study/flashcards';

// One short step makes an unknown card due again in the same sitting. Without fuzz, the app and
// the server compute the same schedule.
const scheduler = fsrs({ enable_fuzz: false, learning_steps: ['1m'], relearning_steps: ['1m'] });

function toFsrsCard({ dueAt, lastSeen, memory }: FlashcardState): Card {
  return {
    ...createEmptyCard(dueAt),
    last_review: new Date(lastSeen),
    stability: memory.stability,
    difficulty: memory.difficulty,
    scheduled_days: memory.scheduledDays,
    learning_steps: memory.learningStepIndex,
    reps: memory.reviewCount,
    lapses: memory.lapseCount,
    state: memory.phase,
  };
}

/** `review.reviewedAt` must not precede `state.lastSeen`. */
export function applyReview(
  state: FlashcardState | null,
  { cardId, known, reviewedAt }: FlashcardReview
): FlashcardState {
  const previousCard = state ? toFsrsCard(state) : createEmptyCard(reviewedAt);
  const { card } = scheduler.next(previousCard, reviewedAt, known ? Rating.Good : Rating.Again);
  return {
    cardId,
    known,
    lastSeen: reviewedAt,
    dueAt: card.due.toISOString(),
    memory: {
      stability: card.stability,
      difficulty: card.difficulty,
      scheduledDays: card.scheduled_days,
      learningStepIndex: card.learning_steps,
      reviewCount: card.reps,
      lapseCount: card.lapses,
      phase: card.state,
    },
  };
}

/** The result does not depend on the order of `reviews`, which is how two devices merge. */
export function replayReviews(reviews: FlashcardReview[]): FlashcardState | null {
  return [...reviews]
    .sort(
      (left, right) =>
        Date.parse(left.reviewedAt) - Date.parse(right.reviewedAt) ||
        left.id.localeCompare(right.id)
    )
    .reduce<FlashcardState | null>(applyReview, null);
}
