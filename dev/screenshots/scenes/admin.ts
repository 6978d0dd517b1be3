import { feedback } from '@steadykin/server/src/features/help-center/tables';
import { orders } from '@steadykin/server/src/features/commerce/tables';
import axios from 'axios';
import { createSignedInUser } from '../../server/demo-users';
import type { Scene, SceneTools } from '../scene';

const MIN_TABLET_WIDTH = 768;

const FLASHCARD_SHEET = `Task,Term,Definition
A.1,Whole-interval recording,Marks an interval only if the behavior lasts all of it.
A.2,Momentary time sampling,Checks for the behavior at the end of each interval.
Z.9,Scatterplot,Shows when in the day a behavior happens.
C.3,Prompt fading,
`;

function openFirstRecord(
  type: string,
  query = 'sort=title'
): (tools: SceneTools) => Promise<string> {
  return async ({ api }) => {
    const { data } = await api.get(`/admin/records/${type}?${query}`);
    return `admin/records/${type}/${data.items[0].id}`;
  };
}

async function createMember({ server }: SceneTools, displayName: string) {
  const { user, token } = await createSignedInUser(server.context, { displayName });
  return {
    user,
    api: axios.create({
      baseURL: `${server.url}/api`,
      headers: { Authorization: `Bearer ${token}` },
    }),
  };
}

async function createReports(tools: SceneTools): Promise<string> {
  if ((await tools.api.get('/admin/reports')).data.items.length > 0) return 'admin/reports';
  const author = await createMember(tools, 'Morgan');
  const { data: post } = await author.api.post('/posts', {
    topic: 'general',
    body: 'Selling my coaching course, half price this week only. Message me to join!',
  });
  for (const report of [
    { reason: 'spam', note: 'Posted under three of my questions too.' },
    { reason: 'spam' },
    { reason: 'other' },
  ]) {
    const reporter = await createMember(tools, 'Jamie');
    await reporter.api.post('/reports', { targetType: 'post', targetId: post.id, ...report });
  }
  const { data: questions } = await tools.api.get('/admin/records/questions');
  await author.api.post('/reports', {
    targetType: 'question',
    targetId: questions.items[0].id,
    reason: 'unclear',
  });
  return 'admin/reports';
}

async function createFeedback(tools: SceneTools): Promise<string> {
  const { user } = await createMember(tools, 'Priya');
  await tools.server.context.db.insert(feedback).values([
    {
      userId: user.id,
      kind: 'suggestion',
      rating: 4,
      text: 'The picture routines help a lot. Could you add one for swimming?',
    },
    {
      userId: user.id,
      kind: 'contact',
      subject: 'Change my address',
      text: 'I moved after I placed my order.',
      replyAddress: 'priya@example.com',
    },
  ]);
  return 'admin/feedback';
}

async function createOrder(tools: SceneTools): Promise<string> {
  const { user } = await createMember(tools, 'Priya');
  await tools.server.context.db.insert(orders).values({
    userId: user.id,
    items: [{ productId: crypto.randomUUID(), name: 'Visual timer', qty: 2, priceMinor: 1899 }],
    shippingFeeMinor: 0,
    totalMinor: 3798,
    currency: 'USD',
    state: 'paid',
    shippingAddressText: 'Priya Example\n12 Example Street\nRaleigh NC 27607\nUS',
    shippingCountry: 'US',
    reservedUntil: new Date().toISOString(),
  });
  return 'admin/orders';
}

async function grantPremium(tools: SceneTools): Promise<void> {
  const { user } = await createMember(tools, 'Priya');
  await tools.api.put(`/admin/accounts/${user.id}/premium`, {
    expiresAt: new Date(Date.now() + 90 * 86_400_000).toISOString(),
  });
}

async function chooseFile(
  { page, pressControl }: SceneTools,
  buttonKey: string,
  file: string | { name: string; mimeType: string; buffer: Buffer }
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(buttonKey)]);
  await chooser.setFiles(file);
}

async function previewImport(tools: SceneTools): Promise<void> {
  await chooseFile(tools, 'admin:import.choose', {
    name: 'flashcards.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(FLASHCARD_SHEET),
  });
  await tools.page.getByText(tools.getText('admin:import.problems')).waitFor();
}

/** A wide screen has no Preview button, because it shows the preview beside the form. */
async function openPreview({ page, getText, pressControl }: SceneTools): Promise<void> {
  if ((page.viewportSize()?.width ?? 0) < MIN_TABLET_WIDTH)
    await pressControl('admin:editor.preview');
  await page.getByText(getText('admin:editor.previewTitle')).waitFor();
}

const staffScenes: Omit<Scene, 'user'>[] = [
  { name: 'admin-overview', path: tools => createReports(tools).then(() => 'admin') },
  {
    name: 'admin-manage',
    path: 'admin',
    interact: ({ page, getText }) =>
      page.getByRole('tab', { name: getText('admin:tabs.manage') }).click(),
  },
  { name: 'admin-list-questions', path: 'admin/records/questions' },
  { name: 'admin-list-products', path: 'admin/records/products' },
  { name: 'admin-list-steps', path: 'admin/records/path-steps' },
  { name: 'admin-form-guide', path: openFirstRecord('guides') },
  { name: 'admin-form-question', path: openFirstRecord('questions') },
  { name: 'admin-form-product', path: openFirstRecord('products') },
  {
    name: 'admin-form-video',
    path: 'admin/new/videos',
    async interact(tools) {
      await chooseFile(
        tools,
        'admin:upload.chooseVideo',
        'packages/content/data/lessons/media/calm-corner.mp4'
      );
      await tools.page.getByText(tools.getText('admin:upload.videoReady')).waitFor();
      await tools.page
        .getByLabel(tools.getText('admin:fields.durationSec'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'admin-form-errors',
    path: 'admin/new/resources',
    async interact({ page, getText, pressControl }) {
      await page
        .getByLabel(getText('admin:fields.addressText'), { exact: true })
        .fill('12 Example Street, Raleigh, NC 27607');
      await pressControl('admin:form.locate');
      await page.waitForFunction(
        `[...document.querySelectorAll('input')].some(input => input.value.startsWith('35.'))`
      );
      await pressControl('admin:editor.publish');
      await page.getByRole('alert').first().waitFor();
    },
  },
  ...['videos', 'flashcards', 'resources', 'programmes', 'products'].map(type => ({
    name: `admin-preview-${type}`,
    path: openFirstRecord(type),
    interact: openPreview,
  })),
  { name: 'admin-reports', path: createReports },
  { name: 'admin-feedback', path: createFeedback },
  { name: 'admin-orders', path: createOrder },
  { name: 'admin-accounts', path: tools => grantPremium(tools).then(() => 'admin/accounts') },
  { name: 'admin-announcement', path: 'admin/announcement' },
  { name: 'admin-audit', path: tools => grantPremium(tools).then(() => 'admin/audit') },
  { name: 'admin-import-preview', path: 'admin/import/flashcards', interact: previewImport },
  {
    name: 'admin-import-columns',
    path: 'admin/import/flashcards',
    async interact(tools) {
      await previewImport(tools);
      await tools.page.getByRole('tab', { name: tools.getText('admin:import.columns') }).click();
    },
  },
];

export const scenes: Scene[] = staffScenes.map(scene => ({ ...scene, user: 'staff' }));
