import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { matchUnblockedAuthor } from '../moderation/blocks';
import type { comments, posts } from './tables';

export type ContributionTable = typeof posts | typeof comments;

/** A viewer sees visible rows and their own hidden ones, except across a block. */
export function matchReadable(
  table: ContributionTable,
  viewerId: string | SQLWrapper
): SQL | undefined {
  return and(
    sql`(${table.status} = 'visible' or (${table.status} = 'hidden' and ${table.authorId} = ${viewerId}))`,
    matchUnblockedAuthor(table.authorId, viewerId)
  );
}
