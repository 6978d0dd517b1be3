import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { Avatar } from '../../ui/Avatar';
import { useNavigator } from '../../ui/navigation';
import { Touchable } from '../../ui/Touchable';

export function ProfileButton(): ReactElement {
  const { t } = useTranslation('account');
  const { navigate } = useNavigator();
  const displayName = useAppSelector(state => state.session.user?.displayName ?? '');
  return (
    <Touchable
      label={t('profile')}
      onPress={() => navigate('Profile')}
      style={{ alignItems: 'center' }}
    >
      <Avatar name={displayName} />
    </Touchable>
  );
}
