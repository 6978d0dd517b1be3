import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from '@steadykin/domain';
import {
  cartCatalogSchema,
  cartQuerySchema,
  createOrderRequestSchema,
  orderSchema,
  productQuerySchema,
  productSchema,
  productSummarySchema,
  storeSettingsSchema,
} from '@steadykin/domain/commerce';
import { eq } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createProductLister, findProducts, getStoreSettings } from './catalog';
import { placeOrder } from './checkout';
import { getOwnOrder, listOrders } from './order-history';
import { applyPayment, cancelOrder } from './order-lifecycle';
import { orders } from './tables';

async function receiveWebhook(
  context: ServerContext,
  body: string,
  headers: Headers
): Promise<void> {
  const payment = await context.services.cardProcessor?.verifyWebhook({ body, headers });
  if (!payment)
    throw new ApiError(400, 'invalid_request', 'The card processor did not sign this request');
  // A payment that is not for one of our orders is acknowledged, so that the processor stops retrying.
  if (!idSchema.safeParse(payment.orderId).success) return;
  if ((await context.db.$count(orders, eq(orders.id, payment.orderId))) > 0)
    await applyPayment(context, payment);
}

export function createCommerceRoutes(context: ServerContext): Route[] {
  const { db } = context;
  const listProducts = createProductLister(context);
  return [
    defineRoute({
      method: 'get',
      path: '/store',
      summary: 'Get the shipping settings and whether ordering is open',
      access: 'member',
      response: storeSettingsSchema,
      handle: async () => getStoreSettings(context),
    }),
    defineRoute({
      method: 'get',
      path: '/products',
      summary: 'List products, newest first',
      access: 'member',
      query: productQuerySchema,
      response: createPageSchema(productSummarySchema),
      handle: ({ user, query }) => listProducts(query, user.language),
    }),
    defineRoute({
      method: 'get',
      path: '/products/{id}',
      summary: 'Get a product',
      access: 'member',
      params: idParamsSchema,
      response: productSchema,
      async handle({ user, params }) {
        const [product] = await findProducts(context, [params.id], user.language);
        if (!product) throw createNotFoundError('Product', params.id);
        return product;
      },
    }),
    defineRoute({
      method: 'get',
      path: '/cart',
      summary: "Get the current prices and stock of a cart's products",
      access: 'member',
      query: cartQuerySchema,
      response: cartCatalogSchema,
      handle: async ({ user, query }) => ({
        ...getStoreSettings(context),
        products: await findProducts(context, query.productIds, user.language),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/orders',
      summary: 'Reserve stock and charge the card; a declined card yields a failed order',
      access: 'member',
      body: createOrderRequestSchema,
      response: orderSchema,
      status: 201,
      // Also limits the testing of stolen cards.
      rateLimit: { name: 'orders', maxCount: 20, windowSec: 3600 },
      handle: ({ user, body }) => placeOrder(context, user, body),
    }),
    defineRoute({
      method: 'get',
      path: '/orders',
      summary: 'List orders, newest first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(orderSchema),
      handle: ({ user, query }) => listOrders(db, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/orders/{id}',
      summary: 'Get an order',
      access: 'member',
      params: idParamsSchema,
      response: orderSchema,
      handle: ({ user, params }) => getOwnOrder(db, user.id, params.id),
    }),
    defineRoute({
      method: 'post',
      path: '/orders/{id}/cancel',
      summary: 'Cancel an order that has not shipped, and refund it',
      access: 'member',
      params: idParamsSchema,
      response: orderSchema,
      async handle({ user, params }) {
        const order = await getOwnOrder(db, user.id, params.id);
        return cancelOrder(context, order.id, 'customer_request');
      },
    }),
    defineRoute({
      method: 'post',
      path: '/payments/webhook',
      summary: "Receive the card processor's signed payment event",
      access: 'public',
      handle: async ({ http }) =>
        receiveWebhook(context, await http.req.text(), http.req.raw.headers),
    }),
  ];
}
