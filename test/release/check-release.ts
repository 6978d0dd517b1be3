// Usage: tsx test/release/check-release.ts DIRECTORY, where DIRECTORY is a built clone without development dependencies.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { startSmtpInbox } from '../../dev/server/inbox';
import { findFreePort } from '../../dev/server/ports';
import { openChat } from '../server/chat-client';
import { connectSocket, createApiClient } from '../server/clients';
import { TEST_ENVIRONMENT } from '../server/start-server';

const directory = resolve(process.argv[2]);

function listBundledSources() {
  const outputDirectory = join(directory, 'apps/server/dist');
  const mapPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.map'))
    .map(name => join(outputDirectory, name));
  return mapPaths.flatMap(path =>
    JSON.parse(readFileSync(path, 'utf8')).sources.map(source =>
      relative(directory, resolve(dirname(path), source))
    )
  );
}

const sources = listBundledSources();
assert.ok(sources.includes('apps/server/src/main.ts'));
assert.deepEqual(
  sources.filter(source => /^(dev|test|bench)\/|__tests__/.test(source)),
  []
);

const [database, inbox, port] = await Promise.all([
  createTemporaryDatabase(),
  startSmtpInbox(),
  findFreePort(),
]);
const url = `http://127.0.0.1:${port}`;
const child = spawn(process.execPath, ['apps/server/dist/main.js'], {
  cwd: directory,
  stdio: 'inherit',
  env: {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    PORT: String(port),
    STEADYKIN_PUBLIC_URL: url,
    STEADYKIN_SMTP_URL: inbox.url,
  },
});
const exit = once(child, 'exit');

try {
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    assert.equal(child.exitCode, null);
    await sleep(200);
  }
  assert.equal((await fetch(`${url}/dev/sessions`, { method: 'POST' })).status, 404);

  const anonymousApi = createApiClient(url);
  const { challengeId } = (
    await anonymousApi.post('/auth/code', { provider: 'email', address: 'sam@example.com' })
  ).data;
  const { token } = (
    await anonymousApi.post('/auth/verify', {
      challengeId,
      code: inbox.messages[0].text.match(/\d{6}/)[0],
    })
  ).data;
  const api = createApiClient(url, token);
  const chat = await openChat({ api, connectSocket: () => connectSocket(url, token) });
  assert.equal((await chat.sendMessage('How do I handle meltdowns?')).followUps.length, 3);
  assert.match((await api.get('/geocode?q=02134&country=US')).data.items[0].name, /MA/);
  console.log('The release build signs in, streams a reply and geocodes.');
} finally {
  child.kill();
  await Promise.all([exit, inbox.close()]);
  await database.drop();
}
