import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/Button';
import { useNavigator } from '../../ui/navigation';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigator();
  return (
    <IconButton
      icon="bell-outline"
      color="text"
      label={t('notifications')}
      onPress={() => navigate('Notifications')}
    />
  );
}
