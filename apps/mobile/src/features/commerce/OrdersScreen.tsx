import type { Order } from '@steadykin/domain/commerce';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useListOrdersInfiniteQuery } from './endpoints';
import { ORDER_APPEARANCE } from './order-appearance';

function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('commerce');
  const { navigate } = useNavigator();
  const { formatDate, formatPrice } = useFormatters();
  const title = t('order.number', { orderNumber: order.orderNumber });
  const stateText = t(`states.${order.state}`);
  const date = formatDate(order.createdAt);
  const total = formatPrice(order.totalMinor, order.currency);
  return (
    <Card
      label={[title, stateText, date, total].join(', ')}
      onPress={() => navigate('Order', { id: order.id })}
    >
      <Row isSpaced wraps>
        <AppText variant="bodyStrong">{title}</AppText>
        <Tag label={stateText} {...ORDER_APPEARANCE[order.state]} />
      </Row>
      <AppText numberOfLines={2}>{order.items.map(item => item.name).join(' · ')}</AppText>
      <Row isSpaced wraps>
        <AppText variant="caption" color="muted">
          {date}
        </AppText>
        <AppText variant="bodyStrong">{total}</AppText>
      </Row>
    </Card>
  );
}

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation('commerce');
  const { navigate } = useNavigator();
  const query = useListOrdersInfiniteQuery();
  return (
    <Screen title={t('orders.title')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={order => order.id}
        renderItem={({ item }) => <OrderCard order={item} />}
        emptyState={{
          icon: 'package-variant-closed',
          title: t('orders.emptyTitle'),
          text: t('orders.emptyText'),
          action: { label: t('browse'), onPress: () => navigate('Store') },
        }}
      />
    </Screen>
  );
}
