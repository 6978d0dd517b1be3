import { createPageSchema, idParamsSchema, selectLocalized } from '@steadykin/domain';
import { dailyTipSchema } from '@steadykin/domain/tips';
import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { getDailyTips } from './daily-tip';
import { tips } from './tables';

export function createTipRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/tips/daily',
      summary: "List the tips for the user's current date and the coming week",
      access: 'member',
      response: createPageSchema(dailyTipSchema),
      handle: async ({ user }) => createSinglePage(await getDailyTips(context, user)),
    }),
    defineRoute({
      method: 'get',
      path: '/tips/{id}',
      summary: 'Get a tip',
      access: 'member',
      params: idParamsSchema,
      response: dailyTipSchema.omit({ date: true }),
      async handle({ user, params }) {
        const [tip] = await context.db.select().from(tips).where(eq(tips.id, params.id));
        if (!tip) throw createNotFoundError('Tip', params.id);
        return { ...tip, text: selectLocalized(tip.text, user.language) };
      },
    }),
  ];
}
