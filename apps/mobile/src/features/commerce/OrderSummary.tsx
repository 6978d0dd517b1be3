import type { OrderItem } from '@steadykin/domain/commerce';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Divider, Row } from '../../ui/layout';
import type { TextVariant } from '../../ui/tokens';

interface OrderSummaryProps {
  /** Without them, one subtotal is shown. */
  items?: OrderItem[];
  shippingFeeMinor: number;
  totalMinor: number;
  currency: string;
}

function AmountRow({
  label,
  amount,
  variant,
}: {
  label: string;
  amount: string;
  variant?: TextVariant;
}): ReactElement {
  return (
    <Row isSpaced align="flex-start" gap="md">
      <AppText variant={variant}>{label}</AppText>
      <AppText variant={variant} style={{ flexShrink: 0 }}>
        {amount}
      </AppText>
    </Row>
  );
}

export function OrderSummary({
  items,
  shippingFeeMinor,
  totalMinor,
  currency,
}: OrderSummaryProps): ReactElement {
  const { t } = useTranslation('commerce');
  const { formatPrice } = useFormatters();
  return (
    <Card>
      {items?.map(({ productId, name, qty, priceMinor }) => (
        <AmountRow
          key={productId}
          label={t('summary.line', { name, quantity: qty })}
          amount={formatPrice(qty * priceMinor, currency)}
        />
      )) ?? (
        <AmountRow
          label={t('summary.subtotal')}
          amount={formatPrice(totalMinor - shippingFeeMinor, currency)}
        />
      )}
      <AmountRow
        label={t('summary.shipping')}
        amount={
          shippingFeeMinor === 0 ? t('summary.free') : formatPrice(shippingFeeMinor, currency)
        }
      />
      <Divider />
      <AmountRow
        variant="bodyStrong"
        label={t('summary.total')}
        amount={formatPrice(totalMinor, currency)}
      />
    </Card>
  );
}
