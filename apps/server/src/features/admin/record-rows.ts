import { createHash } from 'node:crypto';
import type { Page } from '@steadykin/domain';
import {
  RECORD_SCHEMAS,
  type AdminRecord,
  type RecordListQuery,
  type RecordSort,
  type RecordSummary,
  type RecordType,
  type RecordValues,
} from '@steadykin/domain/admin';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { createTitleSortKey } from '../../platform/database/title-indexes';
import { orderByCreation, selectPage, type ListOrder } from '../../platform/pagination';
import { matchSearch } from './match-search';
import { RECORD_STORES, type RecordStore } from './record-stores';
import { listMediaReferences } from './uploads';

export type RecordRow = RecordValues & { id: string; listTitle: string };

const MAX_SUMMARY_TITLE_LENGTH = 200;

export function getRowColumns(type: RecordType) {
  const { table, title } = RECORD_STORES[type];
  return { ...getTableColumns(table), listTitle: title };
}

export function selectValues(type: RecordType, row: RecordValues): RecordValues {
  return Object.fromEntries(Object.keys(RECORD_SCHEMAS[type].shape).map(name => [name, row[name]]));
}

/** A hash of the stored values, so that imports and seeds need not maintain a counter. */
export function getVersion(type: RecordType, row: RecordRow): string {
  const values = Object.entries(selectValues(type, row)).filter(
    ([name]) => name !== RECORD_STORES[type].unversionedField
  );
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url');
}

export function toAdminRecord(
  { media }: ServerContext,
  type: RecordType,
  row: RecordRow
): AdminRecord {
  const values = selectValues(type, row);
  const { review = null, lastFetchedAt, lastErrorCode } = row;
  return {
    id: row.id,
    version: getVersion(type, row),
    values,
    review: review as AdminRecord['review'],
    mediaUrls: Object.fromEntries(
      listMediaReferences(values).map(({ mediaKey }) => [mediaKey, media.createSignedUrl(mediaKey)])
    ),
    feedStatus:
      type === 'feeds'
        ? ({ lastFetchedAt, lastErrorCode } as AdminRecord['feedStatus'])
        : undefined,
  };
}

export async function findRows(
  db: Database,
  type: RecordType,
  condition: SQL | undefined,
  isLocked = false
): Promise<RecordRow[]> {
  const query = db.select(getRowColumns(type)).from(RECORD_STORES[type].table).where(condition);
  return (await (isLocked ? query.for('no key update') : query)) as RecordRow[];
}

export async function getRow(
  db: Database,
  type: RecordType,
  id: string,
  { isLocked = false } = {}
): Promise<RecordRow> {
  const [row] = await findRows(db, type, eq(RECORD_STORES[type].table.id, id), isLocked);
  if (!row) throw createNotFoundError(`Record of ${type}`, id);
  return row;
}

function getListOrder({ table, title, positionColumn }: RecordStore, sort: RecordSort): ListOrder {
  if (sort === 'title')
    return { key: createTitleSortKey(title), keySchema: z.string(), id: table.id };
  if (sort === 'position' && positionColumn)
    return { key: positionColumn, keySchema: z.int32(), id: table.id };
  return orderByCreation(table, sort);
}

export async function listRecords(
  { db, media }: ServerContext,
  type: RecordType,
  query: RecordListQuery
): Promise<Page<RecordSummary>> {
  const store = RECORD_STORES[type];
  const { table, title, detailColumns } = store;
  const order = getListOrder(store, query.sort);
  const details = Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name]) => detailColumns.includes(name))
  );
  const page = await selectPage(
    db.select({ id: table.id, title, details, sortKey: order.key as SQL }).from(table),
    matchSearch(title, query.q),
    order,
    query
  );
  const items = page.items.map(row => {
    const [image] = listMediaReferences(row.details);
    return {
      id: row.id as string,
      title: row.title.slice(0, MAX_SUMMARY_TITLE_LENGTH),
      details: row.details,
      imageUrl: image ? media.createSignedUrl(image.mediaKey) : null,
    };
  });
  return { ...page, items };
}
