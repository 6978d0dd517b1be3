import type { Page } from '@steadykin/domain';
import type {
  AccountQuery,
  AdminAccount,
  AdminFeedback,
  AdminRecord,
  AnnouncementRequest,
  AuditEntry,
  CreateRecordRequest,
  FeedbackQuery,
  ImportReport,
  ImportRequest,
  ListQuery,
  MoveStepRequest,
  OrderQuery,
  Overview,
  RecordListQuery,
  RecordSummary,
  RecordType,
  ReviewRequest,
  SheetType,
  UpdateRecordRequest,
} from '@steadykin/domain/admin';
import type { Order, ShipOrderRequest } from '@steadykin/domain/commerce';
import type { ReportQueueItem, ReportResolution } from '@steadykin/domain/moderation';
import type { PremiumGrantRequest } from '@steadykin/domain/subscriptions';
import { api, cursorPagination } from '../../sync/api';
import type { ApiRequest } from '../../sync/http';

const IMPORT_TIMEOUT_MS = 10 * 60 * 1000;
const FEED_FETCH_TIMEOUT_MS = 60 * 1000;

interface RecordReference {
  type: RecordType;
  id: string;
}

type Cursor = string | null;

const ADMIN_TAGS = ['Admin'] as const;
const CONTENT_TAGS = ['Admin', 'Home'] as const;

function defineList<Argument extends object>(url: string) {
  return {
    infiniteQueryOptions: cursorPagination,
    query: ({ queryArg, pageParam }: { queryArg: Argument; pageParam: Cursor }): ApiRequest => ({
      url,
      params: { ...queryArg, cursor: pageParam ?? undefined },
    }),
    providesTags: ADMIN_TAGS,
    keepUnusedDataFor: 60,
  };
}

