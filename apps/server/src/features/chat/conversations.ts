import { instantSchema, type Page, type PageQuery } from '@steadykin/domain';
import type { Conversation } from '@steadykin/domain/chat';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { selectPage } from '../../platform/pagination';
import { conversations } from './tables';

function isOwnedConversation(userId: string, id: string): SQL | undefined {
  return and(eq(conversations.id, id), eq(conversations.userId, userId));
}

function requireConversation([conversation]: Conversation[], id: string): Conversation {
  if (!conversation) throw createNotFoundError('Conversation', id);
  return conversation;
}

export async function getConversation(
  db: Database,
  userId: string,
  id: string
): Promise<Conversation> {
  return requireConversation(
    await db.select().from(conversations).where(isOwnedConversation(userId, id)),
    id
  );
}

export async function createConversation(
  db: Database,
  userId: string,
  fields: { id?: string; title?: string }
): Promise<Conversation> {
  const { id = crypto.randomUUID(), title } = fields;
  const [created] = await db
    .insert(conversations)
    .values({ id, userId, title })
    .onConflictDoNothing()
    .returning();
  return created ?? getConversation(db, userId, id);
}

export function listConversations(
  db: Database,
  userId: string,
  query: PageQuery
): Promise<Page<Conversation>> {
  const { id, updatedAt } = conversations;
  return selectPage(
    db.select({ ...getTableColumns(conversations), sortKey: updatedAt }).from(conversations),
    eq(conversations.userId, userId),
    { key: updatedAt, keySchema: instantSchema, id, isDescending: true },
    query
  );
}

export async function renameConversation(
  db: Database,
  userId: string,
  id: string,
  title: string
): Promise<Conversation> {
  return requireConversation(
    await db
      .update(conversations)
      .set({ title })
      .where(isOwnedConversation(userId, id))
      .returning(),
    id
  );
}

export async function deleteConversation(db: Database, userId: string, id: string): Promise<void> {
  requireConversation(
    await db.delete(conversations).where(isOwnedConversation(userId, id)).returning(),
    id
  );
}
