import {
  childProfileInputSchema,
  getAgeMonths,
  type ChildProfile,
} from '@steadykin/domain/child-profiles';
import { useTranslation } from 'react-i18next';
import { getDeviceDate } from '../../platform/device-locale';

export const EMPTY_CHILD_DETAILS = {
  nickname: '',
  birthMonth: null,
  communication: '',
  sensitivities: '',
  interests: '',
  calmingStrategies: '',
};

const MONTHS_PER_YEAR = 12;
const TODDLER_MAX_AGE_MONTHS = 24;

export function getCurrentAgeMonths(birthMonth: string): number {
  return getAgeMonths(birthMonth, getDeviceDate());
}

export function useAgeText(birthMonth: string | null): string | undefined {
  const { t } = useTranslation('child-profiles');
  if (!birthMonth) return undefined;
  const ageMonths = Math.max(0, getCurrentAgeMonths(birthMonth));
  return ageMonths < TODDLER_MAX_AGE_MONTHS
    ? t('ageMonths', { count: ageMonths })
    : t('ageYears', { count: Math.floor(ageMonths / MONTHS_PER_YEAR) });
}

/** Applies `details` to `profile`, or to a new profile with the default values. */
export function mergeChildProfile(
  profile: ChildProfile | undefined,
  details: Pick<ChildProfile, 'id' | 'nickname'> & Partial<ChildProfile>
): ChildProfile {
  return { ...childProfileInputSchema.parse({ ...profile, ...details }), id: details.id };
}
