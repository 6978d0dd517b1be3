import type { AuditAction, UploadKind } from '@steadykin/domain/admin';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createSearchIndex } from '../../platform/database/title-indexes';
import { users } from '../account/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text().$type<AuditAction>().notNull(),
    targetType: text().notNull(),
    targetId: uuid(),
    /** The title of published content. It never holds a member's name or text. */
    title: text().notNull().default(''),
    createdAt: createTimestampColumn(),
  },
  table => [
    index().on(table.createdAt, table.id),
    index().on(table.actorId),
    createSearchIndex('audit_entries', sql`title`),
  ]
);

/** Files that a record may adopt. A job later deletes those that no record uses. */
export const staffUploads = pgTable('staff_uploads', {
  mediaKey: text().primaryKey(),
  kind: text().$type<UploadKind>().notNull(),
  createdAt: createTimestampColumn(),
});
