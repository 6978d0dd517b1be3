import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { cacheStatement } from '../../platform/database/statements';
import { buildAllowanceUpsert, getAllowanceValues } from './message-limit';
import { EMPTY_REPLY, type MessageRow } from './messages';
import { conversations, messages } from './tables';

const MAX_TITLE_LENGTH = 60;

export type Exchange = [question: MessageRow, emptyReply: MessageRow];

interface NewExchange {
  user: Caller;
  isPremium: boolean;
  question: Pick<MessageRow, 'id' | 'conversationId' | 'text' | 'language' | 'crisis'>;
  replyId: string;
}

function createTitle(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`
    : characters.join('');
}

function prepareExchangeInsert(db: Database, isLimited: boolean) {
  const { placeholder } = sql;
  const allowance = db.$with('allowance').as(buildAllowanceUpsert(db));
  const isAllowed = isLimited ? sql`exists(select from ${allowance})` : sql`true`;
  const updatedConversation = db.$with('updated_conversation').as(
    db
      .update(conversations)
      .set({
        updatedAt: sql`now()`,
        title: sql`coalesce(nullif(${conversations.title}, ''), ${placeholder('title')})`,
      })
      .where(and(eq(conversations.id, placeholder('conversationId')), isAllowed))
  );
  // Drizzle's insert has no conditional form for a table with an identity column.
  // The result takes the table's name, so that the table's columns can select from it.
  const insertedMessages = db.$with('messages', getTableColumns(messages)).as(sql`
    insert into ${messages} (conversation_id, language, id, sender, status, text, shows_crisis_link, crisis)
    select ${placeholder('conversationId')}, ${placeholder('language')}, * from (values
      (${placeholder('id')}::uuid, 'user', 'complete', ${placeholder('text')}, false, ${placeholder('crisisJson')}::jsonb),
      (${placeholder('replyId')}, ${EMPTY_REPLY.sender}, ${EMPTY_REPLY.status}, ${EMPTY_REPLY.text}, ${EMPTY_REPLY.showsCrisisLink}, null)
    ) as exchange
    where ${isAllowed}
    returning *`);
  return db
    .with(...(isLimited ? [allowance] : []), updatedConversation, insertedMessages)
    .select()
    .from(insertedMessages)
    .prepare(isLimited ? 'insert_limited_exchange' : 'insert_exchange');
}

const getLimitedStatement = cacheStatement(db => prepareExchangeInsert(db, true));
const getUnlimitedStatement = cacheStatement(db => prepareExchangeInsert(db, false));

/**
 * In one statement, spends a message of the daily allowance, stores the question with its empty
 * reply, and titles an untitled conversation. At the limit it changes nothing and returns undefined.
 */
export async function insertExchange(
  { db, getNow }: ServerContext,
  { user, isPremium, question, replyId }: NewExchange
): Promise<Exchange | undefined> {
  const statement = isPremium ? getUnlimitedStatement(db) : getLimitedStatement(db);
  const rows = await statement.execute({
    ...question,
    ...getAllowanceValues(user, getNow()),
    replyId,
    title: createTitle(question.text),
    crisisJson: question.crisis && JSON.stringify(question.crisis),
  });
  return rows.length > 0 ? (rows as Exchange) : undefined;
}
