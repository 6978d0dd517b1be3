import {
  getLocalMinute,
  isPrivateKind,
  isQuietMinute,
  isReminderKind,
  type PushMessage,
} from '@steadykin/domain/notifications';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '../../platform/device-locale';
import type { AlertPress } from '../../platform/notifications';
import { useServices } from '../../platform/services';
import { selectIsForeground } from '../../sync/connection';
import { useSocket } from '../../sync/socket';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { useToast } from '../../ui/toast';
import {
  notificationsApi,
  useGetAlertPermissionQuery,
  useGetInboxSummaryQuery,
  useGetNotificationPreferencesQuery,
  useRegisterPushTokenMutation,
} from './endpoints';
import { useOpenNotification } from './use-open-notification';

type PresentAlert = (message: PushMessage) => void;

/** Returns a function that shows a message once: as a toast in the app, as an alert outside it. */
function usePresentAlert(): PresentAlert {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const showToast = useToast();
  const openNotification = useOpenNotification();
  const isForeground = useAppSelector(selectIsForeground);
  const { data: hasPermission } = useGetAlertPermissionQuery();
  const { data: preferences } = useGetNotificationPreferencesQuery();
  const presentedIds = useRef(new Set<string>());

  return ({ id, kind, title, body, path }) => {
    if (isReminderKind(kind) || presentedIds.current.has(id)) return;
    const localMinute = getLocalMinute(new Date(), getDeviceTimeZone());
    if (isForeground) {
      const onPress = (): void => openNotification({ notificationId: id, path });
      showToast(title, { label: t('open'), onPress });
    } else if (hasPermission && preferences && !isQuietMinute(localMinute, preferences)) {
      const text = isPrivateKind(kind)
        ? { title: t(`privateAlerts.${kind}`), body: t('privateAlerts.body') }
        : { title, body };
      const alert = { ...text, id, kind, path, channelName: t(`kinds.${kind}.title`) };
      // The notification remains in the inbox if the system refuses the alert.
      notifier.displayAlert(alert).catch(() => undefined);
    } else {
      return;
    }
    presentedIds.current.add(id);
  };
}

/** Refetches the inbox on the server's signal, and presents a notification that is new. */
function useLiveInbox(presentAlert: PresentAlert): void {
  const dispatch = useAppDispatch();
  const socket = useSocket();
  const { data: summary } = useGetInboxSummaryQuery();
  const newestCreatedAt = useRef<string>(undefined);
  const handleArrival = useEffectEvent(presentAlert);

  useEffect(() => {
    const refetchInbox = (): void => void dispatch(notificationsApi.util.invalidateTags(['Inbox']));
    // Signals sent while the socket was down are lost.
    socket.on('notifications:changed', refetchInbox).on('connect', refetchInbox);
    return () =>
      void socket.off('notifications:changed', refetchInbox).off('connect', refetchInbox);
  }, [socket, dispatch]);

  useEffect(() => {
    if (!summary) return;
    const { latestUnread } = summary;
    if (newestCreatedAt.current === undefined) {
      newestCreatedAt.current = latestUnread?.createdAt ?? '';
    } else if (latestUnread && latestUnread.createdAt > newestCreatedAt.current) {
      newestCreatedAt.current = latestUnread.createdAt;
      handleArrival(latestUnread);
    }
  }, [summary]);
}

function usePushMessages(presentAlert: PresentAlert): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const { data: hasPermission } = useGetAlertPermissionQuery();
  const canRegister = useAppSelector(
    ({ connection }) => connection.isOnline && connection.isForeground
  );
  const [registerPushToken] = useRegisterPushTokenMutation();
  const handleMessage = useEffectEvent((message: PushMessage) => {
    dispatch(notificationsApi.util.invalidateTags(['Inbox']));
    presentAlert(message);
  });

  // Runs at every return to the foreground, which retries a failure and follows a rotated token.
  useEffect(() => {
    if (!push || !hasPermission || !canRegister) return;
    const registerDevice = async (): Promise<void> => {
      if (await push.requestPermission()) await registerPushToken(await push.getToken());
    };
    registerDevice().catch(() => undefined);
  }, [push, hasPermission, canRegister, registerPushToken]);

  useEffect(
    () => (hasPermission ? push?.onMessage(message => handleMessage(message)) : undefined),
    [push, hasPermission]
  );
}

function useAlertPresses(): void {
  const { notifier } = useServices();
  const { data: hasPermission } = useGetAlertPermissionQuery();
  const handlePress = useEffectEvent<(press: AlertPress) => void>(useOpenNotification());
  useEffect(
    () => (hasPermission ? notifier.onAlertPress(press => handlePress(press)) : undefined),
    [notifier, hasPermission]
  );
}

export function NotificationEffects(): null {
  const presentAlert = usePresentAlert();
  useLiveInbox(presentAlert);
  usePushMessages(presentAlert);
  useAlertPresses();
  return null;
}
