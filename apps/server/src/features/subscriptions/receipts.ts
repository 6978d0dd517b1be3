import { isSubscriptionEntitled } from '@steadykin/domain/subscriptions';
import { and, eq, gt, isNotNull, lt, or } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getSingleRow } from '../../platform/database/connection';
import { enqueueJob } from '../../platform/jobs';
import type { VerifiedPurchase } from '../../platform/receipt-verifier';
import { purchaseClaims, subscriptions } from './tables';

export const REFRESH_SUBSCRIPTION_JOB = 'refresh_subscription';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
// Both app stores retry a failed renewal for up to 60 days.
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;

async function verifyReceipt(
  { services, logger }: ServerContext,
  receipt: string
): Promise<VerifiedPurchase> {
  if (!services.receiptVerifier) {
    throw new ApiError(409, 'plans_unavailable', 'This server has no receipt verifier');
  }
  const purchase = await services.receiptVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.error({ error }, 'receipt verification failed');
    throw new ApiError(503, 'receipt_check_failed', 'The app store did not answer');
  });
  if (!purchase) throw new ApiError(400, 'receipt_invalid', 'The app store rejected receipt');
  return purchase;
}

/** Stores what the app store reports for the receipt. The plan that the client names is not trusted. */
export async function redeemReceipt(
  context: ServerContext,
  userId: string,
  receipt: string
): Promise<void> {
  const { purchaseId, plan, state, expiresAt, willRenew } = await verifyReceipt(context, receipt);
  const now = context.getNow();
  const values = { plan, state, expiresAt, willRenew, receipt, verifiedAt: now.toISOString() };

  await context.db.transaction(async transaction => {
    // The no-op update makes `returning` yield an existing claim.
    const claims = await transaction
      .insert(purchaseClaims)
      .values({ purchaseId, userId })
      .onConflictDoUpdate({ target: purchaseClaims.purchaseId, set: { purchaseId } })
      .returning();
    if (getSingleRow(claims).userId !== userId) {
      throw new ApiError(409, 'receipt_in_use', 'receipt belongs to another account');
    }
    const isAccount = eq(subscriptions.userId, userId);
    const [current] = await transaction.select().from(subscriptions).where(isAccount).for('update');
    if (current && isSubscriptionEntitled(current, now) && !isSubscriptionEntitled(values, now)) {
      // The receipt may be of an older purchase, so only the stored receipt can end access.
      if (current.receipt !== receipt) return enqueueRefresh(transaction, userId);
    }
    await transaction
      .insert(subscriptions)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: subscriptions.userId, set: values });
  });
}

function enqueueRefresh(db: ServerContext['db'], userId: string): Promise<void> {
  return enqueueJob(
    db,
    REFRESH_SUBSCRIPTION_JOB,
    { userId },
    { jobKey: `${REFRESH_SUBSCRIPTION_JOB}:${userId}` }
  );
}

export async function refreshSubscription(
  { db, services, getNow }: ServerContext,
  userId: string
): Promise<void> {
  const isAccount = eq(subscriptions.userId, userId);
  const [current] = await db.select().from(subscriptions).where(isAccount);
  if (!current?.receipt || !services.receiptVerifier) return;
  const purchase = await services.receiptVerifier.verifyReceipt(current.receipt);
  const { plan, state, expiresAt, willRenew } = purchase ?? {
    ...current,
    state: 'cancelled' as const,
    willRenew: false,
  };
  await db
    .update(subscriptions)
    .set({ plan, state, expiresAt, willRenew, verifiedAt: getNow().toISOString() })
    // A receipt redeemed during the verification is newer than this result.
    .where(and(isAccount, eq(subscriptions.receipt, current.receipt)));
}

/** A subscription is verified on every run within a day of its expiry, and daily otherwise. */
export async function enqueueDueRefreshes({ db, getNow }: ServerContext): Promise<void> {
  const getInstant = (offsetMs: number): string =>
    new Date(getNow().getTime() + offsetMs).toISOString();
  const { expiresAt, verifiedAt } = subscriptions;
  const dueRows = await db
    .select({ userId: subscriptions.userId })
    .from(subscriptions)
    .where(
      and(
        isNotNull(subscriptions.receipt),
        gt(expiresAt, getInstant(-BILLING_RETRY_PERIOD_MS)),
        or(
          lt(verifiedAt, getInstant(-DAY_MS)),
          and(gt(expiresAt, getInstant(-DAY_MS)), lt(expiresAt, getInstant(HOUR_MS)))
        )
      )
    );
  for (const { userId } of dueRows) await enqueueRefresh(db, userId);
}
