import type { Scene, SceneTools } from '../scene';

async function askQuestion(
  { page, getText, pressControl }: SceneTools,
  text: string
): Promise<void> {
  await page.getByLabel(getText('chat:placeholder')).fill(text);
  await pressControl('chat:send');
  await page.getByTestId('suggestion').nth(2).waitFor({ state: 'attached' });
  await page.getByLabel(getText('chat:copy')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'chat-list-empty', user: {}, path: 'ask' },
  { name: 'chat-new', user: {}, path: 'conversation' },
  {
    name: 'chat-reply',
    user: {},
    path: 'conversation',
    interact: tools => askQuestion(tools, tools.getText('chat:starters.meltdowns')),
  },
  {
    name: 'chat-follow-ups',
    user: {},
    path: 'conversation',
    async interact(tools) {
      await askQuestion(tools, tools.getText('chat:starters.meltdowns'));
      await tools.page.getByTestId('suggestion').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'chat-crisis',
    user: {},
    path: 'conversation',
    interact: tools => askQuestion(tools, "My son got out and I can't find him anywhere"),
  },
  {
    name: 'chat-list',
    user: {},
    async path({ api }) {
      for (const title of ['Bedtime takes two hours', 'How do I handle meltdowns?']) {
        const { data } = await api.post<{ id: string }>('/conversations', {});
        await api.patch(`/conversations/${data.id}`, { title });
      }
      return 'ask';
    },
  },
];
