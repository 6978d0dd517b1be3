import {
  PRODUCT_CATEGORIES,
  type Product,
  type ProductCategory,
  type ProductSummary,
} from '@steadykin/domain/commerce';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useServices } from '../../platform/services';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip, ChipBar } from '../../ui/Chip';
import { Column, useColumnCount } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { CartButton } from './CartButton';
import { useGetStoreSettingsQuery, useListProductsInfiniteQuery } from './endpoints';
import { ProductImage } from './ProductImage';

const MIN_COLUMN_WIDTH = 155;

export function ProductTile({ product }: { product: Product | ProductSummary }): ReactElement {
  const { t } = useTranslation('commerce');
  const { navigate } = useNavigator();
  const { formatPrice } = useFormatters();
  const isSoldOut = product.stock === 0;
  const priceText = isSoldOut
    ? t('stock.soldOut')
    : formatPrice(product.priceMinor, product.currency);
  return (
    <View style={styles.cell}>
      <Card
        isFlush
        label={`${product.name}, ${priceText}`}
        onPress={() => navigate('Product', { id: product.id })}
        style={styles.tile}
      >
        <ProductImage url={product.imageUrl} style={isSoldOut && styles.soldOutImage} />
        <Column gap="xs" style={styles.caption}>
          <AppText>{product.name}</AppText>
          <AppText variant="bodyStrong" color={isSoldOut ? 'muted' : 'text'}>
            {priceText}
          </AppText>
        </Column>
      </Card>
    </View>
  );
}

export function StoreScreen(): ReactElement {
  const { t } = useTranslation(['commerce', 'common']);
  const { CardField } = useServices();
  const [category, setCategory] = useState<ProductCategory>();
  const query = useListProductsInfiniteQuery({ category });
  const { data: settings } = useGetStoreSettingsQuery();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);

  return (
    <Screen title={t('title')} headerAction={<CartButton />} isScrollable={false}>
      <Column gap="xs" style={styles.filters}>
        <ChipBar>
          <Chip
            label={t('common:all')}
            isSelected={!category}
            onPress={() => setCategory(undefined)}
          />
          {PRODUCT_CATEGORIES.map(option => (
            <Chip
              key={option}
              label={t(`categories.${option}`)}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipBar>
      </Column>
      <PagedList
        key={`${columnCount} ${category}`}
        query={query}
        numColumns={columnCount}
        keyExtractor={product => product.id}
        renderItem={({ item }) => <ProductTile product={item} />}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          !CardField || settings?.isOrderingOpen === false ? (
            <Notice tone="pending" text={t('errors.ordering_closed')} />
          ) : null
        }
        emptyState={{
          icon: 'shopping-outline',
          title: t('empty.title'),
          text: t('empty.text'),
          action: category && { label: t('common:seeAll'), onPress: () => setCategory(undefined) },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  grid: { paddingHorizontal: SPACING.md },
  cell: { flex: 1, padding: SPACING.xs },
  tile: { flexGrow: 1, justifyContent: 'flex-start' },
  soldOutImage: { opacity: 0.5 },
  caption: { flexGrow: 1, justifyContent: 'space-between', padding: SPACING.md },
});
