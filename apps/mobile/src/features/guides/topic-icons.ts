import type { GuideTopic } from '@steadykin/domain/guides';
import type { IconName } from '../../ui/Icon';

export const TOPIC_ICONS: Record<GuideTopic, IconName> = {
  behavior: 'weather-lightning-rainy',
  sensory: 'headphones',
  daily_living: 'home-heart',
  health: 'stethoscope',
  safety: 'shield-check-outline',
  communication: 'message-text-outline',
  social: 'account-multiple-outline',
  school: 'bag-personal-outline',
  diagnosis: 'clipboard-text-search-outline',
  treatment: 'hand-heart-outline',
  family: 'human-male-female-child',
  growing_up: 'sprout-outline',
  professional: 'briefcase-outline',
  rbt: 'school-outline',
};
