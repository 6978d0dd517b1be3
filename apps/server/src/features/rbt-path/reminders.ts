import { isPathReminderDate } from '@steadykin/domain/rbt-path';
import { eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { createMessageFormatter } from '../../platform/messages';
import { users } from '../account/tables';
import {
  raiseDailyNotification,
  type DailyNotification,
} from '../notifications/daily-notifications';
import messages from './messages.json';
import { pathProgress, pathSteps } from './tables';

const formatMessage = createMessageFormatter(messages);

export async function raisePathReminders(context: ServerContext): Promise<void> {
  const { db } = context;
  const notification: DailyNotification = {
    roles: ['rbt_applicant'],
    where: lt(db.$count(pathProgress, eq(pathProgress.userId, users.id)), db.$count(pathSteps)),
    path: 'rbt/path',
    getText: language => ({
      title: formatMessage('nextStepTitle', language),
      body: formatMessage('nextStepBody', language),
    }),
  };
  await raiseDailyNotification(context, db, 'path', localDate =>
    isPathReminderDate(localDate) ? notification : undefined
  );
}
