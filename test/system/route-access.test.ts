import { randomUUID } from 'node:crypto';
import { messages } from '@steadykin/server/src/features/chat/tables';
import { orders } from '@steadykin/server/src/features/commerce/tables';
import { raiseNotification } from '@steadykin/server/src/features/notifications/raise-notification';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer, type TestUser } from '../server/test-server';

const PRIVATE_TEXT = 'private-marker';

const PUBLIC_ROUTES = [
  'get /auth/providers',
  'post /auth/code',
  'post /auth/verify',
  'post /payments/webhook',
  'get /accounts/{id}/status',
  'get /crisis-numbers',
  'get /legal/{document}',
];

/** Routes whose parameters name content that every member may use. */
const SHARED_ROUTES = [
  /^get \/(products|news|resources|tips|videos|posts)\/\{id\}$/,
  /\/posts\/\{id\}\/(comments|like)$/,
  /\/(posts|comments)\/\{id\}\/translations$/,
  /\/(blocks|saved-resources)\/\{id\}$/,
  /\/(path-steps|videos)\/\{id\}\/progress$/,
  /^post \/flashcards\/\{cardId\}\/reviews$/,
];

const SCHEDULE = {
  title: 'Morning',
  kind: 'sequence',
  steps: [{ id: randomUUID(), label: 'Wake up', symbol: 'wakeUp' }],
};
const CALL = { startedAt: '2027-01-01T10:00:00.000Z', durationSec: 60 };

/** Valid bodies, so that a refusal is due to ownership and not to validation. */
const REQUEST_BODIES: Record<string, object> = {
  'patch /conversations/{id}': { title: 'Changed' },
  'put /child-profiles/{id}': { nickname: 'Changed' },
  'post /child-profiles/{id}/journal-entries': { kind: 'meltdown' },
  'put /child-profiles/{id}/journal-entries/{entryId}': {
    kind: 'meltdown',
    localDateTime: '2027-01-01T10:00:00',
  },
  'put /child-profiles/{id}/safety-sheet': { fullName: 'Changed' },
  'put /exams/{id}/answers/{questionIndex}': { optionIndex: 0 },
  'put /visual-schedules/{id}': SCHEDULE,
  'put /calls/{id}': { ...CALL, durationSec: 1 },
};

interface Operation {
  name: string;
  method: string;
  path: string;
  access: string;
}

const server = await createTestServer();
afterAll(() => server.close());

const { data: description } = await server.anonymousApi.get('/openapi.json');
const operations: Operation[] = Object.entries<Record<string, { 'x-access': string }>>(
  description.paths
).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    name: `${method} ${path}`,
    method,
    path,
    access: operation['x-access'],
  }))
);

function toCases(selection: Operation[]): [string, Operation][] {
  return selection.map(operation => [operation.name, operation]);
}

function sendRequest(
  api: TestUser['api'],
  { name, method, path }: Operation,
  params: Record<string, string> = {}
) {
  return api.request({
    method,
    url: path.replace(/\{(\w+)\}/g, (_match, key) => params[key] ?? randomUUID()),
    data: REQUEST_BODIES[name],
  });
}

/** Creates one record of each private kind. Returns the path parameters that name it, by path prefix. */
async function createPrivateRecords(
  owner: TestUser
): Promise<Record<string, Record<string, string>>> {
  async function createRecord(method: string, url: string, data: object): Promise<string> {
    const id = randomUUID();
    const response = await owner.api.request({
      method,
      url: url.replace('{id}', id),
      data: { id, ...data },
    });
    if (response.status >= 300)
      throw new Error(
        `${method} ${url} answered ${response.status}: ${response.data.error.message}`
      );
    return id;
  }

  const conversationId = await createRecord('post', '/conversations', {});
  await server.db
    .insert(messages)
    .values({ conversationId, sender: 'user', text: PRIVATE_TEXT, status: 'complete' });
  const childId = await createRecord('post', '/child-profiles', { nickname: PRIVATE_TEXT });
  await createRecord('put', `/child-profiles/${childId}/safety-sheet`, { fullName: PRIVATE_TEXT });
  const postId = await createRecord('post', '/posts', { topic: 'general', body: 'A public post' });
  const cardId = (await owner.api.get('/flashcards')).data.items[0].id;
  const orderId = randomUUID();
  await server.db.insert(orders).values({
    id: orderId,
    userId: owner.id,
    items: [],
    shippingFeeMinor: 0,
    totalMinor: 100,
    currency: 'USD',
    state: 'paid',
    shippingCountry: 'US',
    reservedUntil: CALL.startedAt,
  });
  await raiseNotification(server.context, server.db, {
    userId: owner.id,
    kind: 'system',
    dedupeKey: 'test',
    getText: () => ({ title: PRIVATE_TEXT, body: PRIVATE_TEXT }),
  });

  return {
    '/me/sessions/': { id: (await owner.api.get('/me/sessions')).data.items[0].id },
    '/conversations/': { id: conversationId },
    '/child-profiles/': {
      id: childId,
      entryId: await createRecord('post', `/child-profiles/${childId}/journal-entries`, {
        kind: 'meltdown',
        note: PRIVATE_TEXT,
      }),
    },
    '/orders/': { id: orderId },
    '/posts/': { id: postId },
    '/comments/': {
      id: await createRecord('post', `/posts/${postId}/comments`, { body: 'A public comment' }),
    },
    '/notifications/': { id: (await owner.api.get('/notifications')).data.items[0].id },
    '/questionnaire/results/': {
      id: await createRecord('post', '/questionnaire/results', {
        childAgeMonths: 24,
        answers: Array(20).fill(true),
      }),
    },
    '/exams/': {
      id: await createRecord('post', '/exams', { mode: 'practice' }),
      questionIndex: '0',
    },
    '/flashcards/': {
      cardId,
      id: await createRecord('post', `/flashcards/${cardId}/reviews`, {
        known: true,
        reviewedAt: new Date().toISOString(),
      }),
    },
    '/visual-schedules/': {
      id: await createRecord('put', '/visual-schedules/{id}', { ...SCHEDULE, title: PRIVATE_TEXT }),
    },
    '/calls/': { id: await createRecord('put', '/calls/{id}', CALL) },
  };
}

