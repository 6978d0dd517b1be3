import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { useNavigator } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';

/** Shown for a deep link that names no record type. */
export function UnknownTypeScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { replace } = useNavigator();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="link-off"
        title={t('common:errors.not_found')}
        action={{ label: t('tabs.overview'), onPress: () => replace('Admin') }}
      />
    </Screen>
  );
}
