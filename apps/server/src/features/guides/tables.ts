import type { Localized, ProfessionalReview } from '@steadykin/domain';
import type { GuideSource, GuideText, GuideTopic } from '@steadykin/domain/guides';
import type { SerializedClassifier } from '@steadykin/text-classifier';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/database/columns';
import { createTitleIndexes } from '../../platform/database/title-indexes';

export const GUIDE_TITLE = sql<string>`content -> 'en' ->> 'title'`;

export const guides = pgTable(
  'guides',
  {
    id: createIdColumn(),
    slug: text().notNull().unique(),
    topic: text().$type<GuideTopic>().notNull(),
    isSafetyCritical: boolean().notNull(),
    isModelWritten: boolean().notNull().default(false),
    scheduleTemplateId: text(),
    sources: jsonb().$type<GuideSource[]>().notNull(),
    content: jsonb().$type<Localized<GuideText>>().notNull(),
    review: jsonb().$type<ProfessionalReview>(),
    createdAt: createTimestampColumn(),
  },
  table => [index().on(table.createdAt, table.id), ...createTitleIndexes('guides', GUIDE_TITLE)]
);

/** One row. `revision` tells each process when its in-memory guide index is stale. */
export const guideIndexState = pgTable('guide_index_state', {
  id: integer().primaryKey().default(1),
  revision: integer().notNull().default(1),
  classifier: json().$type<SerializedClassifier>(),
});
