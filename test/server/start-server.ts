import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer, type ServerOptions } from '@steadykin/server/src/create-server';
import { parseConfig, type Environment } from '@steadykin/server/src/platform/config';
import type { Mail } from '@steadykin/server/src/platform/mailer';
import type { ServerServices } from '@steadykin/server/src/platform/services';
import { findFreePort } from '../../dev/server/ports';

export const TEST_ENVIRONMENT = {
  STEADYKIN_SECRET: 'test-secret-with-at-least-32-characters',
  STEADYKIN_SMTP_URL: 'smtp://127.0.0.1:1',
  STEADYKIN_MAIL_FROM: 'hello@example.com',
  STEADYKIN_SUPPORT_EMAIL: 'team@example.com',
  STEADYKIN_DATABASE_POOL_SIZE: '8',
  STEADYKIN_LOG_LEVEL: 'error',
};

export interface TestServerOptions extends Pick<
  ServerOptions,
  'runsJobs' | 'logDestination' | 'createExtraFeatures'
> {
  environment?: Environment;
  services?: Partial<ServerServices>;
}

/** Jobs stay queued unless `runsJobs` is true, and mail is collected in `sentMail`. */
export async function startServerOnDatabase(
  databaseUrl: string,
  { environment, services, ...options }: TestServerOptions = {}
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'steadykin-'));
  const sentMail: Mail[] = [];
  let fixedNow: Date | undefined;
  const server = await createServer({
    config: parseConfig({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      STEADYKIN_PUBLIC_URL: url,
      STEADYKIN_MEDIA_DIR: mediaDirectory,
      ...environment,
    }),
    services: { mailer: { sendMail: async mail => void sentMail.push(mail) }, ...services },
    getNow: () => fixedNow ?? new Date(),
    runsJobs: false,
    ...options,
  });
  return {
    ...server,
    url,
    databaseUrl,
    sentMail,
    /** Fixes the server's clock; undefined restores the real one. */
    setNow(instant: Date | string | undefined) {
      fixedNow = instant === undefined ? undefined : new Date(instant);
    },
    async close() {
      await server.close();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
