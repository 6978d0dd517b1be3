import { createPageSchema, idParamsSchema, pageQuerySchema } from '@steadykin/domain';
import {
  createResultRequestSchema,
  questionnaireLanguageSchema,
  questionnaireQuerySchema,
  questionnaireResultSchema,
  questionnaireSchema,
} from '@steadykin/domain/questionnaire';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { getItemIds, getItems } from './items';
import { createResult, deleteResult, getResult, listResults } from './results';

export function createQuestionnaireRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/questionnaire',
      summary: "Get the items for a child's age",
      access: 'member',
      query: questionnaireQuerySchema,
      response: questionnaireSchema,
      handle: async ({ user, query }) => ({
        items: getItems(getItemIds(query.ageMonths), query.language ?? user.language),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/questionnaire/results',
      summary: 'Score and store a completed questionnaire',
      access: 'member',
      body: createResultRequestSchema,
      response: questionnaireResultSchema,
      status: 201,
      rateLimit: { name: 'questionnaire results', maxCount: 120, windowSec: 3600 },
      handle: ({ user, body }) => createResult(context, user, body),
    }),
    defineRoute({
      method: 'get',
      path: '/questionnaire/results',
      summary: 'List past results, newest first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(questionnaireResultSchema),
      handle: ({ user, query }) => listResults(context.db, user, query),
    }),
    defineRoute({
      method: 'get',
      path: '/questionnaire/results/{id}',
      summary: 'Get a result',
      access: 'member',
      params: idParamsSchema,
      query: questionnaireLanguageSchema,
      response: questionnaireResultSchema,
      handle: ({ user, params, query }) =>
        getResult(
          context.db,
          { id: user.id, language: query.language ?? user.language },
          params.id
        ),
    }),
    defineRoute({
      method: 'delete',
      path: '/questionnaire/results/{id}',
      summary: 'Delete a result',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => deleteResult(context.db, user.id, params.id),
    }),
  ];
}
