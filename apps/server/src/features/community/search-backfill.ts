import { eq, isNull } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { createSearchVector } from './search';
import { posts } from './tables';

const BATCH_ROW_COUNT = 200;

/** Resolves to the number of posts indexed. The row locks keep a concurrent deletion final. */
async function indexBatch(transaction: Database): Promise<number> {
  const rows = await transaction
    .select({ id: posts.id, body: posts.body, language: posts.language })
    .from(posts)
    .where(isNull(posts.searchVector))
    .limit(BATCH_ROW_COUNT)
    .for('no key update', { skipLocked: true });
  for (const { id, body, language } of rows) {
    const searchVector = await createSearchVector(transaction, body, language);
    await transaction.update(posts).set({ searchVector }).where(eq(posts.id, id));
  }
  return rows.length;
}

/** Indexes the posts that did not come through the API, such as those of an import. */
export async function backfillSearchVectors(db: Database): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await db.transaction(indexBatch);
  } while (rowCount === BATCH_ROW_COUNT);
}
