import { skipToken } from '@reduxjs/toolkit/query';
import type { Post, PostFilters } from '@steadykin/domain/community';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectIsOnline } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { RADIUS, SPACING } from '../../ui/tokens';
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

function Feed({ onReset }: { onReset(): void }): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigator();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [q, setQ] = useState('');
  const [menuPost, setMenuPost] = useState<Post>();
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

  const isFiltered = Boolean(q || filters.topic || filters.role || filters.language);
  const emptyState = isFiltered ? (
    <EmptyState
      icon="text-search"
      title={t('feed.noMatchesTitle')}
      text={t('feed.noMatchesText')}
      action={{ label: t('feed.showAll'), onPress: onReset }}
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
        <DebouncedSearchField label={t('feed.search')} onSearch={setQ} />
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

/** A new `key` resets the search, filters and scroll position. After publishing, that shows the post. */
export function CommunityScreen(): ReactElement {
  const publishedPostCount = useAppSelector(state => state.communityDrafts.publishedPostCount);
  const [resetCount, setResetCount] = useState(0);
  return (
    <Feed
      key={`${publishedPostCount}/${resetCount}`}
      onReset={() => setResetCount(resetCount + 1)}
    />
  );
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
