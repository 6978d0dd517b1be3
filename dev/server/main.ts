import { preloadGeocoder } from '@steadykin/geocoder';
import { closeOnSignal, runEntryPoint } from '@steadykin/server/src/platform/process';
import { createDatabaseIfMissing } from './databases';
import { startDevServer } from './dev-server';
import { startMetro } from './metro';

await runEntryPoint(async () => {
  const host = process.env.HOST || 'localhost';
  const apiPort = Number(process.env.PORT || 3000);
  const metroPort = Number(process.env.METRO_PORT || 8081);
  const server = await startDevServer({
    STEADYKIN_PUBLIC_URL: `http://${host}:${apiPort}`,
    STEADYKIN_ALLOWED_ORIGINS: ['localhost', '127.0.0.1', host]
      .flatMap(name => [`http://${name}:${metroPort}`, `http://${name}:${apiPort}`])
      .join(),
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || (await createDatabaseIfMissing('steadykin_dev')),
  });
  console.log(`API ready at ${server.url}. Bundling the preview…`);

  const [metro] = await Promise.all([
    startMetro({ port: metroPort, apiPort, isExposed: Boolean(process.env.HOST) }),
    preloadGeocoder(),
  ]);
  closeOnSignal(async () => {
    metro.close();
    await server.close();
  });
  console.log(`\nPreview: ${metro.url}\nDev inbox (sign-in codes): ${server.url}/dev/inbox\n`);
});
