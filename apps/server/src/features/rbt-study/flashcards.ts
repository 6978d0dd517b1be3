import { replayReviews } from '@steadykin/domain/flashcard-scheduler';
import {
  getTaskDomain,
  type Flashcard,
  type FlashcardReview,
  type FlashcardState,
  type ReviewResult,
} from '@steadykin/domain/rbt-study';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { createNotFoundError } from '../../platform/api-error';
import { acquireLock } from '../../platform/database/locks';
import { flashcardReviews, flashcards, flashcardStates } from './tables';

export async function listFlashcards(db: Database): Promise<Flashcard[]> {
  const rows = await db
    .select()
    .from(flashcards)
    .orderBy(
      sql`left(${flashcards.taskCode}, 1)`,
      sql`length(${flashcards.taskCode})`,
      flashcards.taskCode,
      flashcards.id
    );
  return rows.map(row => ({ ...row, domain: getTaskDomain(row.taskCode) }));
}

export function listFlashcardStates(db: Database, userId: string): Promise<FlashcardState[]> {
  return db.select().from(flashcardStates).where(eq(flashcardStates.userId, userId));
}

/** Runs `changeLog`, then recomputes the card's state from its whole review log. */
function updateReviewLog(
  db: Database,
  userId: string,
  cardId: string,
  changeLog: (transaction: Database) => Promise<unknown>
): Promise<ReviewResult> {
  return db.transaction(async transaction => {
    // Serializes two devices that review the same card.
    await acquireLock(transaction, `reviews:${userId}:${cardId}`);
    await changeLog(transaction);
    const reviews = await transaction
      .select()
      .from(flashcardReviews)
      .where(and(eq(flashcardReviews.userId, userId), eq(flashcardReviews.cardId, cardId)));
    const state = replayReviews(reviews);
    if (state) {
      await transaction
        .insert(flashcardStates)
        .values({ userId, ...state })
        .onConflictDoUpdate({
          target: [flashcardStates.userId, flashcardStates.cardId],
          set: state,
        });
    } else {
      await transaction
        .delete(flashcardStates)
        .where(and(eq(flashcardStates.userId, userId), eq(flashcardStates.cardId, cardId)));
    }
    return { state };
  });
}

export async function saveReview(
  { db, getNow }: ServerContext,
  user: { id: string; createdAt: string },
  review: FlashcardReview
): Promise<ReviewResult> {
  if ((await db.$count(flashcards, eq(flashcards.id, review.cardId))) === 0)
    throw createNotFoundError('Flashcard', review.cardId);
  // Bounds the effect of a wrong phone clock on the schedule.
  const reviewedAtMs = Math.min(
    Math.max(Date.parse(review.reviewedAt), Date.parse(user.createdAt)),
    getNow().getTime()
  );
  return updateReviewLog(db, user.id, review.cardId, transaction =>
    transaction
      .insert(flashcardReviews)
      .values({ ...review, userId: user.id, reviewedAt: new Date(reviewedAtMs).toISOString() })
      .onConflictDoNothing()
  );
}

export function deleteReview(
  db: Database,
  userId: string,
  cardId: string,
  id: string
): Promise<ReviewResult> {
  return updateReviewLog(db, userId, cardId, transaction =>
    transaction
      .delete(flashcardReviews)
      .where(
        and(
          eq(flashcardReviews.id, id),
          eq(flashcardReviews.userId, userId),
          eq(flashcardReviews.cardId, cardId)
        )
      )
  );
}
