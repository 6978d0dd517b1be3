import { skipToken } from '@reduxjs/toolkit/query';
import bundledNumbers from '@steadykin/content/crisis-numbers.json';
import {
  CRISIS_NUMBER_KINDS,
  crisisNumberSchema,
  type CrisisNumber,
} from '@steadykin/domain/crisis-support';
import { useMemo } from 'react';
import { useAppSelector } from '../../sync/store-types';
import { useListCrisisNumbersQuery } from './endpoints';

const REFETCH_AFTER_SEC = 60;

/** The numbers of the chosen country, most urgent first. It never waits for the network. */
export function useCrisisNumbers(): CrisisNumber[] {
  const country = useAppSelector(state => state.preferences.country);
  const serverNumbers = useListCrisisNumbersQuery(country ?? skipToken, {
    refetchOnMountOrArgChange: REFETCH_AFTER_SEC,
  }).currentData?.items;
  return useMemo(() => {
    const numbers =
      serverNumbers ??
      bundledNumbers
        .filter(item => item.country === country)
        .map(item => crisisNumberSchema.parse(item));
    return CRISIS_NUMBER_KINDS.flatMap(kind => numbers.filter(item => item.kind === kind));
  }, [country, serverNumbers]);
}

export function createDialUrl(scheme: 'tel' | 'sms', { number }: CrisisNumber): string {
  return `${scheme}:${number.replace(/[ -]/g, '')}`;
}

/** Isolates the digits, which a right-to-left paragraph would otherwise reorder by group. */
export function formatPhoneNumber({ number }: CrisisNumber): string {
  return number.includes(' ') ? `\u2066${number}\u2069` : number;
}
