import type {
  AlertPress,
  DeviceAlert,
  NotificationServices,
} from '@steadykin/mobile/src/platform/notifications';

const pressListeners = new Set<(press: AlertPress) => void>();
// A browser cannot schedule a notification, so these fire only while the page is open.
const timersByKind = new Map<string, number[]>();

function showNotification({ id, title, body, path }: DeviceAlert, isInInbox: boolean): void {
  new Notification(title, { body, tag: id }).onclick = () =>
    pressListeners.forEach(listener => listener({ notificationId: isInInbox ? id : null, path }));
}

function clearTimers(kind: string): void {
  timersByKind.get(kind)?.forEach(timer => clearTimeout(timer));
}

export const browserNotificationServices: NotificationServices = {
  notifier: {
    requestPermission: async () =>
      'Notification' in window && (await Notification.requestPermission()) === 'granted',
    hasPermission: async () => 'Notification' in window && Notification.permission === 'granted',
    displayAlert: async alert => showNotification(alert, true),
    async replaceScheduledAlerts(kind, alerts) {
      clearTimers(kind);
      const timers = alerts.map(alert =>
        window.setTimeout(() => showNotification(alert, false), alert.triggerAtMs - Date.now())
      );
      timersByKind.set(kind, timers);
    },
    cancelAllAlerts: async () => [...timersByKind.keys()].forEach(clearTimers),
    onAlertPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  },
};
