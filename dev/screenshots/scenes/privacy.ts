import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'privacy-data',
    user: {},
    path: 'profile/data',
    async interact({ page, pressControl }) {
      await Promise.all([page.waitForEvent('download'), pressControl('privacy:export.action')]);
    },
  },
  { name: 'privacy-delete', user: {}, path: 'profile/delete' },
];
