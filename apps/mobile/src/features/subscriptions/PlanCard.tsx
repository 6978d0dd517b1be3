import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import type { PlanOffer } from '../../platform/payments';
import { AppText } from '../../ui/AppText';
import { Tag } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const MONTHS_PER_YEAR = 12;

interface PlanCardProps {
  offer: PlanOffer;
  monthlyOffer: PlanOffer | undefined;
  isSelected: boolean;
  onSelect(): void;
}

/** Rounded down, so that the saving is never overstated. */
function getSavingPercent(offer: PlanOffer, monthlyOffer: PlanOffer | undefined): number {
  if (offer.plan !== 'yearly' || !monthlyOffer) return 0;
  return Math.floor(100 - (100 * offer.priceMinor) / (MONTHS_PER_YEAR * monthlyOffer.priceMinor));
}

export function PlanCard({
  offer,
  monthlyOffer,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation('subscriptions');
  const styles = useStyles();
  const { formatPrice, formatPercent } = useFormatters();
  const name = t(`plans.${offer.plan}.name`);
  const price = t(`plans.${offer.plan}.price`, {
    price: formatPrice(offer.priceMinor, offer.currency),
  });
  const savingPercent = getSavingPercent(offer, monthlyOffer);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${price}`}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'outline'}
      />
      <Column gap="none" grows>
        <Row isSpaced wraps>
          <AppText variant="bodyStrong">{name}</AppText>
          {savingPercent > 0 && (
            <Tag
              tone="correct"
              label={t('saving', { percent: formatPercent(savingPercent / 100) })}
            />
          )}
        </Row>
        <AppText variant="title" role="none">
          {price}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
}));
