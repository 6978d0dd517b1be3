import { createSession } from '@steadykin/server/src/features/account/sessions';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'profile-main', user: 'caregiver', path: 'profile' },
  { name: 'profile-editor', user: 'caregiver', path: 'profile/edit' },
  {
    name: 'profile-devices',
    user: {},
    async path({ server, userId }) {
      await createSession(server.context, userId, 'Kitchen tablet');
      return 'profile/devices';
    },
  },
  { name: 'profile-about', user: 'caregiver', path: 'about' },
];
