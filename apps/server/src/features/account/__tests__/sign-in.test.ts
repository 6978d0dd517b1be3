import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { sessions, signInChallenges } from '../tables';

const server = useTestServer({ environment: { STEADYKIN_TRUSTED_PROXIES: '127.0.0.1' } });

const createAddress = () => `${randomUUID()}@example.com`;

function postCodeRequest(address: string, clientAddress = '192.0.2.1') {
  return server.anonymousApi.post(
    '/auth/code',
    { provider: 'email', address },
    { headers: { 'X-Forwarded-For': clientAddress } }
  );
}

async function requestCode(address = createAddress()) {
  const { data } = await postCodeRequest(address);
  return { challengeId: data.challengeId, code: server.sentMail.at(-1).text.match(/\d{6}/)[0] };
}

const verifyCode = challenge => server.anonymousApi.post('/auth/verify', challenge);
const withIncorrectCode = challenge => ({
  ...challenge,
  code: challenge.code === '000000' ? '000001' : '000000',
});

describe('verifying a code', () => {
  test('returns a token and a user who has not accepted the terms', async () => {
    const { data } = await verifyCode(await requestCode());
    expect(data).toMatchObject({
      token: expect.any(String),
      user: { acceptedTerms: false, isStaff: false },
    });
  });

  test('matches an address whatever its case and spacing', async () => {
    const address = createAddress();
    const first = await verifyCode(await requestCode(address));
    const second = await verifyCode(await requestCode(`  ${address.toUpperCase()} `));
    expect(second.data.user.id).toBe(first.data.user.id);
  });

  test('succeeds once under concurrent requests', async () => {
    const challenge = await requestCode();
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(challenge)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  test('fails after ten minutes', async () => {
    const challenge = await requestCode();
    server.setNow(new Date(Date.now() + 601_000));
    expect((await verifyCode(challenge)).data.error.code).toBe('code_expired');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i incorrect attempts answers %i', async (attemptCount, expectedStatus) => {
    const challenge = await requestCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode(withIncorrectCode(challenge)))
    );
    expect((await verifyCode(challenge)).status).toBe(expectedStatus);
  });

  test('does not store the token', async () => {
    const { data } = await verifyCode(await requestCode());
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(data.token);
  });
});

describe('requesting a code', () => {
  test('does not store the code', async () => {
    const { code } = await requestCode();
    expect(JSON.stringify(await server.db.select().from(signInChallenges))).not.toContain(
      `"${code}"`
    );
  });

  test('is limited per address and client', async () => {
    const address = createAddress();
    const responses = await Promise.all(Array.from({ length: 6 }, () => postCodeRequest(address)));
    expect(responses.filter(response => response.status === 429)).toHaveLength(1);
  });

  test('stays available to the owner after a stranger reaches the limit', async () => {
    const address = createAddress();
    await Promise.all(Array.from({ length: 6 }, () => postCodeRequest(address, '192.0.2.99')));
    expect((await postCodeRequest(address)).status).toBe(200);
  });

  test('writes the mail in the requested language', async () => {
    await server.anonymousApi.post('/auth/code', {
      provider: 'email',
      address: createAddress(),
      language: 'es-MX',
    });
    expect(server.sentMail.at(-1).subject).toBe('Tu código para entrar a Steadykin');
  });

  test('is refused for SMS when no sender is injected', async () => {
    const { data } = await server.anonymousApi.post('/auth/code', {
      provider: 'sms',
      address: '+1 (555) 010-0000',
    });
    expect(data.error.code).toBe('provider_unavailable');
  });
});
