import {
  isOrderCancellable,
  shipOrderRequestSchema,
  type Order,
  type OrderState,
} from '@steadykin/domain/commerce';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Tag } from '../../ui/Chip';
import { useConfirm } from '../../ui/confirm';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { LeadingIcon } from '../../ui/Icon';
import { Column, Divider, Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/toast';
import { ORDER_APPEARANCE } from '../commerce/order-appearance';
import { AdminList } from './AdminList';
import {
  useCancelAdminOrderMutation,
  useListAdminOrdersInfiniteQuery,
  useShipAdminOrderMutation,
} from './endpoints';
import { useActionReport } from './use-action-report';
import { TIME_SORTS, useListFilters } from './use-list-filters';

const STATE_FILTERS = ['paid', 'shipped', undefined] as const;

function ShipSheet({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const [shipOrder, { error, isLoading }] = useShipAdminOrderMutation();
  const { control, handleSubmit } = useSchemaForm(shipOrderRequestSchema, { trackingNumber: '' });
  const submitShipment = handleSubmit(async request => {
    if ((await shipOrder({ id: order.id, ...request })).error) return;
    onClose();
    showToast(t('orders.buyerTold'));
  });
  return (
    <Sheet title={t('orders.number', { number: order.orderNumber })} onClose={onClose}>
      <FormTextField
        control={control}
        name="trackingNumber"
        label={t('orders.tracking')}
        placeholder={t('form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
      <Button
        icon="truck-outline"
        label={t('orders.ship')}
        isBusy={isLoading}
        onPress={submitShipment}
      />
    </Sheet>
  );
}

function OrderCard({ order, onShip }: { order: Order; onShip(): void }): ReactElement {
  const { t } = useTranslation(['admin', 'commerce']);
  const { formatDateTime, formatNumber, formatPrice } = useFormatters();
  const requestConfirmation = useConfirm();
  const reportAction = useActionReport();
  const [cancelOrder, { isLoading }] = useCancelAdminOrderMutation();
  const { id, state, shippingAddressText, trackingNumber } = order;
  const title = t('orders.number', { number: order.orderNumber });
  const addressText = shippingAddressText ?? t('audit.deletedAccount');

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('orders.cancelText'),
      confirmLabel: t('commerce:order.cancel'),
      cancelLabel: t('commerce:order.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await reportAction(cancelOrder(id), t('orders.buyerTold'));
  }

  return (
    <Card>
      <Row isSpaced align="flex-start">
        <Column gap="none" grows>
          <AppText variant="bodyStrong">{`${title} · ${formatPrice(order.totalMinor, order.currency)}`}</AppText>
          <AppText variant="caption" color="muted">
            {formatDateTime(order.createdAt)}
          </AppText>
        </Column>
        <Tag label={t(`commerce:states.${state}`)} {...ORDER_APPEARANCE[state]} />
      </Row>
      {order.items.map(({ productId, qty, name }) => (
        <AppText key={productId}>{`${formatNumber(qty)} × ${name}`}</AppText>
      ))}
      <Divider />
      <Row align="flex-start">
        <LeadingIcon textVariant="caption" name="map-marker-outline" size={20} color="muted" />
        <AppText selectable variant="caption" direction={getTextDirection(addressText)}>
          {addressText}
        </AppText>
      </Row>
      {trackingNumber ? (
        <AppText
          selectable
          variant="caption"
          color="muted"
        >{`${t('orders.tracking')} · ${trackingNumber}`}</AppText>
      ) : null}
      {isOrderCancellable(state) && (
        <Row wraps>
          {state === 'paid' && (
            <Button
              variant="tonal"
              icon="truck-outline"
              label={t('orders.ship')}
              onPress={onShip}
            />
          )}
          <Button
            variant="urgentText"
            label={t('commerce:order.cancel')}
            isDisabled={isLoading}
            onPress={() => void confirmCancellation()}
          />
        </Row>
      )}
    </Card>
  );
}

export function OrderListScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'commerce', 'common']);
  const [state, setState] = useState<OrderState | undefined>('paid');
  const [orderToShip, setOrderToShip] = useState<Order>();
  const { q, sort, renderControls } = useListFilters(TIME_SORTS);
  const query = useListAdminOrdersInfiniteQuery({ q, sort, state });
  const chips = STATE_FILTERS.map(value => (
    <Chip
      key={value ?? 'all'}
      label={t(value ? `commerce:states.${value}` : 'common:all')}
      isSelected={value === state}
      onPress={() => setState(value)}
    />
  ));
  return (
    <Screen title={t('attention.orders')} isScrollable={false}>
      <AdminList
        query={query}
        controls={renderControls(t('orders.search'), chips)}
        isSearching={Boolean(q)}
        emptyState={{
          icon: 'truck-check-outline',
          title: t(state === 'paid' ? 'list.allDone' : 'list.emptyTitle'),
          text: t('orders.emptyText'),
        }}
        keyExtractor={order => order.id}
        renderItem={({ item: order }) => (
          <OrderCard order={order} onShip={() => setOrderToShip(order)} />
        )}
      />
      {orderToShip && <ShipSheet order={orderToShip} onClose={() => setOrderToShip(undefined)} />}
    </Screen>
  );
}
