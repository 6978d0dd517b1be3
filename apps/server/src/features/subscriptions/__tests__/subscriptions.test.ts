import { describe, expect, test, vi } from 'vitest';
import {
  FakeAppStore,
  type StoreEvent,
} from '../../../../../../dev/server/commerce/fake-app-store';
import { useTestServer } from '../../../../../../test/server/test-server';
import { grantPremium } from '../premium-access';

const DAY_MS = 86_400_000;
const appStore = new FakeAppStore();
const server = useTestServer({ services: { receiptVerifier: appStore } });

async function createSubscriber() {
  const user = await server.createUser();
  const purchase = appStore.createPurchase('monthly');
  await user.api.post('/subscription', purchase);
  return { ...user, purchase };
}

async function getStatusAfterRefresh(event: StoreEvent, elapsedDayCount: number) {
  const { api, purchase } = await createSubscriber();
  appStore.applyEvent(purchase.receipt, event);
  server.setNow(new Date(Date.now() + elapsedDayCount * DAY_MS));
  await server.runJob('enqueue_subscription_refreshes');
  await server.runQueuedJobs('refresh_subscription');
  return (await api.get('/subscription')).data;
}

describe('redeeming a receipt', () => {
  test('grants premium', async () => {
    const { api } = await createSubscriber();
    expect((await api.get('/me')).data.isPremium).toBe(true);
  });

  test('refuses a forged receipt', async () => {
    const { api } = await server.createUser();
    const response = await api.post('/subscription', { plan: 'yearly', receipt: 'forged' });
    expect(response.data.error.code).toBe('receipt_invalid');
    expect((await api.get('/me')).data.isPremium).toBe(false);
  });

  test('takes the plan from the store and not from the request', async () => {
    const { api } = await server.createUser();
    const response = await api.post('/subscription', {
      ...appStore.createPurchase('monthly'),
      plan: 'yearly',
    });
    expect(response.data.plan).toBe('monthly');
  });

  test('succeeds for exactly one of several accounts that race with it', async () => {
    const purchase = appStore.createPurchase('yearly');
    const users = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
    const responses = await Promise.all(
      users.map(({ api }) => api.post('/subscription', purchase))
    );
    expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('keeps a receipt bound after its account buys another plan', async () => {
    const { api, purchase } = await createSubscriber();
    await api.post('/subscription', appStore.createPurchase('yearly'));
    const other = await server.createUser();
    expect((await other.api.post('/subscription', purchase)).data.error.code).toBe(
      'receipt_in_use'
    );
  });

  test('keeps a current subscription when an old device sends a lapsed receipt', async () => {
    const { api, purchase } = await createSubscriber();
    appStore.applyEvent(purchase.receipt, 'lapse');
    await api.post('/subscription', appStore.createPurchase('yearly'));
    expect((await api.post('/subscription', purchase)).data).toMatchObject({
      plan: 'yearly',
      isPremium: true,
    });
  });

  test('answers a retryable error while the store is unreachable', async () => {
    const { api } = await server.createUser();
    vi.spyOn(appStore, 'verifyReceipt').mockRejectedValueOnce(new Error('timeout'));
    expect((await api.post('/subscription', appStore.createPurchase('yearly'))).status).toBe(503);
  });
});

describe('the refresh job', () => {
  test('extends a renewed subscription', async () => {
    expect(await getStatusAfterRefresh('renew', 31)).toMatchObject({
      state: 'active',
      isPremium: true,
    });
  });

  test('keeps access during grace', async () => {
    expect(await getStatusAfterRefresh('grace', 2)).toMatchObject({
      state: 'grace',
      isPremium: true,
    });
  });

  test('keeps access for the paid period after renewal is turned off', async () => {
    expect(await getStatusAfterRefresh('stop_renewal', 2)).toMatchObject({
      willRenew: false,
      isPremium: true,
    });
  });

  test('ends access after a revocation', async () => {
    expect(await getStatusAfterRefresh('revoke', 2)).toMatchObject({
      state: 'cancelled',
      isPremium: false,
    });
  });

  test('ends access after a lapse', async () => {
    expect(await getStatusAfterRefresh('lapse', 2)).toMatchObject({
      state: 'expired',
      isPremium: false,
    });
  });
});

test('access ends at the expiry even if no job has run', async () => {
  const { api } = await createSubscriber();
  server.setNow(new Date(Date.now() + 31 * DAY_MS));
  expect((await api.get('/subscription')).data).toMatchObject({
    state: 'expired',
    isPremium: false,
  });
});

test('a staff grant gives access until its date', async () => {
  const { id, api } = await server.createUser();
  await grantPremium(server.context, id, new Date(Date.now() + DAY_MS).toISOString());
  expect((await api.get('/me')).data.isPremium).toBe(true);
  server.setNow(new Date(Date.now() + 2 * DAY_MS));
  expect((await api.get('/me')).data.isPremium).toBe(false);
});

test.each(['isPremium', 'isStaff'])('%s cannot be set through the profile', async field => {
  const { api } = await server.createUser();
  expect((await api.patch('/me', { [field]: true })).status).toBe(400);
  expect((await api.get('/me')).data[field]).toBe(false);
});
