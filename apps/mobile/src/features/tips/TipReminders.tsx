import { useTranslation } from 'react-i18next';
import { useGetAlertPermissionQuery } from '../notifications/endpoints';
import { useScheduledReminders } from '../notifications/use-scheduled-reminders';
import { useListDailyTipsQuery } from './endpoints';

/** Schedules the week's tips on the device, so that they arrive while the app is closed. */
export function TipReminders(): null {
  const { t } = useTranslation('tips');
  const { data: hasPermission } = useGetAlertPermissionQuery();
  const { data } = useListDailyTipsQuery(undefined, { skip: !hasPermission });
  useScheduledReminders(
    'tip',
    data?.items.map(({ id, date, text }) => ({
      date,
      title: t('today'),
      body: text,
      path: `tips/${id}`,
    }))
  );
  return null;
}
