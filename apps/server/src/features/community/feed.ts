import { idSchema, instantSchema, type Page } from '@steadykin/domain';
import type { ListPostsQuery, Post, PostSort } from '@steadykin/domain/community';
import { and, desc, eq, fillPlaceholders, sql, type Query, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { toLiteralLimit } from '../../platform/database/page-query';
import { createPage, createSinglePage, decodeCursor } from '../../platform/pagination';
import { selectPostRows, toPost, type PostRow } from './post-rows';
import { createSearchQuery } from './search';
import { posts } from './tables';
import { matchReadable } from './visibility';

const SEARCH_WINDOW_ROW_COUNT = 2000;
// Other page sizes are planned per request, which bounds the number of prepared statements.
const PREPARED_LIMIT = 20;

const cursorSchema = z.tuple([z.int32(), instantSchema, idSchema]);

const SORT_KEYS = {
  newest: ['createdAt', 'id'],
  most_liked: ['likeCount', 'createdAt', 'id'],
} as const;

/**
 * PostgreSQL cannot tell a rare word from a fairly common one, and scans the whole table in order
 * for it. So a search first reads the next rows in order (`window`), which fills a page for a
 * common word, and otherwise sorts all matches from the text index (`index`).
 */
type SearchStrategy = 'none' | 'window' | 'index';

/** Everything that changes a statement's text. */
interface FeedShape {
  sort: PostSort;
  hasTopic: boolean;
  hasRole: boolean;
  hasLanguage: boolean;
  hasCursor: boolean;
  limit: number;
  search: SearchStrategy;
}

interface FeedStatement extends Query {
  /** PostgreSQL keeps the plan of a named statement. */
  name?: string;
}

export type FeedReader = (viewerId: string, query: ListPostsQuery) => Promise<Page<Post>>;

function buildFeedQuery(db: Database, shape: FeedShape): Query {
  const viewerId = sql.placeholder('viewerId');
  const sortKeys = SORT_KEYS[shape.sort];
  const joinKeys = (toSql: (key: (typeof sortKeys)[number]) => SQL): SQL =>
    sql.join(sortKeys.map(toSql), sql`, `);
  const order = joinKeys(key => desc(posts[key]));
  const isAfterCursor = sql`(${joinKeys(key => sql`${posts[key]}`)})
    < (${joinKeys(key => sql`${sql.placeholder(key)}`)})`;
  const filters =
    and(
      shape.hasTopic ? eq(posts.topic, sql.placeholder('topic')) : undefined,
      shape.hasRole ? eq(posts.authorRole, sql.placeholder('role')) : undefined,
      shape.hasLanguage ? eq(posts.language, sql.placeholder('language')) : undefined,
      shape.hasCursor ? isAfterCursor : undefined
    ) ?? sql`true`;
  const isReadable = matchReadable(posts, viewerId);
  const isMatch = sql`${posts.searchVector} @@ ${sql.placeholder('searchQuery')}::tsquery`;
  const limit = toLiteralLimit(shape.limit + 1);

  // `limit` and `offset 0` keep the planner from merging a subquery with its parent.
  const candidates =
    shape.search === 'window'
      ? sql`select * from ${posts} where ${filters}
          order by ${order} limit ${toLiteralLimit(SEARCH_WINDOW_ROW_COUNT)}`
      : sql`select * from ${posts} where ${isMatch} offset 0`;
  const isInSearchPage = sql`${posts.id} = any(array(
    select ${posts.id} from (${candidates}) as ${posts}
    where ${and(shape.search === 'window' ? isMatch : filters, isReadable)}
    order by ${order} limit ${limit}))`;

  return selectPostRows(db, viewerId)
    .where(shape.search === 'none' ? and(filters, isReadable) : isInSearchPage)
    .orderBy(order)
    .limit(limit)
    .toSQL();
}

export function createFeedReader(context: ServerContext): FeedReader {
  const statements = new Map<string, FeedStatement>();

  function getStatement(shape: FeedShape): FeedStatement {
    if (shape.limit !== PREPARED_LIMIT) return buildFeedQuery(context.db, shape);
    const name = `feed_${Object.values(shape).join('_')}`;
    const statement = statements.get(name) ?? { ...buildFeedQuery(context.db, shape), name };
    statements.set(name, statement);
    return statement;
  }

  /** Uses the driver directly, because Drizzle's row mapping is a large part of a page's CPU time. */
  async function executeStatement(
    shape: FeedShape,
    placeholderValues: Record<string, unknown>
  ): Promise<PostRow[]> {
    const { name, sql: text, params } = getStatement(shape);
    const values = fillPlaceholders(params, placeholderValues);
    return (await context.pool.query<PostRow>({ name, text, values })).rows;
  }

  return async (viewerId, { q, topic, role, language, sort = 'newest', cursor, limit }) => {
    const [likeCount, createdAt, id] = decodeCursor(cursorSchema, cursor) ?? [];
    const searchQuery = q && (await createSearchQuery(context.db, q));
    if (q && !searchQuery) return createSinglePage([]);

    const readRows = (search: SearchStrategy): Promise<PostRow[]> =>
      executeStatement(
        {
          sort,
          hasTopic: Boolean(topic),
          hasRole: Boolean(role),
          hasLanguage: Boolean(language),
          hasCursor: Boolean(cursor),
          limit,
          search,
        },
        {
          viewerId,
          topic,
          role,
          language: language?.toLowerCase().split('-')[0],
          likeCount,
          createdAt,
          id,
          searchQuery,
        }
      );

    let rows = await readRows(searchQuery ? 'window' : 'none');
    if (searchQuery && rows.length <= limit) rows = await readRows('index');
    const page = createPage(rows, limit, row => [row.likeCount, row.createdAt, row.id]);
    return { ...page, items: page.items.map(row => toPost(context, row)) };
  };
}
