import { MOST_ADVANCED_TIME_ZONE, type Page, type PageQuery } from '@steadykin/domain';
import {
  getLocalDateTime,
  localDateTimeSchema,
  type JournalEntry,
} from '@steadykin/domain/journal';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { selectPage } from '../../platform/pagination';
import { assertChildOwner } from '../child-profiles/child-profiles';
import { journalEntries } from './tables';

const MAX_CLOCK_SKEW_MS = 10 * 60_000;

export async function listJournalEntries(
  db: Database,
  userId: string,
  childId: string,
  query: PageQuery
): Promise<Page<JournalEntry>> {
  await assertChildOwner(db, userId, childId);
  const { id, localDateTime } = journalEntries;
  return selectPage(
    db.select({ ...getTableColumns(journalEntries), sortKey: localDateTime }).from(journalEntries),
    eq(journalEntries.childId, childId),
    { key: localDateTime, keySchema: localDateTimeSchema, id, isDescending: true },
    query
  );
}

export async function findJournalEntry(
  db: Database,
  userId: string,
  id: string
): Promise<JournalEntry | undefined> {
  const [entry] = await db
    .select()
    .from(journalEntries)
    .where(and(eq(journalEntries.id, id), eq(journalEntries.userId, userId)));
  return entry;
}

/** The entry may come from any time zone, so the app applies the exact check and this the outer bound. */
function assertPastTime(localDateTime: string, now: Date): void {
  const latestInstant = new Date(now.getTime() + MAX_CLOCK_SKEW_MS);
  if (localDateTime > getLocalDateTime(latestInstant, MOST_ADVANCED_TIME_ZONE)) {
    const problem = `must not be in the future; received ${localDateTime}`;
    throw new ApiError(400, 'entry_in_future', `localDateTime ${problem}`, {
      localDateTime: problem,
    });
  }
}

/** Creates the entry, or replaces the one with its id. */
export async function saveJournalEntry(
  context: ServerContext,
  userId: string,
  entry: JournalEntry
): Promise<JournalEntry> {
  assertPastTime(entry.localDateTime, context.getNow());
  await assertChildOwner(context.db, userId, entry.childId);
  const [savedEntry] = await context.db
    .insert(journalEntries)
    .values({ ...entry, userId })
    .onConflictDoUpdate({
      target: journalEntries.id,
      set: entry,
      setWhere: eq(journalEntries.userId, userId),
    })
    .returning();
  if (!savedEntry) throw createNotFoundError('JournalEntry', entry.id);
  return savedEntry;
}

export async function deleteJournalEntry(
  db: Database,
  userId: string,
  childId: string,
  id: string
): Promise<void> {
  const deletedRows = await db
    .delete(journalEntries)
    .where(
      and(
        eq(journalEntries.id, id),
        eq(journalEntries.childId, childId),
        eq(journalEntries.userId, userId)
      )
    )
    .returning({ id: journalEntries.id });
  if (deletedRows.length === 0) throw createNotFoundError('JournalEntry', id);
}
