import type { Page } from '@steadykin/domain';
import type { CrisisNumber } from '@steadykin/domain/crisis-support';
import { api } from '../../sync/api';

export const { useListCrisisNumbersQuery } = api.injectEndpoints({
  endpoints: build => ({
    listCrisisNumbers: build.query<Page<CrisisNumber>, string>({
      query: country => ({ url: '/crisis-numbers', params: { country } }),
      providesTags: ['Offline'],
    }),
  }),
});
