import type { Page, PageQuery } from '@steadykin/domain';
import type { Conversation } from '@steadykin/domain/chat';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, instantCursorSchema } from '../../platform/pagination';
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

export async function listConversations(
  db: Database,
  userId: string,
  query: PageQuery
): Promise<Page<Conversation>> {
  const cursor = decodeCursor(instantCursorSchema, query.cursor);
  const rows = await db
    .select()
    .from(conversations)
    .where(
      and(
        eq(conversations.userId, userId),
        cursor &&
          sql`(${conversations.updatedAt}, ${conversations.id}) < (${cursor[0]}, ${cursor[1]})`
      )
    )
    .orderBy(desc(conversations.updatedAt), desc(conversations.id))
    .limit(query.limit + 1);
  return createPage(rows, query.limit, row => [row.updatedAt, row.id]);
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
