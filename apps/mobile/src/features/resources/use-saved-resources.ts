import { MAX_SAVED_RESOURCE_COUNT, type Resource } from '@steadykin/domain/resources';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { playSelectionHaptic } from '../../platform/haptics';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import type { QueryResult } from '../../ui/QueryView';
import { useToast } from '../../ui/toast';
import { useListSavedResourcesQuery } from './endpoints';
import { applySavedResourceChange, savedResourceWrite } from './saved-resource-write';

export interface SavedResources {
  /** The server's list with unsent changes applied. */
  query: QueryResult<Resource[]>;
  findSaved(id: string): Resource | undefined;
  toggleSaved(resource: Resource): void;
}

export function useSavedResources(): SavedResources {
  const { t } = useTranslation(['resources', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { currentData, error, isFetching, refetch } = useListSavedResourcesQuery();
  const entries = useAppSelector(savedResourceWrite.selectEntries);

  const savedResources = useMemo(() => {
    const changes = entries.filter(entry => !entry.rejection).map(entry => entry.payload);
    return changes.length > 0
      ? changes.reduce(applySavedResourceChange, currentData?.items ?? [])
      : currentData?.items;
  }, [currentData, entries]);

  function findSaved(id: string): Resource | undefined {
    return savedResources?.find(resource => resource.id === id);
  }

  function toggleSaved(resource: Resource): void {
    const isSaved = !findSaved(resource.id);
    if (isSaved && (savedResources?.length ?? 0) >= MAX_SAVED_RESOURCE_COUNT)
      return showToast(t('errors.saved_resource_limit'));
    playSelectionHaptic();
    dispatch(savedResourceWrite.enqueue({ resource, isSaved }));
    if (isSaved) showToast(t('saved.added'));
    else
      showToast(t('saved.removed'), {
        label: t('common:undo'),
        onPress: () => dispatch(savedResourceWrite.enqueue({ resource, isSaved: true })),
      });
  }

  return {
    query: { currentData: savedResources, error, isFetching, refetch },
    findSaved,
    toggleSaved,
  };
}
