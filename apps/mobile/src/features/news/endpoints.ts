import type { Page } from '@steadykin/domain';
import type { NewsItem } from '@steadykin/domain/news';
import { api, cursorPagination } from '../../sync/api';

export const newsApi = api.injectEndpoints({
  endpoints: build => ({
    listNews: build.infiniteQuery<Page<NewsItem>, void, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/news', params: { cursor: pageParam } }),
      providesTags: ['Offline'],
    }),
    getNewsItem: build.query<NewsItem, string>({
      query: id => ({ url: `/news/${id}` }),
      keepUnusedDataFor: 60,
    }),
  }),
});

export const { useListNewsInfiniteQuery, useGetNewsItemQuery } = newsApi;
