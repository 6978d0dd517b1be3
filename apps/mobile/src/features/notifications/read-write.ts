import type { AlertPress } from '../../platform/notifications';
import { defineOutboxWrite, ignoreNotFound } from '../../sync/outbox';
import { notificationsApi } from './endpoints';

/** Marks a notification read. A reminder that the device scheduled has no id, only its path. */
export const readWrite = defineOutboxWrite<AlertPress>({
  kind: 'notifications/read',
  async send({ notificationId, path }, sendRequest) {
    const request = notificationId
      ? { url: `/notifications/${notificationId}/read` }
      : { url: '/notifications/read-subject', data: { path } };
    await sendRequest({ method: 'post', ...request }).catch(ignoreNotFound);
  },
  onSent({ notificationId }, _result, { dispatch }) {
    dispatch(
      notificationsApi.util.updateQueryData('listNotifications', undefined, ({ pages }) => {
        const item = pages.flatMap(page => page.items).find(({ id }) => id === notificationId);
        if (item) item.read = true;
      })
    );
    dispatch(notificationsApi.util.invalidateTags(['Inbox']));
  },
});
