import type { DeviceSession } from '@steadykin/domain/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useSignOut } from '../account/use-sign-out';
import { useListDeviceSessionsQuery, useRevokeDeviceSessionMutation } from './endpoints';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatters();
  const requestConfirmation = useConfirm();
  const signOut = useSignOut();
  const query = useListDeviceSessionsQuery();
  const [revokeSession, { error }] = useRevokeDeviceSessionMutation();

  const getDeviceName = (session: DeviceSession): string =>
    session.deviceName ?? t('devices.unnamed');

  async function signOutDevice(session: DeviceSession): Promise<void> {
    if (session.isCurrent) return signOut();
    const isConfirmed = await requestConfirmation({
      title: t('devices.signOut', { name: getDeviceName(session) }),
      message: t('devices.signOutText'),
      confirmLabel: t('signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeSession(session.id);
  }

  return (
    <Screen title={t('devices.title')} onRefresh={query.refetch}>
      <AppText color="muted">{t('devices.text')}</AppText>
      <ErrorNotice error={error} />
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map(session => (
              <ListRow
                key={session.id}
                icon="cellphone"
                tone={session.isCurrent ? 'correct' : 'primary'}
                title={getDeviceName(session)}
                description={
                  session.isCurrent
                    ? t('devices.current')
                    : t('devices.lastUsed', { date: formatDate(session.lastUsedAt) })
                }
                trailing={
                  <IconButton
                    icon="logout"
                    color="primary"
                    label={t('devices.signOut', { name: getDeviceName(session) })}
                    onPress={() => signOutDevice(session)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
