import { isOrderCancellable, type CloseReason } from '@steadykin/domain/commerce';
import { and, eq, notInArray } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Payment } from '../../platform/card-processor';
import type { ServerContext } from '../../platform/context';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { enqueueJob } from '../../platform/jobs';
import { createMessageFormatter } from '../../platform/messages';
import { raiseNotification } from '../notifications/raise-notification';
import messages from './messages.json';
import { releaseStock, reserveStockIfAvailable } from './stock';
import { orders } from './tables';

export const REFUND_ORDER_JOB = 'refund_order';

export type OrderRow = typeof orders.$inferSelect;
type OrderChange = Partial<
  Pick<OrderRow, 'state' | 'paymentState' | 'paymentId' | 'closeReason' | 'trackingNumber'>
>;
type OrderEvent = 'paid' | 'shipped' | 'cancelled' | 'failed' | 'refunded';

const formatMessage = createMessageFormatter(messages);

/** Runs `changeOrder` in a transaction that holds the order's row lock. */
function transactOnOrder(
  { db }: ServerContext,
  orderId: string,
  changeOrder: (transaction: Database, order: OrderRow) => Promise<OrderRow>
): Promise<OrderRow> {
  return db.transaction(async transaction => {
    const [order] = await transaction
      .select()
      .from(orders)
      .where(eq(orders.id, orderId))
      .for('update');
    if (!order) throw createNotFoundError('Order', orderId);
    return changeOrder(transaction, order);
  });
}

function isStockReserved(order: OrderRow): boolean {
  return order.state === 'pending' || order.state === 'paid';
}

/** Stores the change with its consequences: the refund job, address erasure and the notification. */
async function updateOrder(
  context: ServerContext,
  transaction: Database,
  order: OrderRow,
  change: OrderChange,
  event?: OrderEvent
): Promise<OrderRow> {
  const { id, userId, orderNumber } = order;
  const isAddressNeeded = userId !== null || (change.state ?? order.state) === 'paid';
  const rows = await transaction
    .update(orders)
    .set(isAddressNeeded ? change : { ...change, shippingAddressText: null, trackingNumber: null })
    .where(eq(orders.id, id))
    .returning();
  if (change.paymentState === 'refund_pending')
    await enqueueJob(transaction, REFUND_ORDER_JOB, { orderId: id });
  if (event && userId) {
    await raiseNotification(context, transaction, {
      userId,
      kind: 'order',
      dedupeKey: `${id}:${event}`,
      path: `orders/${id}`,
      getText: language => ({
        title: formatMessage(`${event}Title`, language, { orderNumber }),
        body: formatMessage(`${event}Body`, language),
      }),
    });
  }
  return getSingleRow(rows);
}

async function applySuccessfulPayment(
  context: ServerContext,
  transaction: Database,
  order: OrderRow,
  payment: Payment
): Promise<OrderRow> {
  const paymentId = payment.id;
  const refundOrder = async (closeReason: CloseReason | null): Promise<OrderRow> => {
    if (isStockReserved(order)) await releaseStock(transaction, order.items);
    return updateOrder(
      context,
      transaction,
      order,
      { state: 'cancelled', paymentState: 'refund_pending', paymentId, closeReason },
      'cancelled'
    );
  };

  if (payment.amountMinor !== order.totalMinor || payment.currency !== order.currency) {
    context.logger.error({ orderId: order.id }, 'payment amount differs from the order total');
    return refundOrder('amount_mismatch');
  }
  if (order.userId === null) return refundOrder('customer_request');
  if (order.state !== 'pending') {
    if (order.closeReason !== 'expired') return refundOrder(order.closeReason);
    if (!(await reserveStockIfAvailable(transaction, order.items)))
      return refundOrder('out_of_stock');
  }
  return updateOrder(
    context,
    transaction,
    order,
    { state: 'paid', paymentState: 'captured', paymentId, closeReason: null },
    'paid'
  );
}

/** The only way that an order becomes paid. Safe for a payment reported late, twice or out of order. */
export function applyPayment(
  context: ServerContext,
  payment: Payment,
  { notifiesDecline = true } = {}
): Promise<OrderRow> {
  return transactOnOrder(context, payment.orderId, async (transaction, order) => {
    const isSettled = order.paymentState !== 'unconfirmed' && order.paymentState !== 'declined';
    if (isSettled || payment.status === 'pending') return order;
    if (payment.status === 'succeeded')
      return applySuccessfulPayment(context, transaction, order, payment);
    if (order.state !== 'pending')
      return updateOrder(context, transaction, order, { paymentState: 'declined' });
    await releaseStock(transaction, order.items);
    return updateOrder(
      context,
      transaction,
      order,
      { state: 'failed', paymentState: 'declined', closeReason: 'card_declined' },
      notifiesDecline ? 'failed' : undefined
    );
  });
}

export function expireOrder(context: ServerContext, orderId: string): Promise<OrderRow> {
  return transactOnOrder(context, orderId, async (transaction, order) => {
    if (order.state !== 'pending') return order;
    await releaseStock(transaction, order.items);
    return updateOrder(
      context,
      transaction,
      order,
      { state: 'failed', closeReason: 'expired' },
      'failed'
    );
  });
}

/** Releases the stock and refunds any payment. The caller checks who may cancel. */
export function cancelOrder(
  context: ServerContext,
  orderId: string,
  closeReason: 'staff_request' | 'customer_request' = 'staff_request'
): Promise<OrderRow> {
  return transactOnOrder(context, orderId, async (transaction, order) => {
    if (order.state === 'cancelled') return order;
    if (!isOrderCancellable(order.state)) {
      throw new ApiError(
        409,
        'order_not_cancellable',
        `state must be pending or paid; received ${order.state}`
      );
    }
    await releaseStock(transaction, order.items);
    const paymentState = order.state === 'paid' ? 'refund_pending' : order.paymentState;
    return updateOrder(
      context,
      transaction,
      order,
      { state: 'cancelled', paymentState, closeReason },
      'cancelled'
    );
  });
}

export function shipOrder(
  context: ServerContext,
  orderId: string,
  trackingNumber?: string | null
): Promise<OrderRow> {
  return transactOnOrder(context, orderId, async (transaction, order) => {
    if (order.state !== 'paid' && order.state !== 'shipped') {
      throw new ApiError(409, 'order_not_shippable', `state must be paid; received ${order.state}`);
    }
    return updateOrder(
      context,
      transaction,
      order,
      { state: 'shipped', trackingNumber: trackingNumber || order.trackingNumber },
      'shipped'
    );
  });
}

export function markOrderRefunded(context: ServerContext, orderId: string): Promise<OrderRow> {
  return transactOnOrder(context, orderId, (transaction, order) =>
    updateOrder(context, transaction, order, { paymentState: 'refunded' }, 'refunded')
  );
}

/**
 * Prepares a user's orders for the deletion of the account. A pending order is cancelled, and only
 * a paid order keeps its address, until it ships.
 */
export async function anonymizeOrders(transaction: Database, userId: string): Promise<void> {
  const isOwned = eq(orders.userId, userId);
  const ownedOrders = await transaction.select().from(orders).where(isOwned).for('update');
  await releaseStock(
    transaction,
    ownedOrders.flatMap(order => (order.state === 'pending' ? order.items : []))
  );
  await transaction
    .update(orders)
    .set({ state: 'cancelled', closeReason: 'customer_request' })
    .where(and(isOwned, eq(orders.state, 'pending')));
  await transaction
    .update(orders)
    .set({ shippingAddressText: null, trackingNumber: null })
    .where(and(isOwned, notInArray(orders.state, ['paid'])));
}
