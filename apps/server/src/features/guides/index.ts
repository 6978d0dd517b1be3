import { readGuide, readGuideCatalog } from '@steadykin/content';
import { createPageSchema, resolveLanguage, type Language } from '@steadykin/domain';
import {
  guideQuerySchema,
  guideSchema,
  type Guide,
  type GuideText,
} from '@steadykin/domain/guides';
import { getTableColumns, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import type { ServerFeature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import {
  invalidateGuideIndex,
  retrainGuideClassifier,
  TRAINING_JOB_NAME,
} from './guide-index-store';
import { guides } from './tables';

async function seedGuides(transaction: Database): Promise<void> {
  const entries = await claimUnseededItems(
    transaction,
    'guide',
    readGuideCatalog().map(entry => ({ ...entry, key: entry.slug }))
  );
  if (entries.length === 0) return;
  await transaction.insert(guides).values(entries.map(readGuide)).onConflictDoNothing();
  await invalidateGuideIndex(transaction);
}

async function listGuides(db: Database, language: Language): Promise<Guide[]> {
  const { content, ...columns } = getTableColumns(guides);
  const rows = await db
    .select({
      ...columns,
      language: sql<string>`case when ${content} ? ${language} then ${language} else 'en' end`,
      text: sql<
        Omit<GuideText, 'examples'>
      >`coalesce(${content} -> ${language}::text, ${content} -> 'en') - 'examples'`,
    })
    .from(guides)
    .orderBy(guides.slug);
  return rows.map(({ text, ...guide }) => ({ ...guide, ...text }));
}

export function createGuidesFeature({ db }: ServerContext): ServerFeature {
  const shutdown = new AbortController();
  return {
    seedContent: seedGuides,
    jobs: [{ name: TRAINING_JOB_NAME, run: () => retrainGuideClassifier(db, shutdown.signal) }],
    close: async () => shutdown.abort(),
    routes: [
      defineRoute({
        method: 'get',
        path: '/guides',
        summary: 'List every guide in full, for reading offline',
        access: 'member',
        query: guideQuerySchema,
        response: createPageSchema(guideSchema),
        handle: async ({ user, query }) =>
          createSinglePage(await listGuides(db, resolveLanguage(query.language ?? user.language))),
      }),
    ],
  };
}
