import type { AppFeature } from '../../ui/feature';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { reportWrite } from './report-write';

declare module '../../ui/navigation' {
  interface RouteParams {
    BlockedUsers: undefined;
  }
}

export const moderationFeature: AppFeature = {
  screens: { BlockedUsers: { path: 'blocked-users', getComponent: () => BlockedUsersScreen } },
  getOutboxHandlers: () => [reportWrite],
};
