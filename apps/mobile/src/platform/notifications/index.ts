import type { NotificationKind, PushMessage, ReminderKind } from '@steadykin/domain/notifications';

/** A system notification. Its text may show on the lock screen. */
export interface DeviceAlert extends PushMessage {
  /** The name of the kind in Android's notification settings. */
  channelName: string;
}

export interface ScheduledAlert extends DeviceAlert {
  kind: ReminderKind;
  triggerAtMs: number;
}

export interface AlertPress {
  /** The id of the inbox notification, or null for an alert that the device scheduled. */
  notificationId: string | null;
  path: string | null;
}

/** Displays and schedules system notifications. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  displayAlert(alert: DeviceAlert): Promise<void>;
  /** Replaces every pending alert of `kind`. */
  replaceScheduledAlerts(kind: NotificationKind, alerts: ScheduledAlert[]): Promise<void>;
  /** Removes pending and displayed alerts. */
  cancelAllAlerts(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  onAlertPress(listener: (press: AlertPress) => void): () => void;
}

/** The operator's push service. */
export interface Push {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** Reports messages that arrive while the app is running. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export interface NotificationServices {
  notifier: Notifier;
  push?: Push;
}
