import { execFileSync } from 'node:child_process';
import { chromium, type Browser, type Page } from 'playwright-core';
import type { Variant } from './variants';

const VIEWPORT_HEIGHT = 844;
const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 240_000;
// Chromium logs each refused request, which a scene of an error state causes on purpose.
const NETWORK_ERROR = /Failed to load resource|WebSocket connection/;

/** A loaded preview whose app restarts for each scene, which is much faster than loading the bundle again. */
export interface PreviewPage {
  page: Page;
  /** Console errors and exceptions since the app last started. */
  errors: string[];
  stopApp(): Promise<void>;
  startApp(path: string, storage: Record<string, string>): Promise<void>;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
    ],
  });
}

async function injectApiFault(
  page: Page,
  apiUrl: string,
  apiFault: Variant['apiFault']
): Promise<void> {
  if (apiFault === 'offline') await page.route(`${apiUrl}/**`, route => route.abort());
  if (apiFault === 'stalled') await page.route(`${apiUrl}/api/**`, () => undefined);
  if (apiFault === 'failing') {
    const json = { error: { code: 'internal_error', message: 'Injected fault' } };
    await page.route(`${apiUrl}/api/**`, route =>
      route.fulfill({ status: 500, json, headers: { 'Access-Control-Allow-Origin': '*' } })
    );
  }
}

export async function openPreviewPage(
  browser: Browser,
  previewUrl: string,
  apiUrl: string,
  variant: Variant
): Promise<PreviewPage> {
  const { width, colorScheme, language = 'en', textScale = 1, apiFault } = variant;
  const previewSettings = {
    'preview/apiUrl': apiUrl,
    'preview/isFullWidth': 'true',
    'preview/fontScale': String(textScale),
    'preview/isRtl': String(language === 'ar'),
  };
  const page = await browser.newPage({
    viewport: { width, height: VIEWPORT_HEIGHT },
    colorScheme,
    locale: `${language}-US`,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: Object.entries(previewSettings).map(([name, value]) => ({ name, value })),
        },
      ],
    },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
      errors.push(message.text());
  });
  // React's development build would create a debugger task for every element.
  await page.addInitScript('delete console.createTask');
  // Hot reloading would restart the scene whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.goto(previewUrl, { timeout: LOAD_TIMEOUT_MS });
  await page
    .getByRole('heading')
    .last()
    .waitFor()
    .catch(() => {
      throw new Error(
        `The preview did not render: ${errors.join('\n') || 'see the bundler output'}`
      );
    });

  return {
    page,
    errors,
    async stopApp() {
      await page.evaluate(`dispatchEvent(new Event('preview:stop'))`);
      await page.waitForFunction(`document.getElementById('root').childElementCount === 0`);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.mouse.move(0, 0);
      await injectApiFault(page, apiUrl, apiFault);
    },
    async startApp(path, storage) {
      errors.length = 0;
      await page.evaluate(`
        localStorage.clear();
        Object.assign(localStorage, ${JSON.stringify({ ...previewSettings, ...storage })});
        history.replaceState(null, '', ${JSON.stringify(`/${path}`)});
        dispatchEvent(new Event('preview:start'));`);
    },
  };
}
