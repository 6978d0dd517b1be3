import { idSchema } from '@steadykin/domain';
import {
  createFeedbackRequestSchema,
  feedbackSchema,
  legalDocumentNameSchema,
  legalDocumentSchema,
  legalQuerySchema,
} from '@steadykin/domain/help-center';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { defineJob } from '../../platform/jobs';
import { createFeedback, MAIL_CONTACT_MESSAGE_JOB, mailContactMessage } from './feedback';
import { createLegalPages, loadLegalDocuments } from './legal';

export function createHelpCenterFeature(context: ServerContext): ServerFeature {
  const getLegalDocument = loadLegalDocuments();
  return {
    routes: [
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
    ],
    pages: createLegalPages(context.config, getLegalDocument),
    jobs: [
      defineJob({
        name: MAIL_CONTACT_MESSAGE_JOB,
        payload: z.object({ feedbackId: idSchema }),
        run: ({ feedbackId }) => mailContactMessage(context, feedbackId),
      }),
    ],
  };
}
