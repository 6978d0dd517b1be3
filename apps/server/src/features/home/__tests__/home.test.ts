import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';

const server = useTestServer();
const getHome = async (fields = {}) =>
  (await (await server.createUser(fields)).api.get('/home')).data;

test("the tip is dated by the user's time zone", async () => {
  server.setNow('2027-01-10T20:00:00Z');
  expect((await getHome({ timeZone: 'Asia/Tokyo' })).tip.date).toBe('2027-01-11');
});

test('a new applicant continues with the first path step', async () => {
  expect((await getHome({ role: 'rbt_applicant' })).continueCard).toMatchObject({
    kind: 'path_step',
    step: { order: 1 },
  });
});

test('a new caregiver has nothing to continue', async () => {
  expect((await getHome()).continueCard).toBeNull();
});
