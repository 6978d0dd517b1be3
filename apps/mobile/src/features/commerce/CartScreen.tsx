import { useFocusEffect } from '@react-navigation/native';
import { MAX_ITEM_QUANTITY, type Order } from '@steadykin/domain/commerce';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useServices } from '../../platform/services';
import { useAppDispatch, type AppThunk } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { RADIUS } from '../../ui/tokens';
import { cartItemRemoved, cartItemSaved, orderAcknowledged } from './cart-slice';
import { CartEntryNotes } from './CartEntryNotes';
import { OrderSummary } from './OrderSummary';
import { ProductImage } from './ProductImage';
import { QuantityStepper } from './QuantityStepper';
import { useCart, type CartEntry } from './use-cart';

/** Finds an order whose response was lost, so that its items are not bought again. */
function recoverUnconfirmedOrder(): AppThunk<Promise<Order | undefined>> {
  return async (dispatch, getState, { sendRequest }) => {
    const orderId = getState().cart.unconfirmedOrderId;
    if (!orderId) return undefined;
    // After a failure the id stays stored, and the next checkout reuses it.
    const order = await sendRequest<Order>({ url: `/orders/${orderId}` }).catch(() => undefined);
    if (order) dispatch(orderAcknowledged(order));
    return order;
  };
}

function CartEntryCard({ entry }: { entry: CartEntry }): ReactElement {
  const { t } = useTranslation(['commerce', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { formatPrice } = useFormatters();
  const { item, product, line } = entry;
  const currency = product?.currency ?? item.currency;

  function removeItem(): void {
    dispatch(cartItemRemoved(item.productId));
    showToast(t('cart.removed'), {
      label: t('common:undo'),
      onPress: () => dispatch(cartItemSaved(item)),
    });
  }

  return (
    <Card>
      <Row gap="md">
        <ProductImage url={product?.imageUrl} style={styles.image} />
        <Column gap="none" grows>
          <AppText variant="bodyStrong">{line.name}</AppText>
          <AppText color="muted">
            {t('cart.unitPrice', { price: formatPrice(line.priceMinor, currency) })}
          </AppText>
        </Column>
        <IconButton
          icon="trash-can-outline"
          label={t('cart.remove', { name: line.name })}
          onPress={removeItem}
        />
      </Row>
      <Row isSpaced wraps>
        <QuantityStepper
          productName={line.name}
          quantity={item.qty}
          maxQuantity={Math.min(MAX_ITEM_QUANTITY, product?.stock ?? item.qty)}
          onChange={qty => dispatch(cartItemSaved({ ...item, qty }))}
        />
        <AppText variant="bodyStrong">{formatPrice(line.qty * line.priceMinor, currency)}</AppText>
      </Row>
      <CartEntryNotes entry={entry} />
    </Card>
  );
}

export function CartScreen(): ReactElement {
  const { t } = useTranslation(['commerce', 'common']);
  const dispatch = useAppDispatch();
  const { navigate, replace } = useNavigator();
  const { CardField } = useServices();
  const cart = useCart();
  const [recoveredOrder, setRecoveredOrder] = useState<Order>();
  const isEmpty = cart.entries.length === 0;
  const isOrderingClosed = !CardField || cart.catalog?.isOrderingOpen === false;

  useFocusEffect(
    useCallback(() => void dispatch(recoverUnconfirmedOrder()).then(setRecoveredOrder), [dispatch])
  );

  return (
    <Screen
      title={t('cart.title')}
      onRefresh={isEmpty ? undefined : cart.refetch}
      footer={
        !isEmpty &&
        !isOrderingClosed && (
          <Button
            label={t('checkout.open')}
            isDisabled={!cart.isOrderable}
            onPress={() => navigate('Checkout')}
          />
        )
      }
    >
      {recoveredOrder && (
        <Notice text={t('cart.recovered')}>
          <Button
            variant="outlined"
            label={t('order.view')}
            onPress={() => navigate('Order', { id: recoveredOrder.id })}
          />
        </Notice>
      )}
      {isEmpty ? (
        <EmptyState
          icon="cart-outline"
          title={t('cart.emptyTitle')}
          text={t('cart.emptyText')}
          action={{ label: t('browse'), onPress: () => replace('Store') }}
        />
      ) : (
        <>
          {isOrderingClosed && <Notice tone="pending" text={t('errors.ordering_closed')} />}
          <ErrorNotice error={cart.error} />
          {cart.error !== undefined && (
            <Button variant="outlined" label={t('common:retry')} onPress={cart.refetch} />
          )}
          {cart.entries.map(entry => (
            <CartEntryCard key={entry.item.productId} entry={entry} />
          ))}
          {cart.isOrderable && (
            <OrderSummary
              shippingFeeMinor={cart.shippingFeeMinor}
              totalMinor={cart.totalMinor}
              currency={cart.currency}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ image: { width: 64, borderRadius: RADIUS.small } });
