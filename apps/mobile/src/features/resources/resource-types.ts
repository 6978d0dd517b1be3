import type { ResourceType } from '@steadykin/domain/resources';
import type { IconName } from '../../ui/Icon';

export const RESOURCE_TYPE_ICONS: Record<ResourceType, IconName> = {
  service: 'account-voice',
  aba_agency: 'hand-heart-outline',
  school: 'school-outline',
  certification: 'certificate-outline',
  government_programme: 'bank-outline',
};
