import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { createMessageFormatter } from '../../platform/messages';
import { raiseNotification } from '../notifications/raise-notification';
import messages from './messages.json';

const formatMessage = createMessageFormatter(messages);

interface ModerationNotice {
  userId: string;
  subject: `${'post' | 'comment'}${'Removed' | 'Restored'}` | 'suspended' | 'reinstated';
  dedupeKey: string;
  path?: string;
}

/** Its kind is `system`, so that muting community alerts does not hide a staff decision. */
export function raiseModerationNotice(
  context: ServerContext,
  transaction: Database,
  { userId, subject, dedupeKey, path }: ModerationNotice
): Promise<void> {
  return raiseNotification(context, transaction, {
    userId,
    kind: 'system',
    dedupeKey: `${subject}:${dedupeKey}`,
    path: path ?? 'community-rules',
    getText: language => ({
      title: formatMessage(`${subject}Title`, language),
      body: formatMessage(`${subject}Body`, language),
    }),
  });
}
