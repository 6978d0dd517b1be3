import { execFile } from 'node:child_process';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { parseConfig } from '@steadykin/server/src/platform/config';
import { createSmtpMailer } from '@steadykin/server/src/platform/mailer';
import pg from 'pg';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { listenOnLoopback } from '../../dev/server/ports';
import { openChat } from '../server/chat-client';
import { createApiClient } from '../server/clients';
import { startServerOnDatabase, TEST_ENVIRONMENT } from '../server/start-server';
import { createTestServer, useTestServer } from '../server/test-server';

const runCommand = promisify(execFile);
const server = useTestServer({ environment: { STEADYKIN_LOG_LEVEL: 'silent' } });

async function startOwnServer(options) {
  const ownServer = await createTestServer({
    ...options,
    environment: { STEADYKIN_LOG_LEVEL: 'silent', ...options.environment },
  });
  onTestFinished(() => ownServer.close());
  return ownServer;
}

async function cutDatabaseConnections(databaseUrl: string) {
  const client = await new pg.Client(databaseUrl).connect();
  await client.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()'
  );
  await client.end();
}

test('stored data is served again after every database connection is cut', async () => {
  const ownServer = await startOwnServer({});
  const { api } = await ownServer.createUser();
  await api.post('/conversations', {});
  await cutDatabaseConnections(ownServer.databaseUrl);
  await vi.waitFor(
    async () => expect((await api.get('/conversations')).data.items).toHaveLength(1),
    10_000
  );
});

test('cut database connections leak no pool slot', async () => {
  const ownServer = await startOwnServer({});
  await cutDatabaseConnections(ownServer.databaseUrl);
  await vi.waitFor(() => expect(ownServer.context.pool.totalCount).toBe(0), {
    timeout: 900,
    interval: 10,
  });
});

test.each([
  ['down', socket => socket.destroy()],
  ['stalling', socket => socket.on('error', () => undefined)],
])('a mail server that is %s gives a clear error', async (_name, handleConnection) => {
  const smtpServer = createServer(handleConnection).unref();
  const smtpUrl = `smtp://127.0.0.1:${await listenOnLoopback(smtpServer)}?greetingTimeout=200`;
  const ownServer = await startOwnServer({
    services: {
      mailer: createSmtpMailer({ ...server.context.config, STEADYKIN_SMTP_URL: smtpUrl }),
    },
  });
  const { status, data } = await ownServer.anonymousApi.post('/auth/code', {
    provider: 'email',
    address: 'sam@example.com',
  });
  expect([status, data.error.code]).toEqual([503, 'delivery_failed']);
});

test('the guide answers while the chat server is down', async () => {
  const chatServer = createServer(socket => socket.destroy()).unref();
  const ownServer = await startOwnServer({
    environment: {
      STEADYKIN_CHAT_URL: `http://127.0.0.1:${await listenOnLoopback(chatServer)}/v1`,
    },
  });
  const chat = await openChat(await ownServer.createUser());
  expect((await chat.sendMessage('hello')).message).toMatchObject({
    origin: 'guide',
    status: 'complete',
  });
});

test('a full media disk refuses the post, and its replay succeeds later', async () => {
  const diskError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.context.media, 'saveFile').mockRejectedValueOnce(diskError);
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const post = {
    id: crypto.randomUUID(),
    topic: 'general',
    body: 'A photo',
    photo: `data:image/jpeg;base64,${image.toString('base64')}`,
  };
  const { api } = await server.createUser();
  const statuses = [
    (await api.post('/posts', post)).status,
    (await api.post('/posts', post)).status,
  ];
  expect(statuses).toEqual([507, 201]);
});

test('a reply to a client that stops reading is stored whole', async () => {
  const chat = await openChat(await server.createUser());
  await chat.sendMessage('How do I handle meltdowns?', 'chat:chunk');
  const { ws: webSocket } = chat.socket.io.engine.transport;
  webSocket.pause();
  await vi.waitFor(async () => expect((await chat.listMessages())[1].status).toBe('complete'), {
    timeout: 20_000,
    interval: 300,
  });
  webSocket.terminate();
});

test('a dump restored into a new database serves the same data', async () => {
  const user = await server.createUser();
  await (await openChat(user)).sendMessage('hello');
  await user.api.post('/posts', { topic: 'general', body: 'Meltdowns are rarer now' });
  const database = await createTemporaryDatabase();
  const dumpPath = server.context.media.getFilePath('database.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.databaseUrl]);
  await runCommand('pg_restore', [
    '--exit-on-error',
    '--no-owner',
    `--dbname=${database.url}`,
    dumpPath,
  ]);
  const restored = await startServerOnDatabase(database.url);
  onTestFinished(() => restored.close().then(database.drop));

  const paths = [
    '/me',
    '/home',
    '/conversations',
    '/posts?q=meltdown&limit=1',
    '/guides',
    '/flashcards',
    '/path-steps',
  ];
  const readAll = api =>
    Promise.all(
      paths.map(async path => {
        const { status, data } = await api.get(path);
        return { path, status, data };
      })
    );
  const expected = await readAll(user.api);
  expect(expected.filter(({ status }) => status !== 200)).toEqual([]);
  expect(await readAll(createApiClient(restored.url, user.token))).toEqual(expected);
});

test('an unreachable database is named by its host and port', async () => {
  const closedServer = createServer(socket => socket.destroy()).unref();
  const port = await listenOnLoopback(closedServer);
  await expect(
    startServerOnDatabase(`postgres://user:secret@127.0.0.1:${port}/db`)
  ).rejects.toThrow(`Cannot connect to PostgreSQL at 127.0.0.1:${port}`);
});

test('every missing variable is named in one error', () => {
  expect(() => parseConfig({ STEADYKIN_SECRET: TEST_ENVIRONMENT.STEADYKIN_SECRET })).toThrow(
    'DATABASE_URL is missing; STEADYKIN_PUBLIC_URL is missing; STEADYKIN_SMTP_URL is missing; STEADYKIN_MAIL_FROM is missing'
  );
});
