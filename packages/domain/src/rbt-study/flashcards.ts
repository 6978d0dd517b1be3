import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../primitives';
import { examDomainSchema, taskCodeSchema } from './outline';

export const flashcardInputSchema = z.object({
  taskCode: taskCodeSchema,
  front: createTextSchema(1, 300),
  back: createTextSchema(1, 1000),
});

export const flashcardSchema = z.object({
  id: idSchema,
  domain: examDomainSchema,
  taskCode: z.string(),
  front: z.string(),
  back: z.string(),
});
export type Flashcard = z.infer<typeof flashcardSchema>;

/** The FSRS memory model of one card. */
const cardMemorySchema = z.object({
  stability: z.number(),
  difficulty: z.number(),
  scheduledDays: z.number(),
  learningStepIndex: z.number(),
  reviewCount: z.number(),
  lapseCount: z.number(),
  phase: z.number(),
});
export type CardMemory = z.infer<typeof cardMemorySchema>;

export const flashcardStateSchema = z.object({
  cardId: idSchema,
  known: z.boolean(),
  lastSeen: instantSchema,
  dueAt: instantSchema,
  memory: cardMemorySchema,
});
export type FlashcardState = z.infer<typeof flashcardStateSchema>;

export const flashcardReviewSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  known: z.boolean(),
  reviewedAt: instantSchema,
});
export type FlashcardReview = z.infer<typeof flashcardReviewSchema>;

/** `state` is null when the card has no reviews. */
export const reviewResultSchema = z.object({ state: flashcardStateSchema.nullable() });
export type ReviewResult = z.infer<typeof reviewResultSchema>;
