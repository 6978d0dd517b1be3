import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface QuantityStepperProps {
  productName: string;
  quantity: number;
  maxQuantity: number;
  onChange(quantity: number): void;
}

export function QuantityStepper({
  productName,
  quantity,
  maxQuantity,
  onChange,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation('commerce');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="minus"
        color="primary"
        label={t('quantity.decrease', { name: productName })}
        isDisabled={quantity <= 1}
        onPress={() => onChange(Math.max(1, Math.min(quantity - 1, maxQuantity)))}
      />
      <AppText
        variant="bodyStrong"
        isCentered
        aria-label={t('quantity.value', { quantity })}
        aria-live="polite"
        style={styles.value}
      >
        {formatNumber(quantity)}
      </AppText>
      <IconButton
        icon="plus"
        color="primary"
        label={t('quantity.increase', { name: productName })}
        isDisabled={quantity >= maxQuantity}
        onPress={() => onChange(quantity + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  stepper: { borderRadius: RADIUS.round, borderWidth: 1, borderColor: colors.outline },
  value: { minWidth: SPACING.xl },
}));
