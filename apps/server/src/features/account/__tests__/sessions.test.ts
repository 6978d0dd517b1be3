import { describe, expect, test } from 'vitest';
import { connectSocket, waitForEvent } from '../../../../../../test/server/clients';
import { useTestServer } from '../../../../../../test/server/test-server';

const DAY_MS = 86_400_000;
const server = useTestServer();

describe('a token', () => {
  test('expires after 90 idle days', async () => {
    const { api } = await server.createUser();
    server.setNow(new Date(Date.now() + 91 * DAY_MS));
    expect((await api.get('/me')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const { api } = await server.createUser();
    server.setNow(new Date(Date.now() + 60 * DAY_MS));
    await api.get('/me');
    server.setNow(new Date(Date.now() + 120 * DAY_MS));
    expect((await api.get('/me')).status).toBe(200);
  });

  test('is required for the socket handshake', async () => {
    await expect(connectSocket(server.url, 'unknown')).rejects.toThrow('unauthorized');
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const { api } = await server.createUser();
    await api.post('/auth/sign-out');
    expect((await api.get('/me')).status).toBe(401);
  });

  test("closes the token's sockets", async () => {
    const user = await server.createUser();
    const disconnection = waitForEvent(await user.connectSocket(), 'disconnect');
    await user.api.post('/auth/sign-out');
    expect(await disconnection).toBe('io server disconnect');
  });

  test('by an upper-case session id closes its sockets', async () => {
    const user = await server.createUser();
    const [session] = (await user.api.get('/me/sessions')).data.items;
    const disconnection = waitForEvent(await user.connectSocket(), 'disconnect');
    await user.api.delete(`/me/sessions/${session.id.toUpperCase()}`);
    expect(await disconnection).toBe('io server disconnect');
  });

  test("cannot target another user's session", async () => {
    const [owner, stranger] = await Promise.all([server.createUser(), server.createUser()]);
    const [session] = (await owner.api.get('/me/sessions')).data.items;
    expect((await stranger.api.delete(`/me/sessions/${session.id}`)).status).toBe(404);
  });
});

describe('updating the profile', () => {
  test('stores the given fields', async () => {
    const { api } = await server.createUser();
    await api.patch('/me', { role: 'specialist', timeZone: 'Asia/Dubai', country: 'ae' });
    expect((await api.get('/me')).data).toMatchObject({
      role: 'specialist',
      timeZone: 'Asia/Dubai',
      country: 'AE',
    });
  });

  test.each([
    { isStaff: true },
    { isPremium: true },
    { displayName: 'x' },
    { timeZone: 'Mars/Base' },
    { lat: 10 },
    { displayName: 'a\0b' },
  ])('refuses %j', async update => {
    const { api } = await server.createUser();
    expect((await api.patch('/me', update)).status).toBe(400);
  });
});
