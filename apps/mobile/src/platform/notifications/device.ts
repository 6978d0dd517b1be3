import notifee, {
  AlarmType,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { AlertPress, DeviceAlert, Notifier, ScheduledAlert } from '.';

// Android 12 and earlier grant the permission without asking, so the opt-in is stored as well.
const OPT_IN_STORAGE_KEY = 'notifier/hasOptedIn';

let lastScheduleChange: Promise<unknown> = Promise.resolve();

/** Runs changes in order, so that a slow earlier one cannot restore cancelled alerts. */
function queueScheduleChange(change: () => Promise<void>): Promise<void> {
  const result = lastScheduleChange.then(change, change);
  lastScheduleChange = result;
  return result;
}

async function createNotification(alert: DeviceAlert, isInInbox: boolean): Promise<Notification> {
  const { id, kind, title, body, path, channelName } = alert;
  const visibility = AndroidVisibility.PRIVATE;
  return {
    id,
    title,
    body,
    data: { ...(path && { path }), ...(isInInbox && { notificationId: id }) },
    android: {
      channelId: await notifee.createChannel({ id: kind, name: channelName, visibility }),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: body ? { type: AndroidStyle.BIGTEXT, text: body } : undefined,
      onlyAlertOnce: true,
      visibility,
    },
    ios: { threadId: kind },
  };
}

async function scheduleAlert(alert: ScheduledAlert): Promise<void> {
  await notifee.createTriggerNotification(await createNotification(alert, false), {
    type: TriggerType.TIMESTAMP,
    timestamp: alert.triggerAtMs,
    // Inexact, so that it needs no exact-alarm permission, and still delivered in Doze.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

function toAlertPress({ data = {} }: Notification): AlertPress {
  return {
    notificationId: typeof data.notificationId === 'string' ? data.notificationId : null,
    path: typeof data.path === 'string' ? data.path : null,
  };
}

/**
 * Listens from the moment the bundle loads, as Notifee's headless task requires, and holds a press
 * until a signed-in user can open it.
 */
function createPressSubscription(): Notifier['onAlertPress'] {
  let currentListener: ((press: AlertPress) => void) | undefined;
  let pendingPress: Notification | undefined;
  function reportPress(notification: Notification | undefined): void {
    if (!notification) return;
    if (currentListener) currentListener(toAlertPress(notification));
    else pendingPress = notification;
  }
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }
  notifee.onForegroundEvent(event => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    currentListener = listener;
    reportPress(pendingPress);
    pendingPress = undefined;
    // iOS delivers the launching press as a foreground event.
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
    return () => (currentListener = undefined);
  };
}

export function createDeviceNotifier(): Notifier {
  return {
    async requestPermission() {
      await AsyncStorage.setItem(OPT_IN_STORAGE_KEY, 'true');
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async hasPermission() {
      if (!(await AsyncStorage.getItem(OPT_IN_STORAGE_KEY))) return false;
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async displayAlert(alert) {
      await notifee.displayNotification(await createNotification(alert, true));
    },
    replaceScheduledAlerts: (kind, alerts) =>
      queueScheduleChange(async () => {
        for (const { notification } of await notifee.getTriggerNotifications()) {
          if (notification.id?.startsWith(`${kind}:`))
            await notifee.cancelTriggerNotification(notification.id);
        }
        for (const alert of alerts) await scheduleAlert({ ...alert, id: `${kind}:${alert.id}` });
      }),
    cancelAllAlerts: () => queueScheduleChange(() => notifee.cancelAllNotifications()),
    onAlertPress: createPressSubscription(),
  };
}
