import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer, type ServerHandle } from '@steadykin/server/src/create-server';
import { TRAINING_JOB_NAME } from '@steadykin/server/src/features/guides/guide-index-store';
import { parseConfig, type Environment } from '@steadykin/server/src/platform/config';
import type { ServerFeature } from '@steadykin/server/src/platform/feature';
import { createSmtpMailer } from '@steadykin/server/src/platform/mailer';
import { sql } from 'drizzle-orm';
import { startCommerceModule } from './commerce';
import { startCommunityModule } from './community';
import { startDailyContentModule } from './daily-content';
import { createTemporaryDatabase } from './databases';
import { startDemoUsersModule } from './demo-users';
import { startInboxModule } from './inbox';
import { findFreePort } from './ports';
import { startResourcesModule } from './resources';
import { startVoiceCallModule } from './voice-call';

const DEV_ENVIRONMENT = {
  STEADYKIN_SECRET: 'development-secret-that-is-not-for-release',
  STEADYKIN_MAIL_FROM: 'Steadykin <hello@example.com>',
  STEADYKIN_SUPPORT_EMAIL: 'team@example.com',
  STEADYKIN_LOG_LEVEL: 'warn',
};

export interface DevServer extends ServerHandle {
  url: string;
}

/** The release server with fakes injected and demo data seeded. */
export async function startDevServer(
  environment: Environment,
  extraFeatures: ServerFeature[] = []
): Promise<DevServer> {
  const modules = await Promise.all([
    startInboxModule(),
    startDemoUsersModule(),
    startCommunityModule(),
    startResourcesModule(),
    startDailyContentModule(),
    startCommerceModule(),
    startVoiceCallModule(),
  ]);
  const config = parseConfig(
    Object.assign({ ...DEV_ENVIRONMENT }, ...modules.map(module => module.environment), environment)
  );
  const server = await createServer({
    config,
    services: Object.assign(
      { mailer: createSmtpMailer(config) },
      ...modules.map(module => module.services)
    ),
    createExtraFeatures: context => [
      ...modules.flatMap(module => module.createFeature?.(context) ?? []),
      ...extraFeatures,
    ],
  });
  return {
    ...server,
    url: config.STEADYKIN_PUBLIC_URL,
    async close() {
      await server.close();
      await Promise.all(modules.map(module => module.close?.()));
    },
  };
}

// Training takes a core for many seconds, and its end would change replies in the middle of a run.
const SKIP_GUIDE_TRAINING: ServerFeature = {
  async seedContent(transaction) {
    await transaction.execute(sql`select graphile_worker.remove_job(${TRAINING_JOB_NAME})`);
  },
};

/** A development server on a free port, whose database and media are deleted when it closes. */
export async function startTemporaryDevServer(environment: Environment = {}): Promise<DevServer> {
  const [database, port, mediaDirectory] = await Promise.all([
    createTemporaryDatabase(),
    findFreePort(),
    mkdtemp(join(tmpdir(), 'steadykin-')),
  ]);
  const deleteData = (): Promise<unknown> =>
    Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
  const server = await startDevServer(
    {
      DATABASE_URL: database.url,
      PORT: String(port),
      STEADYKIN_PUBLIC_URL: `http://127.0.0.1:${port}`,
      STEADYKIN_MEDIA_DIR: mediaDirectory,
      ...environment,
    },
    [SKIP_GUIDE_TRAINING]
  ).catch(async (error: unknown) => {
    await deleteData();
    throw error;
  });
  return {
    ...server,
    async close() {
      await server.close();
      await deleteData();
    },
  };
}
