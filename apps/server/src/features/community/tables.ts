import type { Language } from '@steadykin/domain';
import type { Role } from '@steadykin/domain/account';
import type { ContentStatus, Topic } from '@steadykin/domain/community';
import { sql } from 'drizzle-orm';
import { customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createOwnerColumn, users } from '../account/tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A deleted row keeps its id with an empty body, so that a replayed create cannot restore it. */
function createContributionColumns() {
  return {
    id: createIdColumn(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    authorRole: text().$type<Role>(),
    body: text().notNull(),
    language: text().notNull(),
    status: text().$type<ContentStatus>().notNull().default('visible'),
    createdAt: createTimestampColumn(),
  };
}

export const posts = pgTable(
  'posts',
  {
    ...createContributionColumns(),
    topic: text().$type<Topic>().notNull(),
    imageKey: text(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    /** Null until a post that was inserted with plain SQL has been indexed. */
    searchVector: tsvector(),
  },
  ({ id, authorId, authorRole, topic, language, imageKey, likeCount, createdAt, searchVector }) => [
    // One index per order and filter. The trailing columns apply further filters without a heap read.
    index('posts_newest').on(createdAt, id),
    index('posts_newest_by_topic').on(topic, createdAt, id, authorRole, language),
    index('posts_newest_by_role').on(authorRole, createdAt, id, topic, language),
    index('posts_newest_by_language').on(language, createdAt, id, topic, authorRole),
    index('posts_liked').on(likeCount, createdAt, id),
    index('posts_liked_by_topic').on(topic, likeCount, createdAt, id, authorRole, language),
    index('posts_liked_by_role').on(authorRole, likeCount, createdAt, id, topic, language),
    index('posts_liked_by_language').on(language, likeCount, createdAt, id, topic, authorRole),
    // A pending list would be scanned in full by every search.
    index('posts_search').using('gin', searchVector).with({ fastupdate: false }),
    index('posts_unindexed')
      .on(id)
      .where(sql`search_vector is null`),
    index().on(authorId),
    index()
      .on(imageKey)
      .where(sql`image_key is not null`),
  ]
);

function createPostColumn() {
  return uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });
}

export const comments = pgTable(
  'comments',
  { ...createContributionColumns(), postId: createPostColumn() },
  table => [index().on(table.postId, table.createdAt, table.id), index().on(table.authorId)]
);

export const postLikes = pgTable(
  'post_likes',
  { userId: createOwnerColumn(), postId: createPostColumn() },
  table => [primaryKey({ columns: [table.userId, table.postId] }), index().on(table.postId)]
);

export const translations = pgTable(
  'translations',
  {
    sourceType: text().$type<'post' | 'comment'>().notNull(),
    sourceId: uuid().notNull(),
    language: text().$type<Language>().notNull(),
    text: text().notNull(),
  },
  table => [primaryKey({ columns: [table.sourceId, table.sourceType, table.language] })]
);
