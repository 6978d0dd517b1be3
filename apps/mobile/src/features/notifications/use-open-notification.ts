import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AlertPress } from '../../platform/notifications';
import { useMarkNotificationReadMutation } from './endpoints';

const INBOX_PATH = '/notifications';

/** Returns a function that marks a notification read and opens its subject, or else the inbox. */
export function useOpenNotification(): (press: AlertPress) => void {
  const linkTo = useLinkTo();
  const [markRead] = useMarkNotificationReadMutation();
  return useCallback(
    ({ notificationId, path }) => {
      if (notificationId) void markRead(notificationId);
      try {
        linkTo(path ? `/${path.replace(/^\//, '')}` : INBOX_PATH);
      } catch {
        // The path names a screen that this version of the app does not have.
        linkTo(INBOX_PATH);
      }
    },
    [linkTo, markRead]
  );
}
