import { MAX_CART_ITEM_COUNT, MAX_ITEM_QUANTITY, type Product } from '@steadykin/domain/commerce';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { playSelectionHaptic } from '../../platform/haptics';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { RADIUS } from '../../ui/tokens';
import { cartItemSaved, selectCartItems } from './cart-slice';
import { CartButton } from './CartButton';
import { useGetProductQuery } from './endpoints';
import { ProductImage } from './ProductImage';
import { QuantityStepper } from './QuantityStepper';

function PurchaseControls({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('commerce');
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const items = useAppSelector(selectCartItems);
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const { id: productId, name, priceMinor, currency, stock } = product;
  const cartItem = items.find(item => item.productId === productId);
  const quantity = cartItem?.qty ?? chosenQuantity;
  const maxQuantity = Math.min(MAX_ITEM_QUANTITY, stock);

  function saveItem(qty: number): void {
    playSelectionHaptic();
    dispatch(cartItemSaved({ productId, name, priceMinor, currency, qty }));
  }

  if (!cartItem && items.length >= MAX_CART_ITEM_COUNT)
    return <Notice tone="pending" text={t('cart.full')} />;
  return (
    <>
      {quantity >= maxQuantity && (
        <AppText variant="caption" color="muted">
          {t('quantity.limit', { limit: maxQuantity })}
        </AppText>
      )}
      <Row wraps gap="md">
        <QuantityStepper
          productName={name}
          quantity={quantity}
          maxQuantity={maxQuantity}
          onChange={cartItem ? saveItem : setChosenQuantity}
        />
        {cartItem ? (
          <Button
            variant="tonal"
            icon="check"
            label={t('cart.view')}
            onPress={() => navigate('Cart')}
            style={styles.action}
          />
        ) : (
          <Button
            label={t('cart.add')}
            onPress={() => saveItem(Math.min(quantity, maxQuantity))}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

function StockTag({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation('commerce');
  if (stock === 0) return <Tag label={t('stock.soldOut')} />;
  if (stock < MAX_ITEM_QUANTITY) return <Tag tone="pending" label={t('stock.low', { stock })} />;
  return <Tag tone="correct" icon="check" label={t('stock.available')} />;
}

export function ProductScreen(): ReactElement {
  const { t } = useTranslation('commerce');
  const { formatPrice } = useFormatters();
  const query = useGetProductQuery(useRouteParams<'Product'>().id);
  const product = query.currentData;
  const isOnSale = product && product.stock > 0 && !query.isError;
  return (
    <Screen
      title={t('title')}
      headerAction={<CartButton />}
      footer={isOnSale && <PurchaseControls key={product.id} product={product} />}
    >
      <QueryView query={query}>
        {({ name, description, category, imageUrl, priceMinor, currency, stock }) => (
          <>
            <ProductImage url={imageUrl} style={styles.image} />
            <Column gap="xs">
              <AppText variant="label" color="primary">
                {t(`categories.${category}`)}
              </AppText>
              <AppText variant="title" direction={getTextDirection(name)}>
                {name}
              </AppText>
              <Row isSpaced wraps>
                <Row wraps align="baseline">
                  <AppText variant="heading" role="none">
                    {formatPrice(priceMinor, currency)}
                  </AppText>
                  <AppText variant="caption" color="muted">
                    {t('taxIncluded')}
                  </AppText>
                </Row>
                <StockTag stock={stock} />
              </Row>
            </Column>
            <AppText direction={getTextDirection(description)}>{description}</AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', maxWidth: 420, alignSelf: 'center', borderRadius: RADIUS.card },
  action: { flexGrow: 1 },
});
