import { selectLocalized } from '@steadykin/domain';
import type { Programme } from '@steadykin/domain/resources';
import { eq, isNull, or } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { programmes } from './tables';

export async function listProgrammes(
  db: Database,
  country: string | null,
  language: string
): Promise<Programme[]> {
  const rows = await db
    .select()
    .from(programmes)
    .where(or(isNull(programmes.country), country ? eq(programmes.country, country) : undefined))
    .orderBy(programmes.sortOrder, programmes.id);
  return rows.map(row => ({
    ...row,
    name: selectLocalized(row.name, language),
    summary: selectLocalized(row.summary, language),
    eligibility: selectLocalized(row.eligibility, language),
    howToApply: selectLocalized(row.howToApply, language),
  }));
}
