import type { RecordType, RecordValues } from '@steadykin/domain/admin';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/database/connection';
import { PRODUCT_TITLE, products } from '../commerce/tables';
import { CRISIS_NUMBER_TITLE, crisisNumbers } from '../crisis-support/tables';
import { invalidateGuideIndex } from '../guides/guide-index-store';
import { GUIDE_TITLE, guides } from '../guides/tables';
import { NEWS_FEED_TITLE, NEWS_ITEM_TITLE, newsFeeds, newsItems } from '../news/tables';
import { PATH_STEP_TITLE, pathSteps } from '../rbt-path/tables';
import { FLASHCARD_TITLE, flashcards, QUESTION_TITLE, questions } from '../rbt-study/tables';
import { PROGRAMME_TITLE, programmes, RESOURCE_TITLE, resources } from '../resources/tables';
import { TIP_TITLE, tips } from '../tips/tables';
import { VIDEO_TITLE, videos } from '../videos/tables';

/** How one record type is stored. The keys of its schema are columns of `table`. */
export interface RecordStore {
  table: PgTable & { id: PgColumn; createdAt: PgColumn };
  /** The expression of the table's title indexes. */
  title: SQL<string>;
  detailColumns: string[];
  positionColumn?: PgColumn;
  /** The field that a unique violation refers to. */
  uniqueField?: string;
  /** A field that changes without staff, and so is not part of the version. */
  unversionedField?: string;
  /** Columns of a new row that staff do not enter. */
  generatedValues?: RecordValues;
  onChange?(transaction: Database): Promise<unknown>;
}

export const RECORD_STORES: Record<RecordType, RecordStore> = {
  videos: {
    table: videos,
    title: VIDEO_TITLE,
    detailColumns: ['category', 'publishedAt', 'premium', 'posterKey'],
  },
  tips: { table: tips, title: TIP_TITLE, detailColumns: ['audience', 'date'] },
  guides: {
    table: guides,
    title: GUIDE_TITLE,
    detailColumns: ['topic', 'review'],
    uniqueField: 'slug',
    onChange: invalidateGuideIndex,
  },
  news: { table: newsItems, title: NEWS_ITEM_TITLE, detailColumns: ['sourceName', 'publishedAt'] },
  feeds: {
    table: newsFeeds,
    title: NEWS_FEED_TITLE,
    detailColumns: ['url', 'isEnabled', 'lastErrorCode'],
    uniqueField: 'url',
  },
  questions: {
    table: questions,
    title: QUESTION_TITLE,
    detailColumns: ['taskCode', 'pool', 'premium', 'review'],
  },
  flashcards: { table: flashcards, title: FLASHCARD_TITLE, detailColumns: ['taskCode', 'back'] },
  'path-steps': {
    table: pathSteps,
    title: PATH_STEP_TITLE,
    detailColumns: ['body'],
    positionColumn: pathSteps.order,
    generatedValues: {
      order: sql`(select coalesce(max(${pathSteps.order}), 0) + 1 from ${pathSteps})`,
    },
  },
  resources: { table: resources, title: RESOURCE_TITLE, detailColumns: ['type', 'addressText'] },
  programmes: { table: programmes, title: PROGRAMME_TITLE, detailColumns: ['type', 'country'] },
  'crisis-numbers': {
    table: crisisNumbers,
    title: CRISIS_NUMBER_TITLE,
    detailColumns: ['country', 'kind', 'review'],
  },
  products: {
    table: products,
    title: PRODUCT_TITLE,
    detailColumns: ['category', 'priceMinor', 'currency', 'stock', 'isPublished', 'imageKey'],
    unversionedField: 'stock',
  },
};
