import { subscriptions } from '@steadykin/server/src/features/subscriptions/tables';
import { createJobLogger, createTaskList } from '@steadykin/server/src/platform/jobs';
import { runOnce } from 'graphile-worker';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { createSignedInUser, type NewUser } from '../../dev/server/demo-users';
import { connectSocket, createApiClient } from './clients';
import { startServerOnDatabase, type TestServerOptions } from './start-server';

/** A real server on its own copy of the seeded database. */
export async function createTestServer(options: TestServerOptions = {}) {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const server = await startServerOnDatabase(database.url, options);
  const { context } = server;

  return {
    ...server,
    db: context.db,
    anonymousApi: createApiClient(server.url),
    /** Creates an onboarded caregiver, unless `fields` say otherwise. */
    async createUser({ isPremium, ...fields }: Partial<NewUser> & { isPremium?: boolean } = {}) {
      const { user, token } = await createSignedInUser(context, fields);
      if (isPremium)
        await context.db.insert(subscriptions).values({
          userId: user.id,
          plan: 'yearly',
          state: 'active',
          expiresAt: '2099-01-01T00:00:00.000Z',
        });
      return {
        ...user,
        token,
        api: createApiClient(server.url, token),
        connectSocket: () => connectSocket(server.url, token),
      };
    },
    /** Runs a job now, as its schedule would. */
    runJob: (name: string, payload: object = {}) =>
      server.jobs.find(job => job.name === name)!.run(payload),
    /** Runs the due, queued jobs that have one of `names`. */
    runQueuedJobs: (...names: string[]) =>
      runOnce({
        pgPool: context.pool,
        noHandleSignals: true,
        logger: createJobLogger(context.logger),
        taskList: createTaskList(server.jobs.filter(job => names.includes(job.name))),
      }),
    async close() {
      await server.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** Shares one server among the tests of a file or suite. Its clock is restored after each test. */
export function useTestServer(
  options: TestServerOptions | (() => TestServerOptions | Promise<TestServerOptions>) = {}
): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await createTestServer(typeof options === 'function' ? await options() : options)
    );
  });
  afterEach(() => server.setNow(undefined));
  afterAll(() => server.close?.());
  return server;
}
