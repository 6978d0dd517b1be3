import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const POLL_INTERVAL_MS = 500;

export interface MetroHandle {
  url: string;
  close(): void;
}

interface MetroOptions {
  port: number;
  apiPort?: number;
  isExposed?: boolean;
}

/** Starts the bundler for phones and the preview, and resolves once the preview is bundled. */
export async function startMetro({ port, apiPort, isExposed }: MetroOptions): Promise<MetroHandle> {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(
    process.execPath,
    [expoCli, 'start', '--web', '--port', String(port), ...(isExposed ? [] : ['--localhost'])],
    {
      cwd: fileURLToPath(new URL('..', import.meta.url)),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: 'development',
        // `adb reverse` connects over IPv4, and Expo listens on whatever `localhost` resolves to first.
        NODE_OPTIONS: '--dns-result-order=ipv4first',
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_PORT: String(apiPort ?? ''),
      },
    }
  );
  const url = `http://localhost:${port}`;

  let page: string | undefined;
  while (!page) {
    if (child.exitCode !== null)
      throw new Error(`Metro exited with status ${child.exitCode} on port ${port}`);
    await sleep(POLL_INTERVAL_MS);
    page = await fetch(url).then(
      response => response.text(),
      () => undefined
    );
  }
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await (await fetch(new URL(bundlePath, url))).arrayBuffer();
  return { url, close: () => void child.kill() };
}
