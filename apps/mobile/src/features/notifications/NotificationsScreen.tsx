import type { Notification } from '@steadykin/domain/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from './endpoints';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './use-open-notification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { navigate } = useNavigator();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const openNotification = useOpenNotification();
  const query = useListNotificationsInfiniteQuery();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead, { isLoading: isMarkingAll }] = useMarkAllNotificationsReadMutation();
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];

  const openSettings = (): void => navigate('NotificationSettings');
  const reportFailure = ({ error }: { error?: unknown }): void => {
    if (error) showToast(getErrorText(error));
  };
  function openRow({ id, path, read }: Notification): void {
    if (path) openNotification({ notificationId: read ? null : id, path });
    else if (!read) void markRead(id).then(reportFailure);
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerAction={
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={openSettings} />
      }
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
      <List
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openRow(item)} />
        )}
        pagination={query}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="bell-outline"
                title={t('empty.title')}
                text={t('empty.text')}
                action={{ label: t('empty.action'), onPress: openSettings }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
