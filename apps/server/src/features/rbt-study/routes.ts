import { randomUUID } from 'node:crypto';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from '@steadykin/domain';
import {
  answerRequestSchema,
  examAttemptSchema,
  examModeSchema,
  examSummarySchema,
  flashcardReviewSchema,
  flashcardSchema,
  flashcardStateSchema,
  reviewResultSchema,
  startExamRequestSchema,
  studyPlanSchema,
  studyProgressSchema,
} from '@steadykin/domain/rbt-study';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { saveAnswer } from './answers';
import { getAttempt, listAttempts, startAttempt, submitAttempt } from './attempts';
import { deleteReview, listFlashcards, listFlashcardStates, saveReview } from './flashcards';
import { getStudyProgress, saveStudyPlan } from './progress';

const keysQuerySchema = z.object({ keys: z.enum(['include', 'omit']).default('include') });

export function createExamRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/exams',
      summary: 'Start a practice set or a mock exam, or resume the running mock',
      access: 'member',
      body: startExamRequestSchema,
      response: examAttemptSchema,
      status: 201,
      handle: ({ user, body }) => startAttempt(context, user.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/exams',
      summary: 'List attempts, newest first',
      access: 'member',
      query: pageQuerySchema.extend({ mode: examModeSchema.optional() }),
      response: createPageSchema(examSummarySchema),
      handle: ({ user, query }) => listAttempts(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/exams/{id}',
      summary: "Get an attempt. Reading a finished mock's keys closes it to late answers",
      access: 'member',
      params: idParamsSchema,
      query: keysQuerySchema,
      response: examAttemptSchema,
      handle: ({ user, params, query }) =>
        getAttempt(context, user.id, params.id, query.keys === 'include'),
    }),
    defineRoute({
      method: 'put',
      path: '/exams/{id}/answers/{questionIndex}',
      summary: 'Save one answer',
      access: 'member',
      params: idParamsSchema.extend({ questionIndex: z.coerce.number().int().min(0) }),
      body: answerRequestSchema,
      response: examSummarySchema,
      handle: ({ user, params, body }) =>
        saveAnswer(context, user.id, {
          ...body,
          attemptId: params.id,
          questionIndex: params.questionIndex,
        }),
    }),
    defineRoute({
      method: 'post',
      path: '/exams/{id}/submit',
      summary: 'Finish and score an attempt',
      access: 'member',
      params: idParamsSchema,
      query: keysQuerySchema,
      response: examAttemptSchema,
      handle: ({ user, params, query }) =>
        submitAttempt(context, user.id, params.id, query.keys === 'include'),
    }),
    defineRoute({
      method: 'get',
      path: '/study/progress',
      summary: 'Get first-try results, mock scores and the daily goal',
      access: 'member',
      response: studyProgressSchema,
      handle: ({ user }) => getStudyProgress(context, user),
    }),
    defineRoute({
      method: 'put',
      path: '/study/plan',
      summary: 'Set or clear the exam date',
      access: 'member',
      body: studyPlanSchema,
      handle: ({ user, body }) => saveStudyPlan(context.db, user.id, body),
    }),
  ];
}

export function createFlashcardRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/flashcards',
      summary: 'List every flashcard in outline order',
      access: 'member',
      response: createPageSchema(flashcardSchema),
      handle: async () => createSinglePage(await listFlashcards(context.db)),
    }),
    defineRoute({
      method: 'get',
      path: '/flashcards/states',
      summary: 'List the schedule of every reviewed flashcard',
      access: 'member',
      response: createPageSchema(flashcardStateSchema),
      handle: async ({ user }) => createSinglePage(await listFlashcardStates(context.db, user.id)),
    }),
    defineRoute({
      method: 'post',
      path: '/flashcards/{cardId}/reviews',
      summary: 'Mark a flashcard known or unknown',
      access: 'member',
      params: z.object({ cardId: idSchema }),
      body: flashcardReviewSchema.omit({ cardId: true }).partial({ id: true, reviewedAt: true }),
      response: reviewResultSchema,
      handle: ({
        user,
        params,
        body: { id = randomUUID(), known, reviewedAt = context.getNow().toISOString() },
      }) => saveReview(context, user, { id, cardId: params.cardId, known, reviewedAt }),
    }),
    defineRoute({
      method: 'delete',
      path: '/flashcards/{cardId}/reviews/{id}',
      summary: 'Undo a review',
      access: 'member',
      params: idParamsSchema.extend({ cardId: idSchema }),
      response: reviewResultSchema,
      handle: ({ user, params }) => deleteReview(context.db, user.id, params.cardId, params.id),
    }),
  ];
}
