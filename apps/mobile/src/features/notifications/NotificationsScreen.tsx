import type { Notification } from '@steadykin/domain/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { useNavigator } from '../../ui/navigation';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from './endpoints';
import { NotificationRow } from './NotificationRow';
import { readWrite } from './read-write';
import { useOpenSubject } from './use-open-notification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { navigate } = useNavigator();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const openSubject = useOpenSubject();
  const query = useListNotificationsInfiniteQuery();
  const [markAllRead, { isLoading: isMarkingAll }] = useMarkAllNotificationsReadMutation();
  const unsentReadIds = useAppSelector(readWrite.selectEntries).map(
    entry => entry.payload.notificationId
  );
  const items = (query.currentData?.pages.flatMap(page => page.items) ?? []).map(item =>
    unsentReadIds.includes(item.id) ? { ...item, read: true } : item
  );

  const openSettings = (): void => navigate('NotificationSettings');
  const reportFailure = ({ error }: { error?: unknown }): void => {
    if (error) showToast(getErrorText(error));
  };
  function openRow({ id, path, read }: Notification): void {
    if (!read) dispatch(readWrite.enqueue({ notificationId: id, path }));
    if (path) openSubject(path);
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        items.some(item => !item.read) && (
          <Button
            variant="tonal"
            icon="check-all"
            label={t('markAllRead')}
            isBusy={isMarkingAll}
            onPress={() => void markAllRead().then(reportFailure)}
          />
        )
      }
    >
      <PagedList
        query={query}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openRow(item)} />
        )}
        ListHeaderComponent={
          items.length > 0 ? (
            <Button
              variant="text"
              icon="cog-outline"
              label={t('settings.title')}
              onPress={openSettings}
              style={{ alignSelf: 'flex-end' }}
            />
          ) : null
        }
        emptyState={{
          icon: 'bell-outline',
          title: t('empty.title'),
          text: t('empty.text'),
          action: { label: t('empty.action'), onPress: openSettings },
        }}
      />
    </Screen>
  );
}
