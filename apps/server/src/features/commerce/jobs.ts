import { idSchema } from '@steadykin/domain';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { defineJob, type Job } from '../../platform/jobs';
import { applyPayment, expireOrder, markOrderRefunded, REFUND_ORDER_JOB } from './order-lifecycle';
import { orders } from './tables';

const LATE_PAYMENT_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

/** Asks the processor directly, in case its webhook was lost. */
async function pollPayment(context: ServerContext, orderId: string): Promise<void> {
  const payment = await context.services.cardProcessor
    ?.findPayment(orderId)
    .catch((error: unknown) => {
      context.logger.warn({ error, orderId }, 'payment lookup failed');
      return undefined;
    });
  if (payment) await applyPayment(context, payment);
}

async function reconcilePendingOrders(context: ServerContext): Promise<void> {
  const pendingOrders = await context.db
    .select({ id: orders.id, reservedUntil: orders.reservedUntil })
    .from(orders)
    .where(eq(orders.state, 'pending'));
  for (const { id, reservedUntil } of pendingOrders) {
    await pollPayment(context, id);
    if (new Date(reservedUntil) <= context.getNow()) await expireOrder(context, id);
  }
}

async function reconcileClosedOrders(context: ServerContext): Promise<void> {
  const windowStart = new Date(context.getNow().getTime() - LATE_PAYMENT_WINDOW_MS).toISOString();
  const closedOrders = await context.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        inArray(orders.state, ['failed', 'cancelled']),
        eq(orders.paymentState, 'unconfirmed'),
        gt(orders.createdAt, windowStart)
      )
    );
  for (const { id } of closedOrders) await pollPayment(context, id);
}

/** Throws while the processor refuses, so that the queue retries with backoff. */
async function refundOrder(context: ServerContext, orderId: string): Promise<void> {
  const [order] = await context.db.select().from(orders).where(eq(orders.id, orderId));
  if (order?.paymentState !== 'refund_pending' || !order.paymentId) return;
  if (!context.services.cardProcessor)
    throw new Error(`Order ${orderId} needs a refund, and no card processor is injected`);
  await context.services.cardProcessor.refundPayment(order.paymentId);
  await markOrderRefunded(context, orderId);
}

export function createCommerceJobs(context: ServerContext): Job[] {
  return [
    {
      name: 'reconcile_pending_orders',
      schedule: '* * * * *',
      run: () => reconcilePendingOrders(context),
    },
    {
      name: 'reconcile_closed_orders',
      schedule: '41 * * * *',
      run: () => reconcileClosedOrders(context),
    },
    defineJob({
      name: REFUND_ORDER_JOB,
      payload: z.object({ orderId: idSchema }),
      run: ({ orderId }) => refundOrder(context, orderId),
    }),
  ];
}
