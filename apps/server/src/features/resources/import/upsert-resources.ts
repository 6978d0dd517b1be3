import { sql } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { resources } from '../tables';
import type { ImportedResource } from './convert-record';

/**
 * Writes resources with distinct ids and returns how many were new. A repeat never erases a value,
 * and approximate coordinates never replace exact ones.
 */
export async function upsertResources(db: Database, batch: ImportedResource[]): Promise<number> {
  if (batch.length === 0) return 0;
  const keepsLocation = sql`excluded.is_approximate and not ${resources.isApproximate}`;
  const rows = await db
    .insert(resources)
    .values(batch)
    .onConflictDoUpdate({
      target: resources.id,
      set: {
        name: sql`excluded.name`,
        type: sql`excluded.type`,
        addressText: sql`excluded.address_text`,
        lat: sql`case when ${keepsLocation} then ${resources.lat} else excluded.lat end`,
        lng: sql`case when ${keepsLocation} then ${resources.lng} else excluded.lng end`,
        isApproximate: sql`excluded.is_approximate and ${resources.isApproximate}`,
        phone: sql`coalesce(excluded.phone, ${resources.phone})`,
        website: sql`coalesce(excluded.website, ${resources.website})`,
        description: sql`coalesce(nullif(excluded.description, ''), ${resources.description})`,
      },
    })
    // PostgreSQL leaves xmax at 0 on an inserted row and sets it on an updated one.
    .returning({ isCreated: sql<boolean>`xmax = 0` });
  return rows.filter(row => row.isCreated).length;
}
