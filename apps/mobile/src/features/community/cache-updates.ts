import type { Page } from '@steadykin/domain';
import type { Comment, Post, PostFilters } from '@steadykin/domain/community';
import { applyCacheUpdate } from '../../sync/apply-cache-update';
import { discardCachedQuery } from '../../sync/retain-cached-queries';
import type { AppState, AppStore } from '../../sync/store-types';
import { toAppSelector } from '../../sync/to-app-selector';
import { communityApi } from './endpoints';

const FEED_ENDPOINTS = ['listPosts', 'searchPosts'] as const;
const READ_ENDPOINTS = [...FEED_ENDPOINTS, 'getPost', 'listComments'];

/** Search runs only on the server, so no post matches a filter that has `q`. */
export function matchesFilters(post: Post, { q, topic, role, language }: PostFilters): boolean {
  return (
    !q &&
    (!topic || post.topic === topic) &&
    (!role || post.authorRole === role) &&
    (!language || post.language === language)
  );
}

function findItem<Item extends { id: string }>(pages: Page<Item>[], id: string): Item | undefined {
  return pages.flatMap(page => page.items).find(item => item.id === id);
}

function removeItem(pages: Page<{ id: string }>[], id: string): void {
  for (const page of pages) {
    if (page.items.some(item => item.id === id))
      page.items = page.items.filter(item => item.id !== id);
  }
}

function updateFeeds(
  store: AppStore,
  updatePages: (pages: Page<Post>[], filters: PostFilters) => void
): void {
  for (const endpoint of FEED_ENDPOINTS) {
    for (const filters of communityApi.util.selectCachedArgsForQuery(store.getState(), endpoint)) {
      store.dispatch(
        communityApi.util.updateQueryData(endpoint, filters, ({ pages }) => {
          updatePages(pages, filters);
        })
      );
    }
  }
}

/** Finds a post that the user has seen in any feed, so that it opens at once and offline. */
export function selectFeedPost(state: AppState, id: string): Post | undefined {
  for (const endpoint of FEED_ENDPOINTS) {
    for (const filters of communityApi.util.selectCachedArgsForQuery(state, endpoint)) {
      const { data } = toAppSelector(communityApi.endpoints[endpoint].select(filters))(state);
      const post = findItem(data?.pages ?? [], id);
      if (post) return post;
    }
  }
  return undefined;
}

export function updateFeedPost(store: AppStore, id: string, changes: Partial<Post>): void {
  updateFeeds(store, pages => Object.assign(findItem(pages, id) ?? {}, changes));
}

export function updateCachedPost(store: AppStore, id: string, changes: Partial<Post>): void {
  updateFeedPost(store, id, changes);
  store.dispatch(
    communityApi.util.updateQueryData('getPost', id, post => void Object.assign(post, changes))
  );
}

export function addCachedPost(store: AppStore, post: Post): void {
  updateFeeds(store, (pages, filters) => {
    if (matchesFilters(post, filters) && !findItem(pages, post.id)) pages[0]?.items.unshift(post);
  });
  store.dispatch(
    communityApi.util.upsertQueryEntries([{ endpointName: 'getPost', arg: post.id, value: post }])
  );
}

export function removeCachedPost(store: AppStore, id: string): void {
  updateFeeds(store, pages => removeItem(pages, id));
  updateCachedPost(store, id, { status: 'deleted', body: '', imageUrl: null });
}

export function addCachedComment(store: AppStore, comment: Comment): void {
  const { postId } = comment;
  const hasCachedComments = toAppSelector(communityApi.endpoints.listComments.select(postId))(
    store.getState()
  ).data;
  if (!hasCachedComments) {
    const value = { pages: [{ items: [comment], nextCursor: null }], pageParams: [null] };
    store.dispatch(
      communityApi.util.upsertQueryEntries([{ endpointName: 'listComments', arg: postId, value }])
    );
    return;
  }
  store.dispatch(
    communityApi.util.updateQueryData('listComments', postId, ({ pages }) => {
      if (!findItem(pages, comment.id)) pages.at(-1)?.items.push(comment);
    })
  );
}

export function removeCachedComment(store: AppStore, postId: string, id: string): void {
  store.dispatch(
    communityApi.util.updateQueryData('listComments', postId, ({ pages }) => removeItem(pages, id))
  );
}

function removeAuthorItems(pages: Page<Post | Comment>[], authorId: string): void {
  for (const page of pages) {
    if (page.items.some(item => item.authorId === authorId))
      page.items = page.items.filter(item => item.authorId !== authorId);
  }
}

/** An offline copy is refetched only when its screen opens, and must not show a blocked author. */
export function removeCachedAuthor(store: AppStore, authorId: string): void {
  const { selectCachedArgsForQuery, updateQueryData } = communityApi.util;
  const state = store.getState();
  updateFeeds(store, pages => removeAuthorItems(pages, authorId));
  for (const postId of selectCachedArgsForQuery(state, 'listComments')) {
    store.dispatch(
      updateQueryData('listComments', postId, ({ pages }) => removeAuthorItems(pages, authorId))
    );
  }
  for (const postId of selectCachedArgsForQuery(state, 'getPost')) {
    const post = toAppSelector(communityApi.endpoints.getPost.select(postId))(state).data;
    if (post?.authorId === authorId) store.dispatch(discardCachedQuery('getPost', postId));
  }
}

export function applyCommunityUpdate(store: AppStore, updateCache: () => void): void {
  applyCacheUpdate(store, READ_ENDPOINTS, updateCache);
}
