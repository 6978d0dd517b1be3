import {
  AUTO_HIDE_REPORT_COUNT,
  type CreateReportRequest,
  type Report,
  type ReportReason,
  type ReportState,
  type ReportTargetReference,
} from '@steadykin/domain/moderation';
import { and, eq } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { assertNotSuspended } from './suspensions';
import { reports } from './tables';
import { lockTarget, matchOpenReports, matchTarget, type ReportTargets } from './targets';

/** A user has one report per target: a repeat returns the first, even after its dismissal. */
export function createReport(
  context: ServerContext,
  targets: ReportTargets,
  reporterId: string,
  request: CreateReportRequest
): Promise<Report> {
  const { targetType, targetId } = request;
  const handler = targets[targetType];
  return context.db.transaction(async transaction => {
    await lockTarget(transaction, targetId);
    const [existingReport] = await transaction
      .select()
      .from(reports)
      .where(and(matchTarget(request), eq(reports.reporterId, reporterId)));
    if (existingReport) return existingReport;

    const target = await handler.findTarget(transaction, targetId);
    if (!target || (target.ownerId && target.ownerId !== reporterId))
      throw createNotFoundError(targetType, targetId);
    if (target.authorId === reporterId)
      throw new ApiError(400, 'own_content', `targetId ${targetId} was written by the reporter`);
    if (handler.setStatus) await assertNotSuspended(transaction, reporterId);

    const [report] = await transaction
      .insert(reports)
      .values({ ...request, reporterId, note: request.note || null })
      .onConflictDoNothing()
      .returning();
    if (!report) throw new ApiError(409, 'conflict', `id ${request.id} belongs to another report`);

    const reporterCount = await transaction.$count(
      reports,
      and(matchOpenReports(request), eq(reports.isAutomatic, false))
    );
    if (reporterCount >= AUTO_HIDE_REPORT_COUNT)
      await handler.setStatus?.(transaction, targetId, 'hidden');
    return report;
  });
}

/** Puts a target in the staff queue. It does not count toward hiding the target. */
export async function createAutomaticReport(
  transaction: Database,
  reference: ReportTargetReference,
  reason: ReportReason
): Promise<void> {
  await transaction.insert(reports).values({ ...reference, reason, isAutomatic: true });
}

/** Returns the ids of the reports that were open. */
export async function closeReports(
  transaction: Database,
  reference: ReportTargetReference,
  state: Exclude<ReportState, 'open'>
): Promise<string[]> {
  const rows = await transaction
    .update(reports)
    .set({ state })
    .where(matchOpenReports(reference))
    .returning({ id: reports.id });
  return rows.map(row => row.id);
}
