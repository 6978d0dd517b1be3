import { describe, expect, test, vi } from 'vitest';
import { FakeCardProcessor } from '../../../../../../dev/server/commerce/fake-card-processor';
import { useTestServer } from '../../../../../../test/server/test-server';
import type { Payment } from '../../../platform/card-processor';
import { cancelOrder, shipOrder } from '../order-lifecycle';
import { createOrderRequest, createProduct, getStock, STORE_ENVIRONMENT } from './fixtures';

const processor = new FakeCardProcessor();
const server = useTestServer({
  environment: STORE_ENVIRONMENT,
  services: { cardProcessor: processor },
});

/** Orders the last unit of a new product. */
async function placeOrder(paymentToken = 'tok_never_confirms') {
  const product = await createProduct(server.db, { stock: 1 });
  const { api } = await server.createUser();
  const orderId: string = (
    await api.post('/orders', createOrderRequest([product], { paymentToken }))
  ).data.id;
  return {
    api,
    product,
    orderId,
    getOrder: async () => (await api.get(`/orders/${orderId}`)).data,
    getStock: () => getStock(server.db, product.id),
    confirmPayment: (change?: Partial<Payment>) =>
      processor.sendWebhook(server.url, processor.settlePayment(orderId, change)),
    async isRefunded() {
      await server.runQueuedJobs('refund_order');
      return processor.refundedPaymentIds.has((await processor.findPayment(orderId))!.id);
    },
  };
}

async function expireReservations(): Promise<void> {
  server.setNow(new Date(Date.now() + 31 * 60_000));
  await server.runJob('reconcile_pending_orders');
}

describe('a pending order', () => {
  test('holds its stock until the processor confirms', async () => {
    const order = await placeOrder();
    await server.runJob('reconcile_pending_orders');
    expect([(await order.getOrder()).state, await order.getStock()]).toEqual(['pending', 0]);
  });

  test('is paid and notified once when the confirmation comes twice', async () => {
    const order = await placeOrder();
    await Promise.all([order.confirmPayment(), order.confirmPayment()]);
    expect((await order.getOrder()).state).toBe('paid');
    expect((await order.api.get('/notifications')).data.items).toMatchObject([{ kind: 'order' }]);
  });

  test('ignores an unsigned confirmation', async () => {
    const order = await placeOrder();
    await server.anonymousApi.post('/payments/webhook', {
      ...(await processor.findPayment(order.orderId)),
      status: 'succeeded',
    });
    expect((await order.getOrder()).state).toBe('pending');
  });

  test('is paid by reconciliation after a charge that timed out', async () => {
    const order = await placeOrder('tok_times_out');
    expect((await order.getOrder()).state).toBe('pending');
    await server.runJob('reconcile_pending_orders');
    expect((await order.getOrder()).state).toBe('paid');
  });

  test('expires and releases its stock', async () => {
    const order = await placeOrder();
    await expireReservations();
    expect(await order.getOrder()).toMatchObject({ state: 'failed', closeReason: 'expired' });
    expect(await order.getStock()).toBe(1);
  });

  test('is refunded when the confirmed amount differs', async () => {
    const order = await placeOrder();
    await order.confirmPayment({ amountMinor: 1 });
    expect([
      (await order.getOrder()).state,
      await order.isRefunded(),
      await order.getStock(),
    ]).toEqual(['cancelled', true, 1]);
  });

  test('cannot ship', async () => {
    const { orderId } = await placeOrder();
    await expect(shipOrder(server.context, orderId)).rejects.toMatchObject({
      code: 'order_not_shippable',
    });
  });
});

describe('a late payment', () => {
  test('pays an expired order whose stock remains', async () => {
    const order = await placeOrder();
    await expireReservations();
    await order.confirmPayment();
    expect([(await order.getOrder()).state, await order.getStock()]).toEqual(['paid', 0]);
  });

  test('is refunded when the stock is gone', async () => {
    const order = await placeOrder();
    await expireReservations();
    await (await server.createUser()).api.post('/orders', createOrderRequest([order.product]));
    await order.confirmPayment();
    expect(await order.isRefunded()).toBe(true);
    expect(await order.getOrder()).toMatchObject({
      state: 'cancelled',
      closeReason: 'out_of_stock',
      paymentState: 'refunded',
    });
    expect(await order.getStock()).toBe(0);
  });

  test('is refunded after the buyer cancelled', async () => {
    const order = await placeOrder();
    await order.api.post(`/orders/${order.orderId}/cancel`);
    await order.confirmPayment();
    expect([await order.isRefunded(), await order.getStock()]).toEqual([true, 1]);
  });

  test('is found by reconciliation when its webhook is lost', async () => {
    const order = await placeOrder();
    await expireReservations();
    processor.settlePayment(order.orderId);
    await server.runJob('reconcile_closed_orders');
    expect((await order.getOrder()).state).toBe('paid');
  });
});

describe('a paid order', () => {
  test('is refunded and restocked once when cancelled twice', async () => {
    const order = await placeOrder('tok_succeeds');
    await Promise.all([
      cancelOrder(server.context, order.orderId),
      cancelOrder(server.context, order.orderId),
    ]);
    expect([await order.isRefunded(), await order.getStock()]).toEqual([true, 1]);
  });

  test('stays cancelled when its confirmation is repeated', async () => {
    const order = await placeOrder('tok_succeeds');
    await cancelOrder(server.context, order.orderId);
    await order.confirmPayment();
    expect((await order.getOrder()).state).toBe('cancelled');
  });

  test('is not marked refunded while the processor refuses the refund', async () => {
    const { orderId, getOrder } = await placeOrder('tok_succeeds');
    await cancelOrder(server.context, orderId);
    vi.spyOn(processor, 'refundPayment').mockRejectedValueOnce(new Error('unavailable'));
    await expect(server.runJob('refund_order', { orderId })).rejects.toThrow('unavailable');
    expect((await getOrder()).paymentState).toBe('refund_pending');
  });

  test('ignores a decline that arrives out of order', async () => {
    const order = await placeOrder('tok_succeeds');
    await order.confirmPayment({ status: 'declined' });
    expect((await order.getOrder()).state).toBe('paid');
  });

  test('cannot be cancelled once shipped', async () => {
    const { api, orderId } = await placeOrder('tok_succeeds');
    await shipOrder(server.context, orderId, 'TRACK1');
    expect((await api.post(`/orders/${orderId}/cancel`)).data.error.code).toBe(
      'order_not_cancellable'
    );
  });
});
