import { getLocalDate } from '@steadykin/domain';
import {
  childProfileInputSchema,
  getAgeMonths,
  type ChildProfile,
} from '@steadykin/domain/child-profiles';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '../../platform/device-locale';
import { createId } from '../../platform/ids';
import { useAppDispatch } from '../../sync/store-types';
import { childProfileWriter } from './endpoints';

const MONTHS_PER_YEAR = 12;
const TODDLER_MAX_AGE_MONTHS = 24;

export function getCurrentAgeMonths(birthMonth: string): number {
  return getAgeMonths(birthMonth, getLocalDate(new Date(), getDeviceTimeZone()));
}

export function useAgeText(birthMonth: string | null): string | undefined {
  const { t } = useTranslation('child-profiles');
  if (!birthMonth) return undefined;
  const ageMonths = Math.max(0, getCurrentAgeMonths(birthMonth));
  return ageMonths < TODDLER_MAX_AGE_MONTHS
    ? t('ageMonths', { count: ageMonths })
    : t('ageYears', { count: Math.floor(ageMonths / MONTHS_PER_YEAR) });
}

/** Returns a function that queues a profile with a default nickname, so that no form is needed first. */
export function useCreateDefaultChild(): () => ChildProfile {
  const { t } = useTranslation('child-profiles');
  const dispatch = useAppDispatch();
  return () => {
    const profile = {
      id: createId(),
      ...childProfileInputSchema.parse({ nickname: t('defaultNickname') }),
    };
    dispatch(childProfileWriter.saveRecord(profile));
    return profile;
  };
}
