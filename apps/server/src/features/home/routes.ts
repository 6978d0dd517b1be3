import { homeSchema, type ContinueCard, type Home } from '@steadykin/domain/home';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { deduplicateReads } from '../../platform/database/batching';
import { defineRoute, type Route } from '../../platform/http/route';
import { listLatestNews } from '../news/latest-news';
import { findNextPathStep } from '../rbt-path/next-step';
import { getDailyTips } from '../tips/daily-tip';
import { findContinueVideo } from '../videos/continue-video';

const HEADLINE_COUNT = 3;

/** An unfinished video comes first; an applicant otherwise continues the path. */
async function findContinueCard(
  context: ServerContext,
  user: Caller
): Promise<ContinueCard | null> {
  const video = await findContinueVideo(context, user);
  if (video) return { kind: 'video', video };
  const nextStep =
    user.role === 'rbt_applicant' ? await findNextPathStep(context, user) : undefined;
  return nextStep ? { kind: 'path_step', ...nextStep } : null;
}

export function createHomeRoutes(context: ServerContext): Route[] {
  const listHeadlines = deduplicateReads(() => listLatestNews(context, HEADLINE_COUNT));

  async function getHome(user: Caller): Promise<Home> {
    const [[tip = null, ...upcomingTips], continueCard, news] = await Promise.all([
      getDailyTips(context, user),
      findContinueCard(context, user),
      listHeadlines(),
    ]);
    return { tip, upcomingTips, continueCard, news };
  }

  return [
    defineRoute({
      method: 'get',
      path: '/home',
      summary: 'Get everything that Home shows',
      access: 'member',
      response: homeSchema,
      handle: ({ user }) => getHome(user),
    }),
  ];
}
