import { listContentFiles, readContentFile } from '@steadykin/content';
import { selectLocalized } from '@steadykin/domain';
import { programmeInputSchema, type Programme } from '@steadykin/domain/resources';
import { eq, isNull, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import { programmes } from './tables';

const programmeFileSchema = z.array(programmeInputSchema.extend({ key: z.string() }));

export async function seedProgrammes(transaction: Database): Promise<void> {
  const items = listContentFiles('programmes').flatMap(path =>
    readContentFile(path, programmeFileSchema)
  );
  const unseededItems = await claimUnseededItems(transaction, 'programme', items);
  if (unseededItems.length > 0) await transaction.insert(programmes).values(unseededItems);
}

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
