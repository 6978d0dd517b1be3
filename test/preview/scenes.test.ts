import { afterAll, beforeAll, expect, test } from 'vitest';
import { startPreviewSession, type PreviewSession } from '../../dev/screenshots/preview-session';
import { loadScenes } from '../../dev/screenshots/scene';
import { VARIANTS } from '../../dev/screenshots/variants';

let session: PreviewSession;

beforeAll(async () => {
  session = await startPreviewSession();
});
afterAll(() => session?.close());

test('a newcomer signs in with the mailed code and reads a streamed reply', async () => {
  const { page } = await session.openScene(
    { name: 'welcome', user: null, path: '' },
    VARIANTS.light
  );
  await page.getByLabel('Email address').fill('sam@example.com');
  await page.getByLabel('Send me a code').click();
  await page.getByLabel('6-digit code').waitFor();
  const [mail] = await (await fetch(`${session.server.url}/dev/inbox.json`)).json();
  await page.getByLabel('6-digit code').fill(mail.text.match(/\d{6}/)[0]);
  await page.getByRole('tab', { name: 'Ask' }).click();
  await page.getByLabel('New chat').click();
  await page.getByLabel('Ask anything').fill('How do I handle meltdowns?');
  await page.getByLabel('Send', { exact: true }).click();
  await page.getByLabel('Guide: During a meltdown').waitFor();
  expect(await page.getByTestId('suggestion').count()).toBe(3);
});

test.each(await loadScenes())('$name opens with no error', async scene => {
  const { errors } = await session.openScene(scene, VARIANTS.light);
  expect(errors).toEqual([]);
});
