import { describe, expect, test } from 'vitest';
import { FakeCardProcessor } from '../../../../../../dev/server/commerce/fake-card-processor';
import { useTestServer } from '../../../../../../test/server/test-server';
import type { ProductRow } from '../catalog';
import { orders } from '../tables';
import {
  ADDRESS,
  createOrderRequest,
  createProduct,
  getStock,
  STORE_ENVIRONMENT,
} from './fixtures';

describe('with a card processor', () => {
  const processor = new FakeCardProcessor();
  const server = useTestServer({
    environment: STORE_ENVIRONMENT,
    services: { cardProcessor: processor },
  });
  const listCharges = (orderId: string | undefined) =>
    processor.payments.filter(payment => payment.orderId === orderId);

  test('the card is charged the items plus shipping', async () => {
    const { api } = await server.createUser();
    const { data: order } = await api.post(
      '/orders',
      createOrderRequest([await createProduct(server.db)], { qty: 2 })
    );
    expect(order.state).toBe('paid');
    expect(listCharges(order.id)).toMatchObject([{ amountMinor: 2495, currency: 'USD' }]);
  });

  test('50 buyers racing for 5 items make exactly 5 paid orders', async () => {
    const product = await createProduct(server.db, { stock: 5 });
    const buyers = await Promise.all(Array.from({ length: 50 }, () => server.createUser()));
    const chargeCountBefore = processor.payments.length;
    const responses = await Promise.all(
      buyers.map(({ api }) => api.post('/orders', createOrderRequest([product])))
    );
    expect(responses.filter(({ data }) => data.state === 'paid')).toHaveLength(5);
    expect(responses.filter(({ data }) => data.error?.code === 'insufficient_stock')).toHaveLength(
      45
    );
    expect(processor.payments.length - chargeCountBefore).toBe(5);
    expect(await getStock(server.db, product.id)).toBe(0);
  });

  test('orders that list the same products in opposite order do not deadlock', async () => {
    const [first, second] = [
      await createProduct(server.db, { stock: 20 }),
      await createProduct(server.db, { stock: 20 }),
    ];
    const { api } = await server.createUser();
    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        api.post('/orders', createOrderRequest(index % 2 ? [first, second] : [second, first]))
      )
    );
    expect(responses.map(({ data }) => data.state)).toEqual(Array(12).fill('paid'));
  });

  test('concurrent requests with one id charge and reserve once', async () => {
    const product = await createProduct(server.db, { stock: 1 });
    const { api } = await server.createUser();
    const request = createOrderRequest([product]);
    const responses = await Promise.all([1, 2, 3, 4].map(() => api.post('/orders', request)));
    expect(responses.map(({ data }) => data.id)).toEqual(Array(4).fill(request.id));
    expect(listCharges(request.id)).toHaveLength(1);
  });

  test('a declined card fails the order and releases the stock', async () => {
    const product = await createProduct(server.db);
    const { api } = await server.createUser();
    const { data: order } = await api.post(
      '/orders',
      createOrderRequest([product], { paymentToken: 'tok_declines' })
    );
    expect(order).toMatchObject({ state: 'failed', closeReason: 'card_declined' });
    expect(await getStock(server.db, product.id)).toBe(5);
  });

  test('a US address without a state is refused at that field', async () => {
    const { api } = await server.createUser();
    const request = createOrderRequest([await createProduct(server.db)], {
      shippingAddress: { ...ADDRESS, region: '' },
    });
    expect(Object.keys((await api.post('/orders', request)).data.error.fields)).toEqual([
      'shippingAddress.region',
    ]);
  });

  test.each<[string, string, Partial<ProductRow>, (product: ProductRow) => object]>([
    [
      'a quantity of 0',
      'invalid_request',
      {},
      product => createOrderRequest([product], { qty: 0 }),
    ],
    [
      'a quantity of 11',
      'invalid_request',
      { stock: 50 },
      product => createOrderRequest([product], { qty: 11 }),
    ],
    [
      'a quantity over stock',
      'insufficient_stock',
      {},
      product => createOrderRequest([product], { qty: 6 }),
    ],
    [
      'a repeated product',
      'invalid_request',
      {},
      product => createOrderRequest([product, product], { qty: 3 }),
    ],
    [
      'a withdrawn product',
      'product_unavailable',
      { isPublished: false },
      product => createOrderRequest([product]),
    ],
    [
      'a forged price',
      'price_changed',
      {},
      product => createOrderRequest([{ ...product, priceMinor: 1 }]),
    ],
    [
      'a forged total',
      'price_changed',
      {},
      product => createOrderRequest([product], { totalMinor: 1 }),
    ],
    [
      'another currency',
      'mixed_currencies',
      { currency: 'EUR' },
      product => createOrderRequest([product]),
    ],
    [
      'an unserved country',
      'country_not_served',
      {},
      product => createOrderRequest([product], { shippingAddress: { ...ADDRESS, country: 'FR' } }),
    ],
    [
      'a card number as the token',
      'invalid_request',
      {},
      product => createOrderRequest([product], { paymentToken: '4242 4242 4242 4242' }),
    ],
  ])(
    '%s is refused with %s, and nothing is charged or reserved',
    async (_name, code, fields, createRequest) => {
      const product = await createProduct(server.db, fields);
      const { api } = await server.createUser();
      const chargeCountBefore = processor.payments.length;
      expect((await api.post('/orders', createRequest(product))).data.error.code).toBe(code);
      expect(processor.payments).toHaveLength(chargeCountBefore);
      expect(await getStock(server.db, product.id)).toBe(product.stock);
    }
  );

  test("another user's order answers 404 to a read, a cancellation and a replay", async () => {
    const [owner, other] = [await server.createUser(), await server.createUser()];
    const request = createOrderRequest([await createProduct(server.db)]);
    await owner.api.post('/orders', request);
    const responses = [
      await other.api.get(`/orders/${request.id}`),
      await other.api.post(`/orders/${request.id}/cancel`),
      await other.api.post('/orders', request),
    ];
    expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
  });

  test("a product is in the user's language, or in English where that is missing", async () => {
    const { id } = await createProduct(server.db, { name: { en: 'Timer', es: 'Reloj' } });
    const { api } = await server.createUser({ language: 'es-MX' });
    expect((await api.get(`/products/${id}`)).data).toMatchObject({
      name: 'Reloj',
      description: 'Silent',
    });
  });

  test('the product list pages through the published products of a category', async () => {
    const createToy = (day: number, isPublished = true) =>
      createProduct(server.db, {
        category: 'toys',
        isPublished,
        createdAt: `2027-01-0${day}T00:00:00.000Z`,
      });
    const [oldest, , middle, newest] = [
      await createToy(1),
      await createToy(2, false),
      await createToy(3),
      await createToy(4),
    ];
    const { api } = await server.createUser();
    const { data: first } = await api.get('/products', { params: { category: 'toys', limit: 2 } });
    const { data: second } = await api.get('/products', {
      params: { category: 'toys', limit: 2, cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(product => product.id)).toEqual([
      newest.id,
      middle.id,
      oldest.id,
    ]);
  });
});

describe('a release server with no processor or receipt verifier', () => {
  const server = useTestServer({ environment: STORE_ENVIRONMENT });

  test('creates no order', async () => {
    const { api } = await server.createUser();
    const response = await api.post(
      '/orders',
      createOrderRequest([await createProduct(server.db)])
    );
    expect(response.data.error.code).toBe('ordering_closed');
    expect(await server.db.$count(orders)).toBe(0);
  });

  test('accepts no payment webhook', async () => {
    expect(
      (await server.anonymousApi.post('/payments/webhook', { status: 'succeeded' })).status
    ).toBe(400);
  });

  test('grants no premium', async () => {
    const { api } = await server.createUser();
    expect(
      (await api.post('/subscription', { plan: 'yearly', receipt: 'receipt' })).data.error.code
    ).toBe('plans_unavailable');
    expect((await api.get('/me')).data.isPremium).toBe(false);
  });
});
