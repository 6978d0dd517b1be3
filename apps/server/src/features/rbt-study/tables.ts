import type { ProfessionalReview } from '@steadykin/domain';
import type {
  CardMemory,
  DomainScore,
  ExamMode,
  ExamQuestion,
  ExamState,
  QuestionGraph,
} from '@steadykin/domain/rbt-study';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';
import { createOwnerColumn } from '../account/tables';

export const FLASHCARD_TITLE = sql<string>`front`;

export const QUESTION_TITLE = sql<string>`stem`;

export const questions = pgTable(
  'questions',
  {
    id: createIdColumn(),
    taskCode: text().notNull(),
    pool: text().$type<ExamMode>().notNull(),
    stem: text().notNull(),
    options: text().array().notNull(),
    correctIndex: integer().notNull(),
    optionExplanations: text().array().notNull(),
    graph: jsonb().$type<QuestionGraph>(),
    premium: boolean().notNull().default(false),
    review: jsonb().$type<ProfessionalReview>(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.createdAt, table.id),
    // Covers the draw, which then reads no question text.
    index().on(table.pool, table.premium, table.taskCode, table.id),
    ...createTitleIndexes('questions', QUESTION_TITLE),
  ]
);

/**
 * Immutable copies of questions as attempts drew them. They are shared between users and have no
 * owner, which also keeps answer keys and premium questions out of an account's data export.
 */
export const questionSnapshots = pgTable('question_snapshots', {
  hash: text().primaryKey(),
  question: jsonb().$type<Required<ExamQuestion>>().notNull(),
});

export const examAttempts = pgTable(
  'exam_attempts',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    mode: text().$type<ExamMode>().notNull(),
    state: text().$type<ExamState>().notNull().default('in_progress'),
    /** This array and the next two are indexed by question position. */
    snapshotHashes: text().array().notNull(),
    answers: jsonb().$type<(number | null)[]>().notNull(),
    answerTimes: jsonb().$type<(string | null)[]>().notNull(),
    score: integer(),
    domainScores: jsonb().$type<DomainScore[]>(),
    lateAnswerCount: integer().notNull().default(0),
    startedAt: createTimestampColumn(),
    endsAt: instant(),
    finishedAt: instant(),
    keysShownAt: instant(),
  },
  table => [
    index().on(table.userId, table.startedAt, table.id),
    uniqueIndex('exam_attempts_one_open_mock')
      .on(table.userId)
      .where(sql`mode = 'mock' and state = 'in_progress'`),
  ]
);

/** One row for each question that a user has been dealt. The result columns are null until it is graded. */
export const questionHistory = pgTable(
  'question_history',
  {
    userId: createOwnerColumn(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    lastDrawnAt: instant().notNull(),
    firstAttemptId: uuid(),
    isFirstCorrect: boolean(),
    isLastCorrect: boolean(),
    lastAnsweredAt: instant(),
  },
  table => [primaryKey({ columns: [table.userId, table.questionId] }), index().on(table.questionId)]
);

export const studyPlans = pgTable('study_plans', {
  userId: createOwnerColumn().primaryKey(),
  examDate: date(),
});

export const flashcards = pgTable(
  'flashcards',
  {
    id: createIdColumn(),
    taskCode: text().notNull(),
    front: text().notNull(),
    back: text().notNull(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.createdAt, table.id),
    ...createTitleIndexes('flashcards', FLASHCARD_TITLE),
  ]
);

function createCardColumn() {
  return uuid()
    .notNull()
    .references(() => flashcards.id, { onDelete: 'cascade' });
}

/** The log that `flashcardStates` is computed from. */
export const flashcardReviews = pgTable(
  'flashcard_reviews',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    cardId: createCardColumn(),
    known: boolean().notNull(),
    reviewedAt: instant().notNull(),
  },
  table => [index().on(table.userId, table.cardId)]
);

export const flashcardStates = pgTable(
  'flashcard_states',
  {
    userId: createOwnerColumn(),
    cardId: createCardColumn(),
    known: boolean().notNull(),
    lastSeen: instant().notNull(),
    dueAt: instant().notNull(),
    memory: jsonb().$type<CardMemory>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.cardId] })]
);
