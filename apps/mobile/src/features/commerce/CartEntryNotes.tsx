import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { Notice } from '../../ui/Notice';
import { FieldError } from '../../ui/TextField';
import type { CartEntry } from './use-cart';

/** Says what changed since the user added the item. */
export function CartEntryNotes({
  entry: { item, product, line, problem },
}: {
  entry: CartEntry;
}): ReactElement | null {
  const { t } = useTranslation('commerce');
  const { formatPrice } = useFormatters();
  if (problem)
    return (
      <FieldError text={t(`problems.${problem}`, { name: line.name, stock: product?.stock })} />
    );
  if (!product || product.priceMinor === item.priceMinor) return null;
  return (
    <Notice
      tone="pending"
      text={t('priceChanged', {
        name: line.name,
        oldPrice: formatPrice(item.priceMinor, item.currency),
        newPrice: formatPrice(product.priceMinor, product.currency),
      })}
    />
  );
}
