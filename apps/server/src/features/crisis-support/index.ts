import { readContentFile } from '@steadykin/content';
import { countrySchema, createPageSchema } from '@steadykin/domain';
import { crisisNumberInputSchema, crisisNumberSchema } from '@steadykin/domain/crisis-support';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import type { ServerFeature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { crisisNumbers } from './tables';

async function seedCrisisNumbers(transaction: Database): Promise<void> {
  const items = readContentFile('crisis-numbers.json', z.array(crisisNumberInputSchema)).map(
    item => ({ ...item, key: `${item.country} ${item.number}` })
  );
  const newItems = await claimUnseededItems(transaction, 'crisis_number', items);
  if (newItems.length > 0) await transaction.insert(crisisNumbers).values(newItems);
}

export function createCrisisSupportFeature({ db }: ServerContext): ServerFeature {
  return {
    seedContent: seedCrisisNumbers,
    routes: [
      defineRoute({
        method: 'get',
        path: '/crisis-numbers',
        summary: "List a country's emergency and crisis numbers",
        access: 'public',
        query: z.object({ country: countrySchema }),
        response: createPageSchema(crisisNumberSchema),
        handle: async ({ query }) =>
          createSinglePage(
            await db.select().from(crisisNumbers).where(eq(crisisNumbers.country, query.country))
          ),
      }),
    ],
  };
}
