import { fork } from 'node:child_process';

export default async function startE2eServer() {
  const child = fork('test/app/e2e-server-process.ts', { execArgv: ['--import', 'tsx'] });
  const { url, databaseUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', status => reject(new Error(`The server exited with status ${status}`)));
  });
  globalThis.e2eServerProcess = child;
  process.env.E2E_SERVER_URL = url;
  process.env.E2E_DATABASE_URL = databaseUrl;
}
