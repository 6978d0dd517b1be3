import { preloadGeocoder } from '@steadykin/geocoder';
import { createServer } from './create-server';
import { parseConfig } from './platform/config';
import { createSmtpMailer } from './platform/mailer';
import { closeOnSignal, runEntryPoint } from './platform/process';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const server = await createServer({ config, services: { mailer: createSmtpMailer(config) } });
  closeOnSignal(server.close);
  server.context.logger.info({ host: config.HOST, port: server.port }, 'listening');
  preloadGeocoder().catch((error: unknown) =>
    server.context.logger.error({ error }, 'geocoder preload failed')
  );
});
