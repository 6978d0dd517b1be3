import type { Page } from '@steadykin/domain';
import type { Video, VideoCategory, VideoDetail } from '@steadykin/domain/videos';
import { api, cursorPagination } from '../../sync/api';

export const videosApi = api.enhanceEndpoints({ addTagTypes: ['Videos'] }).injectEndpoints({
  endpoints: build => ({
    listVideos: build.infiniteQuery<Page<Video>, VideoCategory, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: category, pageParam: cursor }) => ({
        url: '/videos',
        params: { category, cursor },
      }),
      providesTags: ['Videos', 'Premium', 'Offline'],
    }),
    getVideo: build.query<VideoDetail, string>({
      query: id => ({ url: `/videos/${id}` }),
      providesTags: ['Premium'],
      // A cached position would miss what was watched on another device.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListVideosInfiniteQuery, useGetVideoQuery } = videosApi;
