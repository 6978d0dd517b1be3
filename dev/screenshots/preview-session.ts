import { readFileSync } from 'node:fs';
import axios from 'axios';
import type { Page } from 'playwright-core';
import { createSignedInUser, DEMO_USERS } from '../server/demo-users';
import { startTemporaryDevServer, type DevServer } from '../server/dev-server';
import { startMetro } from '../server/metro';
import { findFreePort } from '../server/ports';
import { launchChromium, openPreviewPage, type PreviewPage } from './preview-page';
import type { Scene, SceneTools } from './scene';
import type { Variant } from './variants';

export interface PreviewSession {
  server: DevServer;
  /** Resolves once the scene has rendered. The page is reused by the next scene. */
  openScene(scene: Scene, variant: Variant): Promise<Pick<PreviewPage, 'page' | 'errors'>>;
  close(): Promise<void>;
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

async function waitForContent(page: Page, { apiFault }: Variant): Promise<void> {
  await page.locator('[role=heading]:visible, [role=button]:visible').first().waitFor();
  if (apiFault === 'stalled') return;
  await page.waitForFunction(
    `![...document.querySelectorAll('[data-testid=skeleton]')].some(node => node.checkVisibility())`
  );
}

async function renderScene(
  server: DevServer,
  preview: PreviewPage,
  scene: Scene,
  variant: Variant
): Promise<void> {
  const { page } = preview;
  const { language = 'en' } = variant;
  await preview.stopApp();
  const fields = typeof scene.user === 'string' ? DEMO_USERS[scene.user] : scene.user;
  const session = fields
    ? await createSignedInUser(server.context, { ...fields, language })
    : undefined;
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
    pressControl: key =>
      page
        .locator(
          `[role][aria-label^=${JSON.stringify(getText(key).split('{{')[0])}]:not([aria-hidden=true] *):visible`
        )
        .last()
        .click(),
  };

  const path = typeof scene.path === 'string' ? scene.path : await scene.path(tools);
  await preview.startApp(
    path,
    session
      ? {
          'secure/sessionToken': session.token,
          'device/user': JSON.stringify({ version: 1, value: session.user }),
        }
      : {}
  );
  await waitForContent(page, variant);
  await scene.interact?.(tools);
  await waitForContent(page, variant);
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
  let current: { variant: Variant; preview: PreviewPage } | undefined;

  return {
    server,
    async openScene(scene, variant) {
      if (current?.variant !== variant) {
        await current?.preview.page.close();
        current = {
          variant,
          preview: await openPreviewPage(browser, previewUrl, server.url, variant),
        };
      }
      const { preview } = current;
      await renderScene(server, preview, scene, variant).catch((error: unknown) =>
        preview.errors.push(String(error))
      );
      return preview;
    },
    async close() {
      metro?.close();
      await browser.close();
      await server.close();
    },
  };
}
