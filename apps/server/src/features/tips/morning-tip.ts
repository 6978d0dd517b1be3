import { selectLocalized } from '@steadykin/domain';
import { ROLES } from '@steadykin/domain/account';
import { getTipAudience } from '@steadykin/domain/tips';
import type { ServerContext } from '../../platform/context';
import { createMessageFormatter } from '../../platform/messages';
import { raiseDailyNotification } from '../notifications/daily-notifications';
import { listScheduledTips } from './daily-tip';
import messages from './messages.json';

const formatMessage = createMessageFormatter(messages);

/** Adds today's tip to the inbox of each user whose tip time has come. */
export async function raiseMorningTips(context: ServerContext): Promise<void> {
  for (const audience of new Set(ROLES.map(getTipAudience))) {
    await raiseDailyNotification(context, context.db, 'tip', async localDate => {
      const [tip] = await listScheduledTips(context.db, audience, [localDate]);
      if (!tip) return undefined;
      return {
        roles: ROLES.filter(role => getTipAudience(role) === audience),
        path: `tips/${tip.id}`,
        getText: language => ({
          title: formatMessage('title', language),
          body: selectLocalized(tip.text, language),
        }),
      };
    });
  }
}
