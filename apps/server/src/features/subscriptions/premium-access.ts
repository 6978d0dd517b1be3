import { isSubscriptionEntitled } from '@steadykin/domain/subscriptions';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { subscriptions } from './tables';

export async function hasPremiumAccess(
  { db, getNow }: ServerContext,
  userId: string
): Promise<boolean> {
  const [subscription] = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  return subscription !== undefined && isSubscriptionEntitled(subscription, getNow());
}
