import { once } from 'node:events';

export default async function stopE2eServer() {
  globalThis.e2eServerProcess.disconnect();
  await once(globalThis.e2eServerProcess, 'exit');
}
