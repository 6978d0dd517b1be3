import type { Language, Page } from '@steadykin/domain';
import type { Comment, Post, PostFilters, Translation } from '@steadykin/domain/community';
import { api, cursorPagination } from '../../sync/api';

const TRANSLATION_TIMEOUT_MS = 90_000;

export type ContributionType = 'post' | 'comment';

export const communityApi = api.enhanceEndpoints({ addTagTypes: ['Blocks'] }).injectEndpoints({
  endpoints: build => ({
    listPosts: build.infiniteQuery<Page<Post>, PostFilters, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/posts',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Blocks', 'Offline'],
    }),
    searchPosts: build.infiniteQuery<Page<Post>, PostFilters, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/posts',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Blocks'],
      keepUnusedDataFor: 60,
    }),
    getPost: build.query<Post, string>({
      query: id => ({ url: `/posts/${id}` }),
      providesTags: ['Blocks', 'Offline'],
    }),
    listComments: build.infiniteQuery<Page<Comment>, string, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: `/posts/${queryArg}/comments`,
        params: { cursor: pageParam, limit: 50 },
      }),
      providesTags: ['Blocks', 'Offline'],
    }),
    getTranslation: build.query<
      Translation,
      { type: ContributionType; id: string; language: Language }
    >({
      query: ({ type, id, language }) => ({
        method: 'post',
        url: `/${type}s/${id}/translations`,
        data: { language },
        timeout: TRANSLATION_TIMEOUT_MS,
      }),
    }),
  }),
});

export const {
  useListPostsInfiniteQuery,
  useSearchPostsInfiniteQuery,
  useGetPostQuery,
  useListCommentsInfiniteQuery,
} = communityApi;
