import { readGuide, readGuideCatalog } from '@steadykin/content';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import { invalidateGuideIndex } from './guide-index-store';
import { guides } from './tables';

export async function seedGuides(transaction: Database): Promise<void> {
  const entries = await claimUnseededItems(
    transaction,
    'guide',
    readGuideCatalog().map(entry => ({ ...entry, key: entry.slug }))
  );
  if (entries.length === 0) return;
  await transaction.insert(guides).values(entries.map(readGuide)).onConflictDoNothing();
  await invalidateGuideIndex(transaction);
}
