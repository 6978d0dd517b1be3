import type { Page } from '@steadykin/domain';
import type { DeviceSession } from '@steadykin/domain/account';
import { api } from '../../sync/api';

const profileApi = api.enhanceEndpoints({ addTagTypes: ['DeviceSession'] }).injectEndpoints({
  endpoints: build => ({
    listDeviceSessions: build.query<Page<DeviceSession>, void>({
      query: () => ({ url: '/me/sessions' }),
      providesTags: ['DeviceSession'],
    }),
    revokeDeviceSession: build.mutation<void, string>({
      query: id => ({ method: 'delete', url: `/me/sessions/${id}` }),
      invalidatesTags: ['DeviceSession'],
    }),
  }),
});

export const { useListDeviceSessionsQuery, useRevokeDeviceSessionMutation } = profileApi;
