import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connectSocket, createApiClient } from './clients';
import { TEST_ENVIRONMENT } from './start-server';

/** A server in a process of its own, which a test can signal or kill. */
export async function startServerProcess(databaseUrl: string, environment = {}) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'steadykin-'));
  const child = fork('test/server/process-entry.ts', {
    execArgv: ['--import', 'tsx'],
    env: {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      STEADYKIN_PUBLIC_URL: 'http://127.0.0.1',
      STEADYKIN_MEDIA_DIR: mediaDirectory,
      ...environment,
    },
  });
  const exit = once(child, 'exit').finally(() => rm(mediaDirectory, { recursive: true }));
  const [port] = await Promise.race([
    once(child, 'message'),
    exit.then(([status]) => Promise.reject(new Error(`The server exited with status ${status}`))),
  ]);
  const url = `http://127.0.0.1:${port}`;
  return {
    child,
    url,
    /** The same user, with clients that talk to this process. */
    connectUser: ({ token }: { token: string }) => ({
      api: createApiClient(url, token),
      connectSocket: () => connectSocket(url, token),
    }),
    /** Resolves to the exit status. */
    async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGKILL') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
