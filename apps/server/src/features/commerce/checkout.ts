import { randomUUID } from 'node:crypto';
import { selectLocalized } from '@steadykin/domain';
import {
  calculateTotalMinor,
  formatShippingAddress,
  ORDER_RESERVATION_MINUTES,
  type CartLine,
  type CreateOrderRequest,
  type OrderItem,
} from '@steadykin/domain/commerce';
import { eq } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Caller } from '../../platform/caller';
import type { CardProcessor } from '../../platform/card-processor';
import type { ServerContext } from '../../platform/context';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { acquireLock } from '../../platform/database/locks';
import type { ProductRow } from './catalog';
import { applyPayment, type OrderRow } from './order-lifecycle';
import { lockProducts, reserveStock } from './stock';
import { orders } from './tables';

function createOrderItem(
  line: CartLine,
  product: ProductRow | undefined,
  currency: string,
  language: string
): OrderItem {
  const { productId, qty } = line;
  if (!product?.isPublished) {
    throw new ApiError(409, 'product_unavailable', `Product ${productId} is not on sale`);
  }
  if (product.currency !== currency) {
    throw new ApiError(
      409,
      'mixed_currencies',
      `currency of product ${productId} is ${product.currency}; received ${currency}`
    );
  }
  if (product.priceMinor !== line.priceMinor) {
    throw new ApiError(
      409,
      'price_changed',
      `priceMinor of product ${productId} is ${product.priceMinor}; received ${line.priceMinor}`
    );
  }
  if (product.stock < qty) {
    throw new ApiError(
      409,
      'insufficient_stock',
      `qty of product ${productId} must be at most ${product.stock}; received ${qty}`
    );
  }
  return {
    productId,
    qty,
    priceMinor: product.priceMinor,
    name: selectLocalized(product.name, language),
  };
}

async function insertOrder(
  { config, getNow }: ServerContext,
  transaction: Database,
  user: Caller,
  id: string,
  request: CreateOrderRequest
): Promise<OrderRow> {
  const { shippingAddress, currency } = request;
  const {
    STEADYKIN_SHIPPING_COUNTRIES: countries,
    STEADYKIN_SHIPPING_FEE_MINOR: shippingFeeMinor,
  } = config;
  if (!countries.includes(shippingAddress.country)) {
    throw new ApiError(
      400,
      'country_not_served',
      `country must be one of ${countries.join(', ')}; received ${shippingAddress.country}`
    );
  }
  const productsById = await lockProducts(transaction, request.items);
  const items = request.items.map(line =>
    createOrderItem(line, productsById.get(line.productId), currency, user.language)
  );
  const totalMinor = calculateTotalMinor(items, shippingFeeMinor);
  if (totalMinor !== request.totalMinor) {
    throw new ApiError(
      409,
      'price_changed',
      `totalMinor is ${totalMinor}; received ${request.totalMinor}`
    );
  }

  await reserveStock(transaction, items);
  const now = getNow();
  const rows = await transaction
    .insert(orders)
    .values({
      id,
      userId: user.id,
      items,
      shippingFeeMinor,
      totalMinor,
      currency,
      shippingAddressText: formatShippingAddress(shippingAddress),
      shippingCountry: shippingAddress.country,
      reservedUntil: new Date(now.getTime() + ORDER_RESERVATION_MINUTES * 60_000).toISOString(),
      createdAt: now.toISOString(),
    })
    .returning();
  return getSingleRow(rows);
}

async function chargeOrder(
  context: ServerContext,
  processor: CardProcessor,
  order: OrderRow,
  paymentToken: string
): Promise<OrderRow> {
  const payment = await processor
    .chargeCard({
      orderId: order.id,
      amountMinor: order.totalMinor,
      currency: order.currency,
      paymentToken,
    })
    .catch((error: unknown) => {
      // The card may have been charged, so the order stays pending until reconciliation settles it.
      context.logger.warn({ error, orderId: order.id }, 'charge outcome is unknown');
      return undefined;
    });
  // The checkout screen shows an immediate decline itself.
  return payment ? applyPayment(context, payment, { notifiesDecline: false }) : order;
}

/** Only the request that inserts the order charges the card. A replay returns the stored order. */
export async function placeOrder(
  context: ServerContext,
  user: Caller,
  request: CreateOrderRequest
): Promise<OrderRow> {
  const processor = context.services.cardProcessor;
  if (!processor) throw new ApiError(409, 'ordering_closed', 'This server has no card processor');
  const id = request.id ?? randomUUID();

  const { order, isReplay } = await context.db.transaction(async transaction => {
    // Serializes the requests of a double tap, which have no row to lock yet.
    await acquireLock(transaction, `order:${id}`);
    const [storedOrder] = await transaction.select().from(orders).where(eq(orders.id, id));
    if (storedOrder && storedOrder.userId !== user.id) throw createNotFoundError('Order', id);
    if (storedOrder) return { order: storedOrder, isReplay: true };
    return { order: await insertOrder(context, transaction, user, id, request), isReplay: false };
  });
  return isReplay ? order : chargeOrder(context, processor, order, request.paymentToken);
}
