import { lt } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { rateLimits } from '../../platform/database/tables';
import type { ServerFeature } from '../../platform/feature';
import { createAccountRoutes, type PremiumAccessCheck } from './routes';
import { deleteExpiredSessions } from './sessions';
import { deleteExpiredChallenges } from './sign-in';

export function createAccountFeature(
  context: ServerContext,
  hasPremiumAccess: PremiumAccessCheck
): ServerFeature {
  return {
    routes: createAccountRoutes(context, hasPremiumAccess),
    jobs: [
      {
        name: 'delete_expired_credentials',
        schedule: '17 * * * *',
        async run() {
          await deleteExpiredChallenges(context);
          await deleteExpiredSessions(context);
          await context.db
            .delete(rateLimits)
            .where(lt(rateLimits.expire, context.getNow().getTime()));
        },
      },
    ],
  };
}
