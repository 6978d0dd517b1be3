import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';

const server = useTestServer();

async function createLearner() {
  const user = await server.createUser({
    role: 'rbt_applicant',
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  server.setNow('2027-01-12T18:00:00Z');
  const [card] = (await user.api.get('/flashcards')).data.items;
  const path = `/flashcards/${card.id}/reviews`;
  return {
    api: user.api,
    path,
    sendReview: async (known: boolean, reviewedAt: string, id = randomUUID()) =>
      (await user.api.post(path, { id, known, reviewedAt })).data.state,
  };
}

test('a replayed review is applied once', async () => {
  const { sendReview } = await createLearner();
  const id = randomUUID();
  await sendReview(true, '2027-01-10T00:00:00.000Z', id);
  expect((await sendReview(true, '2027-01-10T00:00:00.000Z', id)).memory.reviewCount).toBe(1);
});

test('an older review from a second device merges behind the newer one', async () => {
  const { sendReview } = await createLearner();
  await sendReview(true, '2027-01-11T00:00:00.000Z');
  expect(await sendReview(false, '2027-01-10T00:00:00.000Z')).toMatchObject({
    known: true,
    memory: { reviewCount: 2 },
  });
});

test('undoing a review restores the state before it', async () => {
  const { api, path, sendReview } = await createLearner();
  const previousState = await sendReview(true, '2027-01-10T00:00:00.000Z');
  const id = randomUUID();
  await sendReview(false, '2027-01-11T00:00:00.000Z', id);
  await api.delete(`${path}/${id}`);
  expect((await api.get('/flashcards/states')).data.items).toEqual([previousState]);
});

test('a review dated in the future takes the server time', async () => {
  const { sendReview } = await createLearner();
  expect((await sendReview(true, '2099-01-01T00:00:00.000Z')).lastSeen).toBe(
    '2027-01-12T18:00:00.000Z'
  );
});

test('a review of an unknown card answers 404', async () => {
  const { api } = await createLearner();
  expect((await api.post(`/flashcards/${randomUUID()}/reviews`, { known: true })).status).toBe(404);
});

test.each([
  { known: false, expectedPaths: ['rbt/flashcards'] },
  { known: true, expectedPaths: [] },
])('a reminder is raised only for a due card (known: $known)', async ({ known, expectedPaths }) => {
  const { api, sendReview } = await createLearner();
  await sendReview(known, '2027-01-12T08:00:00.000Z');
  await server.runJob('raise_card_reminders');
  const { items } = (await api.get('/notifications')).data;
  expect(items.map((item: { path: string }) => item.path)).toEqual(expectedPaths);
});
