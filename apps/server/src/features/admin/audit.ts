import type { Page } from '@steadykin/domain';
import type { AuditEntry, ListQuery } from '@steadykin/domain/admin';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { orderByCreation, selectPage } from '../../platform/pagination';
import { users } from '../account/tables';
import { matchSearch } from './match-search';
import { auditEntries } from './tables';

type AuditEvent = Pick<
  typeof auditEntries.$inferInsert,
  'action' | 'targetType' | 'targetId' | 'title'
>;

/** A context whose `db` is an open transaction, so that an action and its audit entry commit together. */
export interface StaffContext extends ServerContext {
  writeAuditEntry(event: AuditEvent): Promise<void>;
}

export function runAsStaff<Result>(
  context: ServerContext,
  actor: Caller,
  run: (staffContext: StaffContext) => Promise<Result>
): Promise<Result> {
  return context.db.transaction(db =>
    run({
      ...context,
      db,
      async writeAuditEntry(event) {
        await db.insert(auditEntries).values({ ...event, actorId: actor.id });
      },
    })
  );
}

export function listAuditEntries(db: Database, query: ListQuery): Promise<Page<AuditEntry>> {
  const targetUsers = alias(users, 'target_users');
  return selectPage(
    db
      .select({
        ...getTableColumns(auditEntries),
        actorName: users.displayName,
        title: sql<string>`coalesce(${targetUsers.displayName}, ${auditEntries.title})`,
        sortKey: auditEntries.createdAt,
      })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.actorId))
      .leftJoin(targetUsers, eq(targetUsers.id, auditEntries.targetId)),
    matchSearch(auditEntries.title, query.q),
    orderByCreation(auditEntries, query.sort),
    query
  );
}
