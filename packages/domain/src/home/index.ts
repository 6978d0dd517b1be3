import { z } from 'zod';
import { newsItemSchema } from '../news';
import { nextPathStepSchema } from '../rbt-path';
import { dailyTipSchema } from '../tips';
import { videoSchema } from '../videos';

const continueCardSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('video'), video: videoSchema }),
  nextPathStepSchema.extend({ kind: z.literal('path_step') }),
]);
export type ContinueCard = z.infer<typeof continueCardSchema>;

export const homeSchema = z.object({
  tip: dailyTipSchema.nullable(),
  /** The following week, so that tomorrow's tip shows offline. */
  upcomingTips: z.array(dailyTipSchema),
  continueCard: continueCardSchema.nullable(),
  news: z.array(newsItemSchema),
});
export type Home = z.infer<typeof homeSchema>;
