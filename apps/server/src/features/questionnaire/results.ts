import type { Page, PageQuery } from '@steadykin/domain';
import {
  scoreQuestionnaire,
  type CreateResultRequest,
  type QuestionnaireResult,
} from '@steadykin/domain/questionnaire';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { orderByCreation, selectPage } from '../../platform/pagination';
import { getItemIds, getItems } from './items';
import { questionnaireResults } from './tables';

interface Reader {
  id: string;
  language: string;
}

function toResult(
  row: typeof questionnaireResults.$inferSelect,
  language: string
): QuestionnaireResult {
  return { ...row, items: getItems(row.itemIds, language) };
}

function matchOwnResult(userId: string, id: string): SQL | undefined {
  return and(eq(questionnaireResults.id, id), eq(questionnaireResults.userId, userId));
}

export async function getResult(
  db: Database,
  user: Reader,
  id: string
): Promise<QuestionnaireResult> {
  const [row] = await db.select().from(questionnaireResults).where(matchOwnResult(user.id, id));
  if (!row) throw createNotFoundError('QuestionnaireResult', id);
  return toResult(row, user.language);
}

export async function createResult(
  { db, getNow }: ServerContext,
  user: Reader,
  request: CreateResultRequest
): Promise<QuestionnaireResult> {
  const { id = crypto.randomUUID(), childAgeMonths, answers } = request;
  const itemIds = getItemIds(childAgeMonths);
  await db
    .insert(questionnaireResults)
    .values({
      id,
      userId: user.id,
      childAgeMonths,
      itemIds,
      answers,
      ...scoreQuestionnaire(getItems(itemIds, user.language), answers),
      createdAt: getNow().toISOString(),
    })
    .onConflictDoNothing();
  return getResult(db, user, id);
}

export async function listResults(
  db: Database,
  user: Reader,
  query: PageQuery
): Promise<Page<QuestionnaireResult>> {
  const page = await selectPage(
    db
      .select({ ...getTableColumns(questionnaireResults), sortKey: questionnaireResults.createdAt })
      .from(questionnaireResults),
    eq(questionnaireResults.userId, user.id),
    orderByCreation(questionnaireResults, 'newest'),
    query
  );
  return { ...page, items: page.items.map(row => toResult(row, user.language)) };
}

export async function deleteResult(db: Database, userId: string, id: string): Promise<void> {
  const rows = await db
    .delete(questionnaireResults)
    .where(matchOwnResult(userId, id))
    .returning({ id: questionnaireResults.id });
  if (rows.length === 0) throw createNotFoundError('QuestionnaireResult', id);
}
