import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { outboxEntryRemoved } from '../../sync/outbox';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { StaleNotice, useIsStale } from '../../ui/StaleNotice';
import { ResourceCard } from './ResourceCard';
import { savedResourceWrite } from './saved-resource-write';
import { useSavedResources } from './use-saved-resources';

export function SavedResourcesScreen(): ReactElement {
  const { t } = useTranslation(['resources', 'common']);
  const { navigate } = useNavigator();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const savedResources = useSavedResources();
  const isStale = useIsStale(savedResources.query);
  const rejectedEntries = useAppSelector(savedResourceWrite.selectEntries).filter(
    entry => entry.rejection
  );

  const rejectionNotices = rejectedEntries.map(({ id, payload, rejection }) => (
    <Notice
      key={id}
      tone="urgent"
      icon="alert-circle-outline"
      text={`${t('saved.rejected', { name: payload.resource.name })} ${getErrorText(rejection)}`}
    >
      <Button
        label={t('common:close')}
        variant="outlined"
        onPress={() => dispatch(outboxEntryRemoved(id))}
      />
    </Notice>
  ));

  return (
    <Screen title={t('saved.title')} isScrollable={false}>
      <List
        data={savedResources.query.currentData}
        keyExtractor={resource => resource.id}
        renderItem={({ item }) => <ResourceCard resource={item} savedResources={savedResources} />}
        ListHeaderComponent={
          isStale || rejectionNotices.length > 0 ? (
            <Column>
              <StaleNotice query={savedResources.query} />
              {rejectionNotices}
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={savedResources.query}>
            {() => (
              <EmptyState
                icon="bookmark-outline"
                title={t('saved.emptyTitle')}
                text={t('saved.emptyText')}
                action={{ label: t('findHelp'), onPress: () => navigate('Resources') }}
              />
            )}
          </QueryView>
        }
        onRefresh={savedResources.query.refetch}
      />
    </Screen>
  );
}
