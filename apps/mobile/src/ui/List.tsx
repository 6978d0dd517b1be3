import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from './theme';
import { SPACING } from './tokens';
import { useRefreshControl } from './use-refresh-control';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?(): unknown;
  /** The result of an infinite query, whose next page loads near the end of the list. */
  pagination?: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
}

function ItemSeparator(): ReactElement {
  return <View style={{ height: SPACING.sm }} />;
}

/** A virtualized list for a `Screen` with `isScrollable={false}`. Rows are recycled with their state. */
export function List<Item>({
  onRefresh,
  pagination,
  contentContainerStyle,
  ...props
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList's default would keep a newly prepended row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={
        props.ListHeaderComponent ? { marginBottom: SPACING.md } : undefined
      }
      ListFooterComponent={
        pagination?.isFetchingNextPage ? (
          <ActivityIndicator color={colors.primary} style={{ margin: SPACING.lg }} />
        ) : null
      }
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={() => {
        if (pagination?.hasNextPage && !pagination.isFetching) pagination.fetchNextPage();
      }}
      contentContainerStyle={[
        { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
