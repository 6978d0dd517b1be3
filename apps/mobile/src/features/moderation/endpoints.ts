import type { Page } from '@steadykin/domain';
import type { RestrictedUser, SuspensionStatus } from '@steadykin/domain/moderation';
import { api } from '../../sync/api';

export const moderationApi = api.enhanceEndpoints({ addTagTypes: ['Blocks'] }).injectEndpoints({
  endpoints: build => ({
    listBlockedUsers: build.query<Page<RestrictedUser>, void>({
      query: () => ({ url: '/blocks' }),
      providesTags: ['Blocks', 'Offline'],
    }),
    setUserBlocked: build.mutation<void, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'put' : 'delete',
        url: `/blocks/${userId}`,
      }),
      invalidatesTags: (_result, error) => (error ? [] : ['Blocks']),
    }),
    getSuspensionStatus: build.query<SuspensionStatus, void>({
      query: () => ({ url: '/me/suspension' }),
    }),
  }),
});

export const { useListBlockedUsersQuery, useSetUserBlockedMutation, useGetSuspensionStatusQuery } =
  moderationApi;
