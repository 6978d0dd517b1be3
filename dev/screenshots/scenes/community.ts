import sharp from 'sharp';
import { getDemoId } from '../../server/community';
import { createSignedInUser } from '../../server/demo-users';
import type { Scene, SceneTools } from '../scene';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#f3e7d3"/><rect y="470" width="800" height="130" fill="#c9a678"/>
  <rect x="250" y="370" width="300" height="100" fill="#2a7f8e"/><rect x="290" y="270" width="220" height="100" fill="#e2a93b"/>
  <path d="M310 270h180l-90-120z" fill="#c8553d"/></svg>`;

async function createPost({ api }: SceneTools, fields: object): Promise<string> {
  const { data } = await api.post<{ id: string }>('/posts', { topic: 'general', ...fields });
  return data.id;
}

async function writePost({ page, getText, pressControl }: SceneTools, body: string): Promise<void> {
  await pressControl('community:rules.accept');
  await page.getByLabel(getText('community:compose.body')).fill(body);
}

const DEMO_POST_PATH = `posts/${getDemoId('post/0')}`;

export const scenes: Scene[] = [
  { name: 'community-feed', user: 'caregiver', path: 'community' },
  {
    name: 'community-filter',
    user: 'caregiver',
    path: 'community',
    interact: ({ pressControl }) => pressControl('community:filters.role'),
  },
  {
    name: 'community-search-empty',
    user: 'caregiver',
    path: 'community',
    async interact({ page, getText }) {
      await page.getByLabel(getText('community:feed.search')).fill('trampoline');
      await page.getByText(getText('community:feed.noMatchesTitle')).waitFor();
    },
  },
  { name: 'community-post', user: 'caregiver', path: DEMO_POST_PATH },
  {
    name: 'community-translated',
    user: 'caregiver',
    path: `posts/${getDemoId('post/5')}`,
    async interact({ page, getText, pressControl }) {
      await pressControl('community:translation.translate');
      await page.getByText(getText('community:translation.notice')).waitFor();
    },
  },
  {
    name: 'community-report',
    user: 'caregiver',
    path: DEMO_POST_PATH,
    async interact({ pressControl }) {
      await pressControl('community:menu.titles.post');
      await pressControl('community:menu.report');
      await pressControl('moderation:reasons.false_cure');
    },
  },
  { name: 'community-rules', user: 'caregiver', path: 'community-rules' },
  {
    name: 'community-new-post',
    user: {},
    path: 'new-post',
    interact: tools => writePost(tools, 'First haircut without tears today!'),
  },
  {
    name: 'community-photo',
    user: { displayName: 'Priya' },
    async path(tools) {
      const png = await sharp(Buffer.from(PHOTO_SVG)).png().toBuffer();
      const photo = `data:image/png;base64,${png.toString('base64')}`;
      await createPost(tools, { topic: 'wins', body: 'We took turns building this tower.', photo });
      return 'community';
    },
  },
  {
    name: 'community-pending-review',
    user: {},
    async path(tools) {
      const targetId = await createPost(tools, { body: 'Selling our old swing, message me.' });
      for (let reporterIndex = 0; reporterIndex < 3; reporterIndex++) {
        const { token } = await createSignedInUser(tools.server.context);
        await tools.api.post(
          '/reports',
          { targetType: 'post', targetId, reason: 'spam' },
          { headers: { Authorization: `Bearer ${token}` } }
        );
      }
      return `posts/${targetId}`;
    },
  },
  {
    name: 'community-crisis',
    user: {},
    path: 'new-post',
    async interact(tools) {
      await writePost(tools, 'My son is missing and I cannot find him anywhere.');
      await tools.pressControl('community:compose.submit');
      await tools.page.getByText(tools.getText('community:comments.empty')).waitFor();
    },
  },
];
