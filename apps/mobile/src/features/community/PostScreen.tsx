import type { FlashListRef } from '@shopify/flash-list';
import { detectCrisis } from '@steadykin/assistant/crisis';
import type { Comment, Contribution, Post } from '@steadykin/domain/community';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../../sync/connection';
import { toApiFailure } from '../../sync/http';
import { useAppSelector, useAppStore } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { CrisisAlertCard } from '../crisis-support/CrisisAlertCard';
import { removeCachedPost, selectFeedPost, updateFeedPost } from './cache-updates';
import { CommentCard } from './CommentCard';
import { CommentComposer } from './CommentComposer';
import { ContributionMenu } from './ContributionMenu';
import { useGetPostQuery, useListCommentsInfiniteQuery } from './endpoints';
import {
  overlayComments,
  overlayPosts,
  selectUnsentWrites,
  type DisplayedComment,
  type DisplayedPost,
} from './outbox-overlay';
import { PostCard } from './PostCard';
import { RefreshFailure } from './RefreshFailure';

/** Only the author sees it. The detector runs on the device, so it also works offline. */
function AuthorCrisisCard({ contribution }: { contribution: Contribution }): ReactElement | null {
  const isAuthor = useAppSelector(state => state.session.user?.id === contribution.authorId);
  const { body } = contribution;
  const detection = useMemo(() => (isAuthor ? detectCrisis(body) : null), [isAuthor, body]);
  return detection && <CrisisAlertCard detection={detection} />;
}

function PostThread({
  post,
  onRefresh,
}: {
  post: DisplayedPost;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation('community');
  const { goBack } = useNavigator();
  const isOnline = useAppSelector(selectIsOnline);
  const unsentWrites = useAppSelector(selectUnsentWrites);
  const listRef = useRef<FlashListRef<DisplayedComment>>(null);
  const [menuTarget, setMenuTarget] = useState<Post | Comment>();
  const [publishedCommentId, setPublishedCommentId] = useState<string>();
  const isQueued = post.createEntry !== undefined;
  const query = useListCommentsInfiniteQuery(post.id, { skip: isQueued });
  const pages = query.currentData?.pages;
  const comments = useMemo(
    () => overlayComments(pages?.flatMap(page => page.items) ?? [], unsentWrites, post.id),
    [pages, unsentWrites, post.id]
  );

  useEffect(() => {
    if (publishedCommentId) listRef.current?.scrollToEnd();
  }, [publishedCommentId]);

  const noComments = <AppText color="muted">{t('comments.empty')}</AppText>;
  const isCountedEmpty = isQueued || post.commentCount === 0;
  return (
    <Screen
      title={t('post.title')}
      isScrollable={false}
      footer={
        <CommentComposer
          postId={post.id}
          onPublished={comment => setPublishedCommentId(comment.id)}
        />
      }
    >
      <List
        ref={listRef}
        data={comments}
        keyExtractor={comment => comment.id}
        renderItem={({ item }) => (
          <Column gap="sm">
            <CommentCard comment={item} onOpenMenu={setMenuTarget} />
            <AuthorCrisisCard contribution={item} />
          </Column>
        )}
        pagination={query}
        onRefresh={() => !isQueued && Promise.all([onRefresh(), query.refetch()])}
        ListHeaderComponent={
          <Column>
            <AuthorCrisisCard contribution={post} />
            <PostCard post={post} onOpenMenu={setMenuTarget} />
            <AppText variant="heading">
              {t('comments.heading', { total: post.commentCount })}
            </AppText>
            {isOnline && comments.length > 0 && <RefreshFailure query={query} />}
          </Column>
        }
        ListEmptyComponent={
          isCountedEmpty ? noComments : <QueryView query={query}>{() => noComments}</QueryView>
        }
      />
      {menuTarget && (
        <ContributionMenu
          target={menuTarget}
          onClose={() => setMenuTarget(undefined)}
          onRemoved={menuTarget.id === post.id ? goBack : undefined}
        />
      )}
    </Screen>
  );
}

export function PostScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { id } = useRouteParams<'Post'>();
  const { navigate } = useNavigator();
  const store = useAppStore();
  const unsentWrites = useAppSelector(selectUnsentWrites);
  const feedPost = useAppSelector(state => selectFeedPost(state, id));
  const isQueued = unsentWrites.postEntries.some(entry => entry.payload.id === id);
  const query = useGetPostQuery(id, { skip: isQueued });
  // A result cached from an earlier visit may be older than the feed's copy.
  const [openedAtMs] = useState(Date.now);
  const isFresh = !query.isFetching && (query.startedTimeStamp ?? 0) >= openedAtMs;
  const isGone = isFresh && query.isError && !toApiFailure(query.error).isRetryable;
  const fetchedPost = isFresh && query.isSuccess ? query.currentData : undefined;

  useEffect(() => {
    if (isGone) removeCachedPost(store, id);
    else if (fetchedPost) updateFeedPost(store, id, fetchedPost);
  }, [store, id, isGone, fetchedPost]);

  const storedPost = isGone ? undefined : (fetchedPost ?? feedPost ?? query.currentData);
  const [post] = overlayPosts(storedPost ? [storedPost] : [], unsentWrites, item => item.id === id);
  if (post) return <PostThread key={id} post={post} onRefresh={query.refetch} />;

  const unavailable = (
    <EmptyState
      icon="comment-off-outline"
      title={t('post.unavailableTitle')}
      text={t('post.unavailableText')}
      action={{ label: t('feed.showAll'), onPress: () => navigate('Community') }}
    />
  );
  return (
    <Screen title={t('post.title')}>
      {isGone ? unavailable : <QueryView query={query}>{() => unavailable}</QueryView>}
    </Screen>
  );
}
