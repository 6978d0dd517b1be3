import type { ReportTargetReference, ReportTargetType } from '@steadykin/domain/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { acquireLock } from '../../platform/database/locks';
import { reports } from './tables';

interface ReportTarget {
  text: string;
  /** Set on what a user wrote for the community. */
  authorId?: string | null;
  /** Set on a private record, which only its owner can report. */
  ownerId?: string;
  imageKey?: string | null;
  isHidden?: boolean;
  /** The deep link path that shows the target to its author. */
  path?: string;
}

/** Gives moderation access to a record of a feature that it cannot import. */
export interface ReportTargetHandler {
  /** Resolves to undefined for a missing or deleted record. */
  findTarget(db: Database, id: string): Promise<ReportTarget | undefined>;
  /** Present only on community content. A deleted record stays deleted. */
  setStatus?(db: Database, id: string, status: 'visible' | 'hidden' | 'deleted'): Promise<void>;
}

export type ReportTargets = Record<ReportTargetType, ReportTargetHandler>;

/** Serializes reports, decisions and deletions for one target until the transaction ends. */
export function lockTarget(transaction: Database, targetId: string): Promise<void> {
  return acquireLock(transaction, `report-target:${targetId}`);
}

export function matchTarget({ targetType, targetId }: ReportTargetReference): SQL | undefined {
  return and(eq(reports.targetId, targetId), eq(reports.targetType, targetType));
}

export function matchOpenReports(reference: ReportTargetReference): SQL | undefined {
  return and(matchTarget(reference), eq(reports.state, 'open'));
}
