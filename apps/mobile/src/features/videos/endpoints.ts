import type { Page } from '@steadykin/domain';
import type { Video, VideoCategory, VideoDetail, VideoProgress } from '@steadykin/domain/videos';
import { api, cursorPagination } from '../../sync/api';

interface ProgressUpdate {
  id: string;
  positionSec: number;
  /** True when playback has stopped, so that the lists behind the player are refetched. */
  isFinal: boolean;
}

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
    saveVideoProgress: build.mutation<VideoProgress, ProgressUpdate>({
      query: ({ id, positionSec }) => ({
        method: 'put',
        url: `/videos/${id}/progress`,
        data: { positionSec },
      }),
      invalidatesTags: (progress, _error, { isFinal }) =>
        progress && isFinal ? ['Videos', 'Home'] : [],
    }),
  }),
});

export const { useListVideosInfiniteQuery, useGetVideoQuery, useSaveVideoProgressMutation } =
  videosApi;
