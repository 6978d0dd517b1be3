import { sessions, signInChallenges } from '@steadykin/server/src/features/account/tables';
import { eq, sql } from 'drizzle-orm';
import { io } from 'socket.io-client';
import { afterAll, describe, expect, test } from 'vitest';
import { openChat } from '../server/chat-client';
import { waitForEvent } from '../server/clients';
import { startScriptedChatServer } from '../server/scripted-chat-server';
import { useTestServer } from '../server/test-server';

async function countAcceptedCodes(server, getForwardedFor: (index: number) => string) {
  const request = { provider: 'email', address: `${crypto.randomUUID()}@example.com` };
  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      server.anonymousApi.post('/auth/code', request, {
        headers: { 'X-Forwarded-For': getForwardedFor(index) },
      })
    )
  );
  return responses.filter(response => response.status === 200).length;
}

describe('with default settings', () => {
  const server = useTestServer();

  test('responses carry security headers', async () => {
    expect((await server.anonymousApi.get('/me')).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('a request from another origin is refused', async () => {
    const { api } = await server.createUser();
    expect((await api.get('/me', { headers: { Origin: 'https://other.example' } })).status).toBe(
      403
    );
  });

  test('a socket from another origin is refused', async () => {
    const { token } = await server.createUser();
    const socket = io(server.url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      extraHeaders: { Origin: 'https://other.example' },
    });
    expect((await waitForEvent(socket, 'connect_error')).message).toBe('websocket error');
  });

  test('an oversized body is refused', async () => {
    const { api } = await server.createUser();
    expect((await api.patch('/me', { displayName: 'x'.repeat(300_000) })).status).toBe(413);
  });

  test('an oversized socket event closes the socket', async () => {
    const chat = await openChat(await server.createUser());
    expect(await chat.sendMessage('x'.repeat(300_000), 'disconnect')).toBe('transport close');
  });

  test('a flood of socket events is refused', async () => {
    const socket = await (await server.createUser()).connectSocket();
    for (let index = 0; index < 241; index++) socket.emit('chat:stop', {});
    expect((await waitForEvent(socket, 'chat:error')).error.code).toBe('rate_limited');
  });

  test('a forged X-Forwarded-For does not dodge a limit', async () => {
    expect(await countAcceptedCodes(server, index => `192.0.2.${index}`)).toBe(5);
  });

  test('the cleanup job deletes expired codes', async () => {
    await server.anonymousApi.post('/auth/code', { provider: 'email', address: 'sam@example.com' });
    server.setNow(new Date(Date.now() + 3_600_000));
    await server.runJob('delete_expired_credentials');
    expect(await server.db.$count(signInChallenges)).toBe(0);
  });

  test('the cleanup job deletes only expired tokens', async () => {
    const [expired, current] = await Promise.all([server.createUser(), server.createUser()]);
    await server.db
      .update(sessions)
      .set({ lastUsedAt: '2020-01-01T00:00:00Z' })
      .where(eq(sessions.userId, expired.id));
    await server.runJob('delete_expired_credentials');
    expect(
      await Promise.all(
        [expired, current].map(user => server.db.$count(sessions, eq(sessions.userId, user.id)))
      )
    ).toEqual([0, 1]);
  });
});

describe('past the request limit', () => {
  const server = useTestServer({ environment: { STEADYKIN_REQUESTS_PER_MINUTE: '1' } });

  test.each(['/api/me', '/terms', '/media/file.jpg'])('%s is refused', async path => {
    await fetch(server.url + path);
    expect((await fetch(server.url + path)).status).toBe(429);
  });
});

describe('behind a trusted proxy', () => {
  const server = useTestServer({ environment: { STEADYKIN_TRUSTED_PROXIES: '127.0.0.1' } });

  test('each client has its own limit', async () => {
    expect(await countAcceptedCodes(server, index => `192.0.2.${index}`)).toBe(8);
  });

  test('an address that the client prepends is ignored', async () => {
    expect(await countAcceptedCodes(server, index => `192.0.2.${index}, 198.51.100.1`)).toBe(5);
  });

  test('addresses in one IPv6 /64 share a limit', async () => {
    expect(await countAcceptedCodes(server, index => `2001:db8::${index + 1}`)).toBe(5);
  });
});

describe('the log', async () => {
  const PRIVATE_TEXT = 'privatemarker';
  const chatServer = await startScriptedChatServer(() => ({
    deltas: [PRIVATE_TEXT],
    ending: 'cut',
  }));
  const lines: string[] = [];
  const server = useTestServer({
    environment: { STEADYKIN_LOG_LEVEL: 'debug', STEADYKIN_CHAT_URL: chatServer.url },
    logDestination: { write: line => void lines.push(line) },
    services: {
      mailer: {
        sendMail: mail => Promise.reject(new Error(`Rejected ${mail.to}\n    at ${mail.text}`)),
      },
    },
  });
  afterAll(() => chatServer.close());

  function expectLoggedWithoutPrivateText(message: string) {
    expect(lines.join()).toContain(message);
    expect(lines.join()).not.toContain(PRIVATE_TEXT);
  }

  test('holds no address when mail fails', async () => {
    await server.anonymousApi.post('/auth/code', {
      provider: 'email',
      address: `${PRIVATE_TEXT}@example.com`,
    });
    expectLoggedWithoutPrivateText('sign-in code delivery failed');
  });

  test('holds no message when the model fails', async () => {
    await (await openChat(await server.createUser())).sendMessage(PRIVATE_TEXT, 'chat:error');
    expectLoggedWithoutPrivateText('reply failed');
  });

  test('holds no parameter when a statement fails', async () => {
    await server.db.execute(sql`alter table child_profiles add check (false) not valid`);
    await (await server.createUser()).api.post('/child-profiles', { nickname: PRIVATE_TEXT });
    expectLoggedWithoutPrivateText('request failed');
  });
});
