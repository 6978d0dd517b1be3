import { isSubscriptionEntitled, type PremiumStatus } from '@steadykin/domain/subscriptions';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { batchReads } from '../../platform/database/batching';
import { cacheStatement } from '../../platform/database/statements';
import { users } from '../account/tables';
import { assertUserExists } from '../account/users';
import { premiumGrants, subscriptions } from './tables';

type AccessContext = Pick<ServerContext, 'db' | 'getNow'>;

function createStatusReader(db: AccessContext['db']) {
  const { plan, state, expiresAt, willRenew } = subscriptions;
  const statement = db
    .select({
      userId: users.id,
      subscription: { plan, state, expiresAt, willRenew },
      grantExpiresAt: premiumGrants.expiresAt,
    })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .leftJoin(premiumGrants, eq(premiumGrants.userId, users.id))
    .where(sql`${users.id} = any(${sql.placeholder('userIds')})`)
    .prepare('get_premium_status');
  return batchReads(
    async userIds => new Map((await statement.execute({ userIds })).map(row => [row.userId, row]))
  );
}

const getStatusReader = cacheStatement(createStatusReader);

export async function getPremiumStatus(
  { db, getNow }: AccessContext,
  userId: string
): Promise<PremiumStatus> {
  const row = await getStatusReader(db)(userId);

  const now = getNow();
  const grantedUntil =
    row?.grantExpiresAt && new Date(row.grantExpiresAt) > now ? row.grantExpiresAt : null;
  const subscription = row?.subscription;
  if (!subscription) {
    return {
      plan: null,
      state: null,
      expiresAt: null,
      willRenew: false,
      grantedUntil,
      isPremium: grantedUntil !== null,
    };
  }
  const isEntitled = isSubscriptionEntitled(subscription, now);
  return {
    ...subscription,
    // The stored state can trail the clock until the refresh job runs.
    state: isEntitled || subscription.state === 'cancelled' ? subscription.state : 'expired',
    grantedUntil,
    isPremium: isEntitled || grantedUntil !== null,
  };
}

export async function hasPremiumAccess(context: AccessContext, userId: string): Promise<boolean> {
  return (await getPremiumStatus(context, userId)).isPremium;
}

/** Gives premium access until `expiresAt`, or withdraws the grant when it is null. */
export async function grantPremium(
  context: AccessContext,
  userId: string,
  expiresAt: string | null
): Promise<PremiumStatus> {
  const { db } = context;
  await assertUserExists(db, userId);
  if (expiresAt === null) {
    await db.delete(premiumGrants).where(eq(premiumGrants.userId, userId));
  } else {
    await db
      .insert(premiumGrants)
      .values({ userId, expiresAt })
      .onConflictDoUpdate({ target: premiumGrants.userId, set: { expiresAt } });
  }
  return getPremiumStatus(context, userId);
}
