import type { Scene, SceneTools } from '../scene';

export async function createSampleChild({ api }: SceneTools): Promise<string> {
  const { data } = await api.post<{ id: string }>('/child-profiles', {
    nickname: 'Leo',
    birthMonth: '2020-04',
    communication: 'Short phrases and a picture app. Needs ten seconds to answer.',
    sensitivities: 'Sirens, hand dryers, being touched without warning',
    interests: 'Trains, fountains and maps',
    calmingStrategies: 'His blue headphones, counting backward, a quiet corner',
  });
  return data.id;
}

export const scenes: Scene[] = [
  { name: 'child-profiles-empty', user: {}, path: 'children' },
  {
    name: 'child-profiles-list',
    user: {},
    async path(tools) {
      await createSampleChild(tools);
      return 'children';
    },
  },
  {
    name: 'child-profiles-editor',
    user: {},
    path: async tools => `children/edit/${await createSampleChild(tools)}`,
  },
];
