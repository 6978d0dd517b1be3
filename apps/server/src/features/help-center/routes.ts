import {
  createFeedbackRequestSchema,
  feedbackSchema,
  legalDocumentNameSchema,
  legalDocumentSchema,
  legalQuerySchema,
} from '@steadykin/domain/help-center';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createFeedback } from './feedback';
import type { LegalDocumentLookup } from './legal';

export function createHelpCenterRoutes(
  context: ServerContext,
  getLegalDocument: LegalDocumentLookup
): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/feedback',
      summary: 'Send a rating or a message to the team',
      access: 'member',
      body: createFeedbackRequestSchema,
      response: feedbackSchema,
      status: 201,
      rateLimit: { name: 'feedback', maxCount: 20, windowSec: 3600 },
      handle: ({ user, body }) => createFeedback(context, user, body),
    }),
    defineRoute({
      method: 'get',
      path: '/legal/{document}',
      summary: 'Get the terms of use or the privacy policy',
      access: 'public',
      params: z.object({ document: legalDocumentNameSchema }),
      query: legalQuerySchema,
      response: legalDocumentSchema,
      handle: async ({ params, query }) => getLegalDocument(params.document, query.language),
    }),
  ];
}
