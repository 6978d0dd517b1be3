import { countrySchema, createPageSchema } from '@steadykin/domain';
import { crisisNumberSchema } from '@steadykin/domain/crisis-support';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { crisisNumbers } from './tables';

export function createCrisisSupportRoutes({ db }: ServerContext): Route[] {
  return [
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
  ];
}
