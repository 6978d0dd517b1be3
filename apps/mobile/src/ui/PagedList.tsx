import type { Page } from '@steadykin/domain';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { List, type ListProps } from './List';
import { QueryView, type QueryResult } from './QueryView';

export interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  query: QueryResult<{ pages: Page<Item>[] }> & NonNullable<ListProps<Item>['pagination']>;
  /** Defaults to the items of every loaded page. */
  data?: Item[];
  emptyState: ComponentProps<typeof EmptyState>;
}

/** A `List` of an infinite query, with its paging, refresh, loading, error and empty states. */
export function PagedList<Item>({
  query,
  data = query.currentData?.pages.flatMap(page => page.items),
  emptyState,
  ...props
}: PagedListProps<Item>): ReactElement {
  return (
    <List
      data={data}
      pagination={query}
      onRefresh={query.refetch}
      ListEmptyComponent={
        <QueryView query={query}>{() => <EmptyState {...emptyState} />}</QueryView>
      }
      {...props}
    />
  );
}
