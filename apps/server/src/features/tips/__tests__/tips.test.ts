import { fork } from 'node:child_process';
import { once } from 'node:events';
import { LANGUAGES } from '@steadykin/domain';
import { DEFAULT_NOTIFICATION_PREFERENCES } from '@steadykin/domain/notifications';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { tips } from '../tables';

const server = useTestServer();

const listTips = async (user: TestUser) => (await user.api.get('/tips/daily')).data.items;

test('the starter tips are seeded in every language', async () => {
  const rows = await server.db.select().from(tips);
  const countTranslatedTips = (audience: string) =>
    rows.filter(row => row.audience === audience && LANGUAGES.every(code => row.text[code])).length;
  expect(countTranslatedTips('caregiver')).toBeGreaterThanOrEqual(120);
  expect(countTranslatedTips('specialist')).toBeGreaterThanOrEqual(60);
});

describe('daily tips', () => {
  test('today and the coming week each have a different tip', async () => {
    const items = await listTips(await server.createUser());
    expect(new Set(items.map(tip => tip.id)).size).toBe(8);
  });

  test.each([
    ['rbt_applicant', 'specialist'],
    ['other', 'caregiver'],
  ] as const)('role %s gets tips for audience %s', async (role, audience) => {
    expect((await listTips(await server.createUser({ role })))[0].audience).toBe(audience);
  });

  test('a dated tip wins on its date only', async () => {
    server.setNow('2027-02-01T12:00:00Z');
    const text = { en: 'Dated', es: 'Con fecha' };
    await server.db.insert(tips).values({ text, audience: 'all', date: '2027-02-02' });
    const items = await listTips(await server.createUser({ language: 'es' }));
    expect(items.filter(tip => tip.text === 'Con fecha')).toMatchObject([{ date: '2027-02-02' }]);
  });

  test.each([
    ['23-hour', '2027-03-15T03:59:59Z', '2027-03-14'],
    ['23-hour', '2027-03-15T04:00:00Z', '2027-03-15'],
    ['25-hour', '2027-11-08T04:59:59Z', '2027-11-07'],
    ['25-hour', '2027-11-08T05:00:00Z', '2027-11-08'],
  ])('around the end of a %s day, %s has the tip of %s', async (_length, now, date) => {
    server.setNow(now);
    const user = await server.createUser({ timeZone: 'America/New_York' });
    expect((await listTips(user))[0].date).toBe(date);
  });
});

describe('morning tip', () => {
  async function runJobAndListInbox(now: string, user: TestUser) {
    server.setNow(now);
    await server.runJob('raise_morning_tips');
    return (await user.api.get('/notifications')).data.items;
  }

  function createUserOnFebruary10(fields: Parameters<typeof server.createUser>[0] = {}) {
    server.setNow('2027-02-10T00:00:00Z');
    return server.createUser(fields);
  }

  test("today's tip arrives at 8:00 in the user's time zone", async () => {
    const user = await createUserOnFebruary10({ timeZone: 'Asia/Calcutta', language: 'es' });
    expect(await runJobAndListInbox('2027-02-10T02:15:00Z', user)).toEqual([]);
    const [tip] = await listTips(user);
    expect(await runJobAndListInbox('2027-02-10T02:30:00Z', user)).toMatchObject([
      { kind: 'tip', body: tip.text, path: `tips/${tip.id}` },
    ]);
  });

  test('the tip waits for the time that the user chose', async () => {
    const user = await createUserOnFebruary10();
    const preferences = { ...DEFAULT_NOTIFICATION_PREFERENCES, tipMinute: 10 * 60 };
    await user.api.put('/notification-preferences', preferences);
    expect(await runJobAndListInbox('2027-02-10T09:45:00Z', user)).toHaveLength(0);
    expect(await runJobAndListInbox('2027-02-10T10:00:00Z', user)).toHaveLength(1);
  });

  test('a change of time zone gives no second tip for one date', async () => {
    const user = await createUserOnFebruary10({ timeZone: 'Europe/London' });
    await runJobAndListInbox('2027-02-10T08:00:00Z', user);
    await user.api.patch('/me', { timeZone: 'America/New_York' });
    expect(await runJobAndListInbox('2027-02-10T13:00:00Z', user)).toHaveLength(1);
  });

  test('two server processes raise each tip once', async () => {
    const now = '2027-02-20T08:00:00Z';
    server.setNow(now);
    await server.db.execute(sql`
      insert into users (auth_id, terms_accepted_at)
      select 'bulk-' || n, now() from generate_series(1, 2000) n`);
    const child = fork(
      new URL('./run-morning-tips.ts', import.meta.url),
      [server.databaseUrl, now],
      {
        execArgv: ['--import', 'tsx'],
      }
    );
    await once(child, 'message');
    child.send('run');
    const [[exitCode]] = await Promise.all([
      once(child, 'exit'),
      server.runJob('raise_morning_tips'),
    ]);

    const { rows } = await server.db.execute(sql`
      select count(*)::int as total, count(distinct user_id)::int as recipients
      from notifications join users on users.id = user_id where auth_id like 'bulk-%'`);
    expect({ exitCode, ...rows[0] }).toEqual({ exitCode: 0, total: 2000, recipients: 2000 });
  });
});
