import {
  isQuietMinute,
  REMINDER_TIME_FIELDS,
  type NotificationKind,
  type NotificationPreferences,
} from '@steadykin/domain/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { useAppDispatch } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { Notice, PermissionNotice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import {
  saveNotificationPreferences,
  useGetAlertPermissionQuery,
  useGetNotificationPreferencesQuery,
  useRequestAlertPermissionMutation,
} from './endpoints';
import { HalfHourRow } from './HalfHourRow';
import { KIND_ICONS } from './kind-icons';

const REMINDER_KINDS = ['tip', 'path'] as const;
const UPDATE_KINDS = ['community', 'news', 'order', 'system'] as const;

function AlertPermissionPrompt(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { data: hasPermission } = useGetAlertPermissionQuery();
  const [requestPermission, { data: wasGranted }] = useRequestAlertPermissionMutation();
  if (hasPermission !== false) return null;
  if (wasGranted === false) return <PermissionNotice text={t('permission.denied')} />;
  return (
    <Notice icon="bell-off-outline" text={t('permission.off')}>
      <Button label={t('permission.turnOn')} onPress={() => void requestPermission()} />
    </Notice>
  );
}

function PreferenceRows({ preferences }: { preferences: NotificationPreferences }): ReactElement {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const { mutedKinds, hasQuietHours } = preferences;

  function saveChange(change: Partial<NotificationPreferences>): void {
    dispatch(saveNotificationPreferences({ ...preferences, ...change })).catch((error: unknown) =>
      showToast(getErrorText(error))
    );
  }

  const renderKindSwitch = (kind: NotificationKind): ReactElement => (
    <ChoiceRow
      key={kind}
      role="switch"
      icon={KIND_ICONS[kind]}
      title={t(`kinds.${kind}.title`)}
      description={t(`kinds.${kind}.description`)}
      isChecked={!mutedKinds.includes(kind)}
      onChange={isEnabled =>
        saveChange({
          mutedKinds: isEnabled
            ? mutedKinds.filter(muted => muted !== kind)
            : [...mutedKinds, kind],
        })
      }
    />
  );

  return (
    <>
      <Section title={t('settings.reminders')}>
        {REMINDER_KINDS.map(kind => {
          const field = REMINDER_TIME_FIELDS[kind];
          const isDeferred = isQuietMinute(preferences[field], preferences);
          return (
            <RowGroup key={kind}>
              {renderKindSwitch(kind)}
              {!mutedKinds.includes(kind) && (
                <HalfHourRow
                  title={t(`settings.${field}`)}
                  minute={preferences[field]}
                  note={isDeferred ? t('settings.deferred') : undefined}
                  onChange={minute => saveChange({ [field]: minute })}
                />
              )}
            </RowGroup>
          );
        })}
      </Section>
      <Section title={t('settings.updates')}>
        <RowGroup>{UPDATE_KINDS.map(renderKindSwitch)}</RowGroup>
      </Section>
      <Section title={t('settings.quietHours')}>
        <RowGroup>
          <ChoiceRow
            role="switch"
            icon="weather-night"
            title={t('settings.useQuietHours')}
            description={t('settings.quietHoursText')}
            isChecked={hasQuietHours}
            onChange={isEnabled => saveChange({ hasQuietHours: isEnabled })}
          />
          {hasQuietHours &&
            (['quietStartMinute', 'quietEndMinute'] as const).map(field => (
              <HalfHourRow
                key={field}
                title={t(`settings.${field}`)}
                minute={preferences[field]}
                onChange={minute => saveChange({ [field]: minute })}
              />
            ))}
        </RowGroup>
      </Section>
      <AppText variant="caption" color="muted">
        {t('settings.lockScreen')}
      </AppText>
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useGetNotificationPreferencesQuery();
  return (
    <Screen title={t('settings.title')}>
      <AlertPermissionPrompt />
      <QueryView query={query}>
        {preferences => <PreferenceRows preferences={preferences} />}
      </QueryView>
    </Screen>
  );
}
