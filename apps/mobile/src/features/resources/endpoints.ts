import type { Page } from '@steadykin/domain';
import type {
  NearbyResource,
  Programme,
  ProgrammeQuery,
  Resource,
  ResourceSearch,
} from '@steadykin/domain/resources';
import { api, cursorPagination } from '../../sync/api';

export const resourcesApi = api.injectEndpoints({
  endpoints: build => ({
    searchResources: build.infiniteQuery<
      Page<NearbyResource>,
      Omit<ResourceSearch, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/resources',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      keepUnusedDataFor: 60,
    }),
    getResource: build.query<Resource, string>({
      query: id => ({ url: `/resources/${id}` }),
      keepUnusedDataFor: 60,
    }),
    listSavedResources: build.query<Page<Resource>, void>({
      query: () => ({ url: '/saved-resources' }),
      providesTags: ['Offline'],
    }),
    listProgrammes: build.query<Page<Programme>, ProgrammeQuery>({
      query: params => ({ url: '/programmes', params }),
      providesTags: ['Offline'],
    }),
  }),
});

export const {
  useSearchResourcesInfiniteQuery,
  useGetResourceQuery,
  useListSavedResourcesQuery,
  useListProgrammesQuery,
} = resourcesApi;
