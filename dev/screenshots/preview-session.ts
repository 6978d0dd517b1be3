import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import axios from 'axios';
import { chromium, type Browser, type Page } from 'playwright-core';
import { createSignedInUser, DEMO_USERS } from '../server/demo-users';
import { startTemporaryDevServer, type DevServer } from '../server/dev-server';
import { startMetro } from '../server/metro';
import { findFreePort } from '../server/ports';
import type { Scene, SceneTools } from './scene';

export interface Variant {
  width: number;
  colorScheme?: 'dark';
  language?: string;
  textScale?: number;
}

export const VARIANTS = {
  light: { width: 390 },
  dark: { width: 390, colorScheme: 'dark' },
  arabic: { width: 390, language: 'ar' },
  spanish: { width: 390, language: 'es' },
  narrow: { width: 320 },
  'large-text': { width: 390, textScale: 2 },
  tablet: { width: 820 },
} satisfies Record<string, Variant>;

const VIEWPORT_HEIGHT = 844;
const ACTION_TIMEOUT_MS = 60_000;

export interface PreviewSession {
  server: DevServer;
  /** Resolves once the scene has rendered. `errors` collects console errors and exceptions. */
  openScene(scene: Scene, variant: Variant): Promise<{ page: Page; errors: string[] }>;
  close(): Promise<void>;
}

function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-gpu',
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,WebUIReloadButton,PreloadTopChromeWebUI',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
    ],
  });
}

function readInterfaceText(language: string, key: string): string {
  const [namespace, path = ''] = key.split(':');
  const catalog: unknown = JSON.parse(
    readFileSync(
      new URL(`../../apps/mobile/src/i18n/locales/${language}/${namespace}.json`, import.meta.url),
      'utf8'
    )
  );
  const text = path
    .split('.')
    .reduce((node, name) => (node as Record<string, unknown> | undefined)?.[name], catalog);
  if (typeof text !== 'string') throw new Error(`key must name an interface text; received ${key}`);
  return text;
}

async function waitForContent(page: Page): Promise<void> {
  await page.getByRole('heading').last().waitFor();
  await page.waitForFunction(
    `![...document.querySelectorAll('[data-testid=skeleton]')].some(node => node.checkVisibility())`
  );
}

/** Uses the running bundler at PREVIEW_URL, or else starts one. */
export async function startPreviewSession(): Promise<PreviewSession> {
  const metroPort = await findFreePort();
  const previewUrl = process.env.PREVIEW_URL ?? `http://localhost:${metroPort}`;
  const [server, browser, metro] = await Promise.all([
    startTemporaryDevServer({ STEADYKIN_ALLOWED_ORIGINS: previewUrl }),
    launchChromium(),
    process.env.PREVIEW_URL ? undefined : startMetro({ port: metroPort }),
  ]);
  // Every scene runs the same bundle, fetched once.
  let bundle: Promise<string> | undefined;

  async function openScene(
    scene: Scene,
    { width, colorScheme, language = 'en' }: Variant
  ): Promise<{ page: Page; errors: string[] }> {
    const fields = typeof scene.user === 'string' ? DEMO_USERS[scene.user] : scene.user;
    const session = fields
      ? await createSignedInUser(server.context, { ...fields, language })
      : undefined;
    const storage = {
      'preview/apiUrl': server.url,
      'preview/isFullWidth': 'true',
      'preview/isRtl': String(language === 'ar'),
      ...(session && {
        'secure/sessionToken': session.token,
        'device/user': JSON.stringify({ version: 1, value: session.user }),
      }),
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
            localStorage: Object.entries(storage).map(([name, value]) => ({ name, value })),
          },
        ],
      },
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      // Chromium logs each refused request, which a scene of an error state causes on purpose.
      if (
        message.type() === 'error' &&
        !/Failed to load resource|WebSocket connection/.test(message.text())
      )
        errors.push(message.text());
    });
    // Hot reloading would restart the scene whenever a source file changes.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await page.route(/index\.web.*\.bundle/, async route => {
      bundle ??= fetch(route.request().url()).then(async response => {
        if (!response.ok)
          throw new Error(
            `Metro answered ${response.status}: ${(await response.text()).slice(0, 1000)}`
          );
        return response.text();
      });
      await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: await bundle });
    });

    const getText = (key: string): string => readInterfaceText(language, key);
    const tools: SceneTools = {
      page,
      server,
      getText,
      userId: session?.user.id ?? '',
      api: axios.create({
        baseURL: `${server.url}/api`,
        headers: { Authorization: `Bearer ${session?.token}` },
      }),
      press: key =>
        page
          .locator(
            `[role][aria-label^=${JSON.stringify(getText(key).split('{{')[0])}]:not([aria-hidden=true] *):visible`
          )
          .last()
          .click(),
    };
    const path = typeof scene.path === 'string' ? scene.path : await scene.path(tools);
    try {
      await page.goto(`${previewUrl}/${path}`);
      await waitForContent(page);
      await scene.interact?.(tools);
      await waitForContent(page);
    } catch (error) {
      errors.push(String(error));
    }
    return { page, errors };
  }

  return {
    server,
    openScene,
    async close() {
      metro?.close();
      await browser.close();
      await server.close();
    },
  };
}
