import { and, eq, exists, lte } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { createMessageFormatter } from '../../platform/messages';
import { users } from '../account/tables';
import { raiseDailyNotification } from '../notifications/daily-notifications';
import messages from './messages.json';
import { flashcardStates } from './tables';

const formatMessage = createMessageFormatter(messages);

export async function raiseCardReminders(context: ServerContext): Promise<void> {
  const { db } = context;
  const dueCards = db
    .select()
    .from(flashcardStates)
    .where(
      and(
        eq(flashcardStates.userId, users.id),
        lte(flashcardStates.dueAt, context.getNow().toISOString())
      )
    );
  await raiseDailyNotification(context, db, 'path', () => ({
    roles: ['rbt_applicant'],
    where: exists(dueCards),
    path: 'rbt/flashcards',
    getText: language => ({
      title: formatMessage('cardsDueTitle', language),
      body: formatMessage('cardsDueBody', language),
    }),
  }));
}
