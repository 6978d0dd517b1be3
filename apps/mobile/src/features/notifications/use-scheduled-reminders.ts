import {
  deferPastQuietHours,
  getLocalInstant,
  REMINDER_TIME_FIELDS,
  type NotificationPreferences,
  type ReminderKind,
} from '@steadykin/domain/notifications';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '../../platform/device-locale';
import type { ScheduledAlert } from '../../platform/notifications';
import { useServices } from '../../platform/services';
import { selectIsForeground } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { useGetAlertPermissionQuery, useGetNotificationPreferencesQuery } from './endpoints';

// The system refuses a trigger whose time passes while it is being scheduled.
const MIN_LEAD_TIME_MS = 5000;

/** Its text may show on the lock screen, so it must hold nothing private. */
export interface Reminder {
  /** The local date, as YYYY-MM-DD. The user's preferences give the time. */
  date: string;
  title: string;
  body: string;
  /** The deep link path that a press opens. */
  path: string;
}

function createScheduledAlerts(
  kind: ReminderKind,
  channelName: string,
  reminders: Reminder[],
  preferences: NotificationPreferences
): ScheduledAlert[] {
  if (preferences.mutedKinds.includes(kind)) return [];
  const timeZone = getDeviceTimeZone();
  return reminders
    .map(({ date, ...content }) => {
      const chosenTime = getLocalInstant(date, preferences[REMINDER_TIME_FIELDS[kind]], timeZone);
      const triggerAtMs = deferPastQuietHours(chosenTime, timeZone, preferences).getTime();
      return { ...content, id: date, kind, channelName, triggerAtMs };
    })
    .filter(alert => alert.triggerAtMs > Date.now() + MIN_LEAD_TIME_MS);
}

/**
 * Keeps the device's schedule for `kind` equal to `reminders`, subject to the permission and the
 * user's preferences. Call it once for each kind, from a `SessionEffects` component. An empty list
 * cancels the reminders; `undefined` leaves them. The list need not be memoized.
 */
export function useScheduledReminders(kind: ReminderKind, reminders: Reminder[] | undefined): void {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const { data: hasPermission } = useGetAlertPermissionQuery();
  const { data: preferences } = useGetNotificationPreferencesQuery();
  // The time zone may have changed while the app was in the background.
  const isForeground = useAppSelector(selectIsForeground);
  const channelName = t(`kinds.${kind}.title`);
  const remindersJson = reminders && JSON.stringify(reminders);

  useEffect(() => {
    if (!isForeground || !hasPermission || !preferences || !remindersJson) return;
    const currentReminders = JSON.parse(remindersJson) as Reminder[];
    const alerts = createScheduledAlerts(kind, channelName, currentReminders, preferences);
    // A failure leaves the inbox, and the next return to the foreground tries again.
    notifier.replaceScheduledAlerts(kind, alerts).catch(() => undefined);
  }, [kind, channelName, remindersJson, preferences, hasPermission, isForeground, notifier]);
}
