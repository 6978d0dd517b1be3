import { randomUUID } from 'node:crypto';
import type { PathStep } from '@steadykin/domain/rbt-path';
import { expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { findNextPathStep } from '../next-step';

const server = useTestServer();

async function markSteps(user: TestUser, count: number, isDone = true): Promise<void> {
  const steps: PathStep[] = (await user.api.get('/path-steps')).data.items;
  for (const { id } of steps.slice(0, count))
    await user.api.put(`/path-steps/${id}/progress`, { isDone });
}

test('the next step is the first one not done', async () => {
  const user = await server.createUser();
  await markSteps(user, 2);
  expect(await findNextPathStep(server.context, user)).toMatchObject({
    step: { order: 3 },
    doneCount: 2,
    totalCount: 12,
  });
});

test('a step can be marked not done again', async () => {
  const user = await server.createUser();
  await markSteps(user, 2);
  await markSteps(user, 1, false);
  expect(await findNextPathStep(server.context, user)).toMatchObject({
    step: { order: 1 },
    doneCount: 1,
  });
});

test("one user's progress is not another's", async () => {
  await markSteps(await server.createUser(), 1);
  expect(await findNextPathStep(server.context, await server.createUser())).toMatchObject({
    doneCount: 0,
  });
});

test('an unknown step answers 404', async () => {
  const user = await server.createUser();
  expect(
    (await user.api.put(`/path-steps/${randomUUID()}/progress`, { isDone: true })).status
  ).toBe(404);
});

test.each([
  { day: 'Monday', now: '2027-01-11T18:00:00Z', doneCount: 1, expectedCount: 1 },
  { day: 'Monday', now: '2027-01-11T18:00:00Z', doneCount: 12, expectedCount: 0 },
  { day: 'Tuesday', now: '2027-01-12T18:00:00Z', doneCount: 1, expectedCount: 0 },
])(
  'on $day with $doneCount steps done, $expectedCount reminders are raised',
  async ({ now, doneCount, expectedCount }) => {
    const user = await server.createUser({ role: 'rbt_applicant' });
    await markSteps(user, doneCount);
    server.setNow(now);
    await server.runJob('raise_path_reminders');
    expect((await user.api.get('/notifications')).data.items).toHaveLength(expectedCount);
  }
);
