import { idSchema } from '@steadykin/domain';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { defineJob } from '../../platform/jobs';
import { MAIL_CONTACT_MESSAGE_JOB, mailContactMessage } from './feedback';
import { createLegalPages, loadLegalDocuments } from './legal';
import { createHelpCenterRoutes } from './routes';

export function createHelpCenterFeature(context: ServerContext): ServerFeature {
  const getLegalDocument = loadLegalDocuments();
  return {
    routes: createHelpCenterRoutes(context, getLegalDocument),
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
