import { randomUUID } from 'node:crypto';
import type { CreateFeedbackRequest, Feedback } from '@steadykin/domain/help-center';
import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import { feedback } from './tables';

export const MAIL_CONTACT_MESSAGE_JOB = 'mail_contact_message';

export function createFeedback(
  { db }: ServerContext,
  user: Caller,
  request: CreateFeedbackRequest
): Promise<Feedback> {
  const id = request.id ?? randomUUID();
  const accountAddress = user.authId.includes('@') ? user.authId : null;
  const replyAddress = request.kind === 'contact' ? (request.replyAddress ?? accountAddress) : null;
  return db.transaction(async transaction => {
    const [inserted] = await transaction
      .insert(feedback)
      .values({ ...request, id, userId: user.id, replyAddress })
      .onConflictDoNothing()
      .returning();
    if (inserted?.kind === 'contact')
      await enqueueJob(transaction, MAIL_CONTACT_MESSAGE_JOB, { feedbackId: id });
    if (inserted) return inserted;

    const [stored] = await transaction
      .select()
      .from(feedback)
      .where(and(eq(feedback.id, id), eq(feedback.userId, user.id)));
    if (!stored) throw createNotFoundError('Feedback', id);
    return stored;
  });
}

export async function mailContactMessage(
  { db, config, services }: ServerContext,
  feedbackId: string
): Promise<void> {
  const [message] = await db.select().from(feedback).where(eq(feedback.id, feedbackId));
  if (!message) return;
  await services.mailer.sendMail({
    to: config.STEADYKIN_SUPPORT_EMAIL ?? config.STEADYKIN_MAIL_FROM,
    replyTo: message.replyAddress ?? undefined,
    subject: `[Steadykin] ${message.subject ?? 'Contact form'}`,
    text: `${message.text}\n\n-- \nUser id: ${message.userId}`,
  });
}
