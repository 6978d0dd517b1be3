import { useIsFocused } from '@react-navigation/native';
import type { StudyProgress } from '@steadykin/domain/rbt-study';
import { useEffect } from 'react';
import type { QueryResult } from '../../ui/QueryView';
import { useGetStudyProgressQuery } from './endpoints';

/** Refetches whenever the screen regains focus, because any answer changes the progress. */
export function useStudyProgress(): QueryResult<StudyProgress> {
  const query = useGetStudyProgressQuery();
  const isFocused = useIsFocused();
  const { refetch } = query;
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, refetch]);
  return query;
}
