import type { Database } from '../../platform/database/connection';
import { createConversation } from './conversations';
import { messages } from './tables';

interface CallSummary {
  id: string;
  userId: string;
  title: string;
  /** Markdown. */
  text: string;
  language: string;
}

/** Stores the summary as a new conversation and returns its id. Idempotent on `id`. */
export function saveCallSummary(
  db: Database,
  { id, userId, title, text, language }: CallSummary
): Promise<string> {
  return db.transaction(async transaction => {
    await createConversation(transaction, userId, { id, title });
    await transaction
      .insert(messages)
      .values({
        id,
        conversationId: id,
        sender: 'assistant',
        origin: 'call',
        status: 'complete',
        text,
        language,
      })
      .onConflictDoNothing();
    return id;
  });
}
