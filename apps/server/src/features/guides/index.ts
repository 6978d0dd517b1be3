import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { retrainGuideClassifier, TRAINING_JOB_NAME } from './guide-index-store';
import { createGuideRoutes } from './routes';
import { seedGuides } from './seed';

export function createGuidesFeature(context: ServerContext): ServerFeature {
  const shutdown = new AbortController();
  return {
    routes: createGuideRoutes(context),
    jobs: [
      { name: TRAINING_JOB_NAME, run: () => retrainGuideClassifier(context.db, shutdown.signal) },
    ],
    seedContent: seedGuides,
    close: async () => shutdown.abort(),
  };
}
