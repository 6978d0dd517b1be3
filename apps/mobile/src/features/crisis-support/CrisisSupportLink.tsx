import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { Touchable } from '../../ui/Touchable';

/** Shown wherever the detector could have missed an emergency. */
export function CrisisSupportLink(): ReactElement {
  const { t } = useTranslation('crisis-support');
  const { navigate } = useNavigator();
  return (
    <Touchable role="link" label={t('link')} onPress={() => navigate('CrisisSupport')}>
      <Row>
        <Icon name="lifebuoy" size={20} color="urgent" />
        <AppText variant="label" color="urgent">
          {t('link')}
        </AppText>
      </Row>
    </Touchable>
  );
}
