import type { Page, PageQuery } from '@steadykin/domain';
import type {
  ReportQueueItem,
  ReportResolution,
  ReportTargetReference,
} from '@steadykin/domain/moderation';
import { and, countDistinct, eq, sql, type SQL } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { orderByCreation, selectPage } from '../../platform/pagination';
import { users } from '../account/tables';
import { raiseModerationNotice } from './notices';
import { closeReports } from './reports';
import { reports, suspensions } from './tables';
import { lockTarget, matchOpenReports, type ReportTargets } from './targets';

async function findAuthor(db: Database, userId: string): Promise<ReportQueueItem['author']> {
  const [author] = await db
    .select({
      id: users.id,
      displayName: users.displayName,
      isSuspended: sql<boolean>`${suspensions.userId} is not null`,
    })
    .from(users)
    .leftJoin(suspensions, eq(suspensions.userId, users.id))
    .where(eq(users.id, userId));
  return author ?? null;
}

async function loadQueueItem(
  { db, media }: ServerContext,
  targets: ReportTargets,
  group: ReportTargetReference & { firstReportedAt: string }
): Promise<ReportQueueItem> {
  const target = await targets[group.targetType].findTarget(db, group.targetId);
  return {
    ...group,
    text: target?.text ?? null,
    imageUrl: target?.imageKey ? media.createSignedUrl(target.imageKey) : null,
    isHidden: target?.isHidden ?? false,
    author: target?.authorId ? await findAuthor(db, target.authorId) : null,
    reports: await db
      .select()
      .from(reports)
      .where(matchOpenReports(group))
      .orderBy(reports.createdAt),
  };
}

interface QueueQuery extends PageQuery {
  /** By the time of each target's first open report. The default is `oldest`. */
  sort?: 'newest' | 'oldest';
  /** A condition on the `targetType` and `targetId` columns of `reports`. */
  targetFilter?: SQL;
}

/** Lists the targets that have open reports. */
export async function listReportQueue(
  context: ServerContext,
  targets: ReportTargets,
  { sort = 'oldest', targetFilter, ...pageQuery }: QueueQuery
): Promise<Page<ReportQueueItem>> {
  // Unlike grouping by target, this reads only as many reports as the page needs.
  const isFirstOpenReport = sql`${reports.state} = 'open' and ${reports.id} = (
    select id from ${reports} as siblings
    where siblings.state = 'open' and siblings.target_id = ${reports.targetId}
      and siblings.target_type = ${reports.targetType}
    order by siblings.created_at, siblings.id limit 1)`;
  const page = await selectPage(
    context.db
      .select({ id: reports.targetId, targetType: reports.targetType, sortKey: reports.createdAt })
      .from(reports),
    and(isFirstOpenReport, targetFilter),
    orderByCreation({ id: reports.targetId, createdAt: reports.createdAt }, sort),
    pageQuery
  );
  const items = await Promise.all(
    page.items.map(({ id, targetType, sortKey }) =>
      loadQueueItem(context, targets, { targetType, targetId: id, firstReportedAt: sortKey })
    )
  );
  return { ...page, items };
}

export async function countReportedTargets(db: Database): Promise<number> {
  const rows = await db
    .select({ targetCount: countDistinct(reports.targetId) })
    .from(reports)
    .where(eq(reports.state, 'open'));
  return getSingleRow(rows).targetCount;
}

/** Closes a target's open reports. The author is told of a removal, or that hidden text is back. */
export function resolveReports(
  context: ServerContext,
  targets: ReportTargets,
  resolution: ReportResolution
): Promise<void> {
  const { targetType, targetId } = resolution;
  const handler = targets[targetType];
  const isRemoval = resolution.decision === 'remove';
  return context.db.transaction(async transaction => {
    await lockTarget(transaction, targetId);
    const [reportId] = await closeReports(
      transaction,
      resolution,
      isRemoval ? 'actioned' : 'dismissed'
    );
    if (!reportId) throw createNotFoundError(`Open report of ${targetType}`, targetId);

    const target = await handler.findTarget(transaction, targetId);
    await handler.setStatus?.(transaction, targetId, isRemoval ? 'deleted' : 'visible');
    if (!target?.authorId || !(isRemoval || target.isHidden)) return;
    await raiseModerationNotice(context, transaction, {
      userId: target.authorId,
      subject: `${targetType === 'post' ? 'post' : 'comment'}${isRemoval ? 'Removed' : 'Restored'}`,
      dedupeKey: reportId,
      path: isRemoval ? undefined : target.path,
    });
  });
}
