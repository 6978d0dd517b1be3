import { randomUUID } from 'node:crypto';
import type { Scene, SceneTools } from '../scene';

async function createSampleSchedule({ api, getText }: SceneTools): Promise<string> {
  const id = randomUUID();
  await api.put(`/visual-schedules/${id}`, {
    title: 'After school',
    kind: 'sequence',
    steps: ['washHands', 'snack', 'headphones', 'play'].map(symbol => ({
      id: randomUUID(),
      symbol,
      label: getText(`visual-schedules:symbols.${symbol}`),
      durationMin: symbol === 'snack' ? 1 : null,
    })),
  });
  return id;
}

export const scenes: Scene[] = [
  {
    name: 'visual-schedules-list',
    user: {},
    async path(tools) {
      await createSampleSchedule(tools);
      return 'routines';
    },
  },
  { name: 'visual-schedules-template', user: {}, path: 'routines/view/bedtime' },
  { name: 'visual-schedules-editor', user: {}, path: 'routines/edit/toothbrushing' },
  {
    name: 'visual-schedules-pictures',
    user: {},
    path: 'routines/edit',
    interact: ({ pressControl }) => pressControl('visual-schedules:editor.changePicture'),
  },
  {
    name: 'visual-schedules-player',
    user: {},
    path: async tools => `routines/play/${await createSampleSchedule(tools)}`,
    interact: ({ pressControl }) => pressControl('visual-schedules:player.markDone'),
  },
  { name: 'visual-schedules-first-then', user: {}, path: 'routines/play/first-then' },
];
