import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { useNavigator } from '../../ui/navigation';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { selectCartUnitCount } from './cart-slice';

export function CartButton(): ReactElement {
  const { t } = useTranslation('commerce');
  const styles = useStyles();
  const { navigate } = useNavigator();
  const unitCount = useAppSelector(selectCartUnitCount);
  return (
    <Touchable
      label={t('cart.open', { unitCount })}
      onPress={() => navigate('Cart')}
      style={styles.button}
    >
      <Icon name="cart-outline" />
      {unitCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="small" color="onPrimary" isCentered allowFontScaling={false}>
            {unitCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: { alignItems: 'center', marginEnd: SPACING.xs },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    end: 0,
    minWidth: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
