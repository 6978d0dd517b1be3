import type { Page } from '@steadykin/domain';
import type {
  InboxSummary,
  Notification,
  NotificationPreferences,
} from '@steadykin/domain/notifications';
import { api, cursorPagination } from '../../sync/api';
import type { AppThunk, ThunkExtra } from '../../sync/store-types';

export const notificationsApi = api
  .enhanceEndpoints({ addTagTypes: ['Inbox', 'AlertPermission'] })
  .injectEndpoints({
    endpoints: build => ({
      listNotifications: build.infiniteQuery<Page<Notification>, void, string | null>({
        infiniteQueryOptions: cursorPagination,
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        providesTags: ['Inbox', 'Offline'],
      }),
      getInboxSummary: build.query<InboxSummary, void>({
        query: () => ({ url: '/notifications/summary' }),
        providesTags: ['Inbox'],
      }),
      markAllNotificationsRead: build.mutation<void, void>({
        query: () => ({ method: 'post', url: '/notifications/read-all' }),
        invalidatesTags: ['Inbox'],
      }),
      getNotificationPreferences: build.query<NotificationPreferences, void>({
        query: () => ({ url: '/notification-preferences' }),
        providesTags: ['Offline'],
      }),
      putNotificationPreferences: build.mutation<NotificationPreferences, NotificationPreferences>({
        query: data => ({ method: 'put', url: '/notification-preferences', data }),
      }),
      registerPushToken: build.mutation<void, string>({
        query: token => ({ method: 'put', url: '/push-token', data: { token } }),
      }),
      // A query, so that it is read again when the user returns from the system settings.
      getAlertPermission: build.query<boolean, void>({
        queryFn: async (_argument, { extra }) => ({
          data: await (extra as ThunkExtra).services.notifier.hasPermission(),
        }),
        providesTags: ['AlertPermission'],
      }),
      requestAlertPermission: build.mutation<boolean, void>({
        queryFn: async (_argument, { extra }) => ({
          data: await (extra as ThunkExtra).services.notifier.requestPermission(),
        }),
        invalidatesTags: ['AlertPermission'],
      }),
    }),
  });

/** Shows the change at once. If the server refuses it, restores the previous value and rejects. */
export function saveNotificationPreferences(
  preferences: NotificationPreferences
): AppThunk<Promise<void>> {
  return async dispatch => {
    const patch = dispatch(
      notificationsApi.util.updateQueryData('getNotificationPreferences', undefined, draft =>
        Object.assign(draft, preferences)
      )
    );
    try {
      await dispatch(
        notificationsApi.endpoints.putNotificationPreferences.initiate(preferences)
      ).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}

export const {
  useListNotificationsInfiniteQuery,
  useGetInboxSummaryQuery,
  useMarkAllNotificationsReadMutation,
  useGetNotificationPreferencesQuery,
  useRegisterPushTokenMutation,
  useGetAlertPermissionQuery,
  useRequestAlertPermissionMutation,
} = notificationsApi;
