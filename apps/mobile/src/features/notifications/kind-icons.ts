import type { NotificationKind } from '@steadykin/domain/notifications';
import type { IconName } from '../../ui/Icon';

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  tip: 'white-balance-sunny',
  news: 'newspaper-variant-outline',
  community: 'comment-outline',
  path: 'school-outline',
  order: 'package-variant-closed',
  system: 'bullhorn-outline',
};
