import { desc, eq, sql } from 'drizzle-orm';
import { batchReads } from '../../platform/database/batching';
import type { Database } from '../../platform/database/connection';
import type { MessageRow } from './messages';
import { conversations, messages } from './tables';

const HISTORY_MESSAGE_COUNT = 20;

interface ConversationHistory {
  userId: string;
  /** The latest messages, oldest first. */
  history: MessageRow[];
}

/** The reader takes a conversation id, and leaves the owner check to its caller. */
export function createHistoryReader(
  db: Database
): (conversationId: string) => Promise<ConversationHistory | undefined> {
  const latestMessages = db
    .select()
    .from(messages)
    .where(eq(messages.conversationId, conversations.id))
    .orderBy(desc(messages.sequence))
    .limit(HISTORY_MESSAGE_COUNT)
    .as('message');
  // The left join yields one row for a conversation that has no messages.
  const statement = db
    .select()
    .from(conversations)
    .leftJoinLateral(latestMessages, sql`true`)
    .where(sql`${conversations.id} = any(${sql.placeholder('conversationIds')})`)
    .orderBy(latestMessages.sequence)
    .prepare('select_chat_histories');

  return batchReads(async conversationIds => {
    const histories = new Map<string, ConversationHistory>();
    for (const row of await statement.execute({ conversationIds })) {
      const { id, userId } = row.conversations;
      const conversation = histories.get(id) ?? { userId, history: [] };
      if (row.message) conversation.history.push(row.message);
      histories.set(id, conversation);
    }
    return histories;
  });
}
