import type { ReplyState } from '@steadykin/assistant/replies';
import type { CrisisDetection } from '@steadykin/domain';
import type { GuideReference, Message } from '@steadykin/domain/chat';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn, instant } from '../../platform/database/columns';
import { createOwnerColumn } from '../account/tables';

export const conversations = pgTable(
  'conversations',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    /** Empty until the first message. */
    title: text().notNull().default(''),
    createdAt: createTimestampColumn(),
    updatedAt: createTimestampColumn(),
  },
  table => [index().on(table.userId, table.updatedAt, table.id)]
);

export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** Defines the order, since a message and its reply share a timestamp. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    sender: text().$type<Message['sender']>().notNull(),
    text: text().notNull(),
    language: text().notNull().default('en'),
    followUps: text().array().notNull().default([]),
    sources: jsonb().$type<GuideReference[]>().notNull().default([]),
    origin: text().$type<NonNullable<Message['origin']>>(),
    crisis: jsonb().$type<CrisisDetection>(),
    showsCrisisLink: boolean().notNull().default(false),
    replyState: jsonb().$type<ReplyState>(),
    status: text().$type<Message['status']>().notNull(),
    /** Refreshed while a process streams the reply; an old value means that the process died. */
    heartbeatAt: createTimestampColumn(),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.conversationId, table.sequence), index().on(table.createdAt)]
);

/** Separate from `messages`, so that deleting a conversation does not restore the allowance. */
export const messageUsage = pgTable('message_usage', {
  userId: createOwnerColumn().primaryKey(),
  localDate: date().notNull(),
  resetsAt: instant().notNull(),
  messageCount: integer().notNull(),
});
