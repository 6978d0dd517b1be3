import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../../sync/store-types';
import { useListCrisisNumbersQuery } from './endpoints';

/** Stores staff corrections ahead of need, since an emergency may happen offline. */
export function CrisisNumberSync(): null {
  useListCrisisNumbersQuery(useAppSelector(state => state.preferences.country) ?? skipToken, {
    refetchOnFocus: false,
  });
  return null;
}
