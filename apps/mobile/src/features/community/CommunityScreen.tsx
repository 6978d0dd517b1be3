import { skipToken } from '@reduxjs/toolkit/query';
import type { Post, PostFilters } from '@steadykin/domain/community';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectIsOnline } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/TextField';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { matchesFilters } from './cache-updates';
import { ContributionMenu } from './ContributionMenu';
import { useListPostsInfiniteQuery, useSearchPostsInfiniteQuery } from './endpoints';
import { FeedFilters } from './FeedFilters';
import { overlayPosts, selectUnsentWrites } from './outbox-overlay';
import { OutboxSummary } from './OutboxSummary';
import { PostCard } from './PostCard';
import { RefreshFailure } from './RefreshFailure';

const DEFAULT_FILTERS: PostFilters = { sort: 'newest' };
// Lets the last card scroll clear of the floating button, also at 200% text.
const FLOATING_BUTTON_CLEARANCE = 96;

function Feed(): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigator();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [searchText, setSearchText] = useState('');
  const [menuPost, setMenuPost] = useState<Post>();
  const q = useDebouncedValue(searchText.trim());
  const isOnline = useAppSelector(selectIsOnline);
  const unsentWrites = useAppSelector(selectUnsentWrites);

  const feedQuery = useListPostsInfiniteQuery(filters);
  const searchQuery = useSearchPostsInfiniteQuery(q ? { ...filters, q } : skipToken);
  const query = q ? searchQuery : feedQuery;
  const pages = query.currentData?.pages;
  const posts = useMemo(
    () =>
      overlayPosts(pages?.flatMap(page => page.items) ?? [], unsentWrites, post =>
        matchesFilters(post, { ...filters, q })
      ),
    [pages, unsentWrites, filters, q]
  );

  function clearFilters(): void {
    setFilters(DEFAULT_FILTERS);
    setSearchText('');
  }

  const isFiltered = Boolean(q || filters.topic || filters.role || filters.language);
  const emptyState = isFiltered ? (
    <EmptyState
      icon="text-search"
      title={t('feed.noMatchesTitle')}
      text={t('feed.noMatchesText')}
      action={{ label: t('feed.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title={t('feed.emptyTitle')}
      text={t('feed.emptyText')}
    />
  );

  return (
    <Screen title={t('feed.title')} isScrollable={false}>
      <Column gap="xs" style={styles.controls}>
        <SearchField label={t('feed.search')} value={searchText} onChangeText={setSearchText} />
        <FeedFilters filters={filters} onChange={setFilters} />
      </Column>
      <List
        // A new list starts at the top.
        key={JSON.stringify([filters, q])}
        testID="feed"
        data={posts}
        keyExtractor={post => post.id}
        getItemType={post => (post.imageUrl ? 'photo' : 'text')}
        renderItem={({ item }) => <PostCard post={item} isPreview onOpenMenu={setMenuPost} />}
        pagination={query}
        onRefresh={() => query.refetch({ refetchCachedPages: false })}
        ListHeaderComponent={
          <Column gap="sm">
            {isOnline && posts.length > 0 && <RefreshFailure query={query} />}
            <OutboxSummary />
          </Column>
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
        contentContainerStyle={styles.list}
      />
      <Button
        label={t('compose.title')}
        icon="pencil-outline"
        onPress={() => navigate('NewPost')}
        style={styles.floatingButton}
      />
      {menuPost && <ContributionMenu target={menuPost} onClose={() => setMenuPost(undefined)} />}
    </Screen>
  );
}

/** Publishing resets the filters and the scroll position, so that the new post is in view. */
export function CommunityScreen(): ReactElement {
  return <Feed key={useAppSelector(state => state.communityDrafts.publishedPostCount)} />;
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg },
  listHeader: { marginBottom: SPACING.xs },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingButton: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: 56,
    borderRadius: RADIUS.card,
  },
});
