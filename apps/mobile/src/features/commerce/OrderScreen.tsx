import { useIsFocused } from '@react-navigation/native';
import { isOrderCancellable, type Order } from '@steadykin/domain/commerce';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { toAppSelector } from '../../sync/to-app-selector';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { Icon } from '../../ui/Icon';
import { Row, Section } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { ErrorNotice } from '../../ui/Notice';
import { TONE_COLORS } from '../../ui/palette';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { cartItemSaved } from './cart-slice';
import { commerceApi, useCancelOrderMutation, useGetOrderQuery } from './endpoints';
import { ORDER_APPEARANCE } from './order-appearance';
import { OrderSummary } from './OrderSummary';

const POLLING_INTERVAL_MS = 3000;

function OrderStatus({
  order: { state, closeReason, paymentState },
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation('commerce');
  const { tone, icon } = ORDER_APPEARANCE[state];
  const color = TONE_COLORS[tone].content;
  const isRefund = paymentState === 'refund_pending' || paymentState === 'refunded';
  return (
    <Card tone={tone}>
      <Row>
        <Icon name={icon} color={color} />
        <AppText variant="heading" color={color} aria-live="polite">
          {t(`states.${state}`)}
        </AppText>
      </Row>
      <AppText color={color}>
        {t(`explanations.${closeReason ?? state}` as 'explanations.paid')}
      </AppText>
      {isRefund && <AppText color={color}>{t(`explanations.${paymentState}`)}</AppText>}
    </Card>
  );
}

function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('commerce');
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const requestConfirmation = useConfirm();
  const [cancelOrder, { error, isLoading }] = useCancelOrderMutation();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('order.cancelTitle'),
      message: t('order.cancelText'),
      confirmLabel: t('order.cancel'),
      cancelLabel: t('order.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelOrder(order.id);
  }

  function copyItemsToCart(): void {
    for (const item of order.items) dispatch(cartItemSaved({ ...item, currency: order.currency }));
    navigate('Cart');
  }

  return (
    <>
      <ErrorNotice error={error} />
      {isOrderCancellable(order.state) ? (
        <Button
          variant="urgentText"
          label={t('order.cancel')}
          isBusy={isLoading}
          onPress={confirmCancellation}
        />
      ) : (
        <Button
          variant="tonal"
          icon="cart-outline"
          label={t('order.reorder')}
          onPress={copyItemsToCart}
        />
      )}
      <Button
        variant="text"
        label={t('order.help')}
        onPress={() =>
          navigate('Contact', { subject: t('order.number', { orderNumber: order.orderNumber }) })
        }
      />
    </>
  );
}

export function OrderScreen(): ReactElement {
  const { t } = useTranslation('commerce');
  const { id } = useRouteParams<'Order'>();
  const { formatDateTime } = useFormatters();
  const isFocused = useIsFocused();
  const order = useAppSelector(
    state => toAppSelector(commerceApi.endpoints.getOrder.select(id))(state).data
  );
  const isSettling = order?.state === 'pending' || order?.paymentState === 'refund_pending';
  const query = useGetOrderQuery(id, {
    pollingInterval: isSettling && isFocused ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen
      title={order ? t('order.number', { orderNumber: order.orderNumber }) : t('order.title')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {loadedOrder => (
          <>
            <OrderStatus order={loadedOrder} />
            {loadedOrder.trackingNumber && (
              <Card>
                <AppText variant="label" color="muted">
                  {t('order.tracking')}
                </AppText>
                <AppText variant="bodyStrong" selectable>
                  {loadedOrder.trackingNumber}
                </AppText>
              </Card>
            )}
            <Section title={t('order.placed', { date: formatDateTime(loadedOrder.createdAt) })}>
              <OrderSummary {...loadedOrder} />
            </Section>
            {loadedOrder.shippingAddressText && (
              <Section title={t('address.title')}>
                <Card>
                  <AppText direction={getTextDirection(loadedOrder.shippingAddressText)}>
                    {loadedOrder.shippingAddressText}
                  </AppText>
                </Card>
              </Section>
            )}
            <OrderActions order={loadedOrder} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
