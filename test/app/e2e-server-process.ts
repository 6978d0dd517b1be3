import { startTemporaryDevServer } from '../../dev/server/dev-server';

const server = await startTemporaryDevServer({ STEADYKIN_LOG_LEVEL: 'error' });
process.send!({ url: server.url, databaseUrl: server.context.config.DATABASE_URL });
process.once('disconnect', () => server.close().then(() => process.exit(0)));