const adminApi = api.enhanceEndpoints({ addTagTypes: ADMIN_TAGS }).injectEndpoints({
  endpoints: build => ({
    getAdminOverview: build.query<Overview, void>({
      query: () => ({ url: '/admin/overview' }),
      providesTags: ADMIN_TAGS,
    }),
    listAdminRecords: build.infiniteQuery<
      Page<RecordSummary>,
      Partial<RecordListQuery> & { type: RecordType },
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { type, ...params }, pageParam }) => ({
        url: `/admin/records/${type}`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
      providesTags: ADMIN_TAGS,
      keepUnusedDataFor: 60,
    }),
    getAdminRecord: build.query<AdminRecord, RecordReference>({
      query: ({ type, id }) => ({ url: `/admin/records/${type}/${id}` }),
      // An editor must start from the current version.
      keepUnusedDataFor: 0,
    }),
    createAdminRecord: build.mutation<AdminRecord, CreateRecordRequest & { type: RecordType }>({
      query: ({ type, ...data }) => ({ method: 'post', url: `/admin/records/${type}`, data }),
      invalidatesTags: CONTENT_TAGS,
    }),
    updateAdminRecord: build.mutation<AdminRecord, RecordReference & UpdateRecordRequest>({
      query: ({ type, id, ...data }) => ({
        method: 'patch',
        url: `/admin/records/${type}/${id}`,
        data,
      }),
      invalidatesTags: CONTENT_TAGS,
    }),
    deleteAdminRecord: build.mutation<void, RecordReference>({
      query: ({ type, id }) => ({ method: 'delete', url: `/admin/records/${type}/${id}` }),
      invalidatesTags: CONTENT_TAGS,
    }),
    setRecordReview: build.mutation<AdminRecord, RecordReference & ReviewRequest>({
      query: ({ type, id, ...data }) => ({
        method: 'put',
        url: `/admin/records/${type}/${id}/review`,
        data,
      }),
      invalidatesTags: ADMIN_TAGS,
    }),
    movePathStep: build.mutation<void, MoveStepRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'post', url: `/admin/path-steps/${id}/move`, data }),
      invalidatesTags: CONTENT_TAGS,
    }),
    fetchNewsFeed: build.mutation<AdminRecord, string>({
      query: id => ({
        method: 'post',
        url: `/admin/feeds/${id}/fetch`,
        timeout: FEED_FETCH_TIMEOUT_MS,
      }),
      invalidatesTags: CONTENT_TAGS,
    }),
    importSheet: build.mutation<ImportReport, ImportRequest & { type: SheetType }>({
      query: ({ type, ...data }) => ({
        method: 'post',
        url: `/admin/sheets/${type}`,
        data,
        timeout: IMPORT_TIMEOUT_MS,
      }),
      invalidatesTags: (_report, _error, { isDryRun }) => (isDryRun ? [] : CONTENT_TAGS),
    }),
    listReportQueue: build.infiniteQuery<Page<ReportQueueItem>, Partial<ListQuery>, Cursor>(
      defineList('/admin/reports')
    ),
    resolveReports: build.mutation<void, ReportResolution>({
      query: data => ({ method: 'post', url: '/admin/reports/resolution', data }),
      invalidatesTags: ADMIN_TAGS,
    }),
    listAdminFeedback: build.infiniteQuery<Page<AdminFeedback>, Partial<FeedbackQuery>, Cursor>(
      defineList('/admin/feedback')
    ),
    setFeedbackHandled: build.mutation<void, { id: string; isHandled: boolean }>({
      query: ({ id, ...data }) => ({ method: 'patch', url: `/admin/feedback/${id}`, data }),
      invalidatesTags: ADMIN_TAGS,
    }),
    listAdminOrders: build.infiniteQuery<Page<Order>, Partial<OrderQuery>, Cursor>(
      defineList('/admin/orders')
    ),
    shipAdminOrder: build.mutation<Order, ShipOrderRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'post', url: `/admin/orders/${id}/ship`, data }),
      invalidatesTags: ADMIN_TAGS,
    }),
    cancelAdminOrder: build.mutation<Order, string>({
      query: id => ({ method: 'post', url: `/admin/orders/${id}/cancel` }),
      invalidatesTags: ADMIN_TAGS,
    }),
    listAdminAccounts: build.infiniteQuery<Page<AdminAccount>, Partial<AccountQuery>, Cursor>(
      defineList('/admin/accounts')
    ),
    setAccountSuspended: build.mutation<void, { id: string; isSuspended: boolean }>({
      query: ({ id, ...data }) => ({
        method: 'put',
        url: `/admin/accounts/${id}/suspension`,
        data,
      }),
      invalidatesTags: ADMIN_TAGS,
    }),
    grantPremium: build.mutation<unknown, PremiumGrantRequest & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'put', url: `/admin/accounts/${id}/premium`, data }),
      invalidatesTags: ['Admin', 'Premium'],
    }),
    sendAnnouncement: build.mutation<{ recipientCount: number }, AnnouncementRequest>({
      query: data => ({ method: 'post', url: '/admin/announcements', data }),
      invalidatesTags: ADMIN_TAGS,
    }),
    listAuditEntries: build.infiniteQuery<Page<AuditEntry>, Partial<ListQuery>, Cursor>(
      defineList('/admin/audit')
    ),
  }),
});

export const {
  useGetAdminOverviewQuery,
  useListAdminRecordsInfiniteQuery,
  useGetAdminRecordQuery,
  useLazyGetAdminRecordQuery,
  useCreateAdminRecordMutation,
  useUpdateAdminRecordMutation,
  useDeleteAdminRecordMutation,
  useSetRecordReviewMutation,
  useMovePathStepMutation,
  useFetchNewsFeedMutation,
  useImportSheetMutation,
  useListReportQueueInfiniteQuery,
  useResolveReportsMutation,
  useListAdminFeedbackInfiniteQuery,
  useSetFeedbackHandledMutation,
  useListAdminOrdersInfiniteQuery,
  useShipAdminOrderMutation,
  useCancelAdminOrderMutation,
  useListAdminAccountsInfiniteQuery,
  useSetAccountSuspendedMutation,
  useGrantPremiumMutation,
  useSendAnnouncementMutation,
  useListAuditEntriesInfiniteQuery,
} = adminApi;
