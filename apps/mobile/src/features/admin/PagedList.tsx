import type { Page } from '@steadykin/domain';
import type { RecordSort } from '@steadykin/domain/admin';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../ui/Chip';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { OptionSheet, type Option } from '../../ui/OptionSheet';
import { QueryView, type QueryResult } from '../../ui/QueryView';
import { SPACING } from '../../ui/tokens';

interface PagedListProps<Item> {
  query: QueryResult<{ pages: Page<Item>[] }> &
    NonNullable<ComponentProps<typeof List>['pagination']>;
  /** Stays above the rows. */
  controls?: ReactNode;
  emptyState: ComponentProps<typeof EmptyState>;
  isSearching?: boolean;
  getKey(item: Item): string;
  renderItem(item: Item, index: number, items: Item[]): ReactElement;
}

export function PagedList<Item>({
  query,
  controls,
  emptyState,
  isSearching,
  getKey,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <>
      {controls && (
        <Column gap="xs" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
          {controls}
        </Column>
      )}
      <List
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index, items)}
        pagination={query}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <QueryView query={query}>
            {() =>
              isSearching ? (
                <EmptyState icon="magnify" title={t('noMatches')} />
              ) : (
                <EmptyState {...emptyState} />
              )
            }
          </QueryView>
        }
      />
    </>
  );
}

interface ListFilters<Sort> {
  q: string | undefined;
  sort: Sort;
  /** Renders the search field and the sort chip, followed by `chips`. */
  renderControls(searchLabel: string, chips?: ReactNode): ReactElement;
}

export const TIME_SORTS = ['newest', 'oldest'] as const;

/** The first of `sorts` is the default. */
export function useListFilters<Sort extends RecordSort>(
  sorts: readonly [Sort, ...Sort[]]
): ListFilters<Sort> {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState(sorts[0]);
  const [isSorting, setIsSorting] = useState(false);
  const q = searchText || undefined;
  const getSortLabel = (value: RecordSort): string => t(`sorts.${value}`);
  const options: Option<Sort>[] = sorts.map(value => ({ value, label: getSortLabel(value) }));
  return {
    q,
    sort,
    renderControls: (searchLabel, chips) => (
      <>
        <DebouncedSearchField label={searchLabel} onSearch={setSearchText} />
        <ChipBar>
          <Chip label={getSortLabel(sort)} icon="sort" hasMenu onPress={() => setIsSorting(true)} />
          {chips}
        </ChipBar>
        {isSorting && (
          <OptionSheet
            title={t('list.sort')}
            options={options}
            value={sort}
            onChange={setSort}
            onClose={() => setIsSorting(false)}
          />
        )}
      </>
    ),
  };
}
