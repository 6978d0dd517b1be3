import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'rbt-path',
    user: { role: 'rbt_applicant' },
    path: 'rbt/path',
    async interact({ pressControl }) {
      await pressControl('rbt-path:markDone');
    },
  },
];