const owner = await server.createUser();
const otherUsers = {
  member: await server.createUser(),
  staff: await server.createUser({ isStaff: true }),
};
const paramsByPrefix = await createPrivateRecords(owner);

/** Every row that belongs to the owner, apart from session activity. */
async function readOwnerRows(): Promise<unknown[]> {
  const { rows: columns } = await server.context.pool.query(
    `select table_name, column_name from information_schema.columns
     where table_schema = 'public' and column_name in ('user_id', 'author_id') order by 1, 2`
  );
  const selects = columns.map(
    ({ table_name, column_name }) =>
      `select to_jsonb(r) - 'last_used_at' as row from ${table_name} r where ${column_name} = $1`
  );
  return (await server.context.pool.query(`${selects.join(' union all ')} order by 1`, [owner.id]))
    .rows;
}

test('only the listed routes are public', () => {
  const names = operations.filter(({ access }) => access === 'public').map(({ name }) => name);
  expect(names.sort()).toEqual([...PUBLIC_ROUTES].sort());
});

test('the staff routes are exactly those below /admin', () => {
  expect(operations.filter(({ access }) => access === 'staff')).toEqual(
    operations.filter(({ path }) => path.startsWith('/admin/'))
  );
});

test.each(toCases(operations.filter(({ access }) => access !== 'public')))(
  '%s refuses a request without a token',
  async (_name, operation) => {
    expect((await sendRequest(server.anonymousApi, operation)).status).toBe(401);
  }
);

test.each(toCases(operations.filter(({ access }) => access === 'staff')))(
  '%s refuses a member',
  async (_name, operation) => {
    expect((await sendRequest(otherUsers.member.api, operation)).status).toBe(403);
  }
);

describe.each(Object.entries(otherUsers))(
  "another user's records, for a %s account",
  (_role, user) => {
    const ownedOperations = operations.filter(
      ({ name, path, access }) =>
        access === 'member' &&
        path.includes('{') &&
        !SHARED_ROUTES.some(pattern => pattern.test(name))
    );

    test.each(toCases(ownedOperations))(
      '%s neither returns nor changes them',
      async (_name, operation) => {
        const params = Object.entries(paramsByPrefix).find(([prefix]) =>
          operation.path.startsWith(prefix)
        )?.[1];
        expect(
          params,
          'A new route belongs in SHARED_ROUTES or createPrivateRecords'
        ).toBeDefined();
        const rowsBefore = await readOwnerRows();
        const { status, data } = await sendRequest(user.api, operation, params);
        // An idempotent write may succeed, with no content, for a record that the caller does not have.
        const isEmptySuccess =
          status < 300 &&
          operation.method !== 'get' &&
          Object.values(data).every(value => value === null);
        if (!isEmptySuccess) expect([403, 404]).toContain(status);
        expect(await readOwnerRows()).toEqual(rowsBefore);
      }
    );

    test.each(
      toCases(operations.filter(({ method, path }) => method === 'get' && !path.includes('{')))
    )('%s does not list them', async (_name, operation) => {
      const privateIds = [
        '/conversations/',
        '/child-profiles/',
        '/questionnaire/results/',
        '/exams/',
        '/calls/',
      ].map(prefix => paramsByPrefix[prefix]!.id);
      const { data } = await sendRequest(user.api, operation);
      expect(JSON.stringify(data)).not.toMatch(new RegExp([PRIVATE_TEXT, ...privateIds].join('|')));
    });
  }
);
