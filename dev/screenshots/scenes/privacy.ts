import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'privacy-data',
    user: {},
    path: 'profile/data',
    async interact({ page, press }) {
      await Promise.all([page.waitForEvent('download'), press('privacy:export.action')]);
    },
  },
  { name: 'privacy-delete', user: {}, path: 'profile/delete' },
];
