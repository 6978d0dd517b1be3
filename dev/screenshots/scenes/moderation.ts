import { getDemoId } from '../../server/community';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'moderation-blocked-users-empty', user: {}, path: 'blocked-users' },
  {
    name: 'moderation-blocked-users',
    user: {},
    async path({ api }) {
      await api.put(`/blocks/${getDemoId('camille')}`);
      return 'blocked-users';
    },
  },
];
