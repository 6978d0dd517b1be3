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
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { guides } from './tables';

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

export function createGuideRoutes({ db }: ServerContext): Route[] {
  return [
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
  ];
}
