import type { Page } from '@steadykin/domain';
import type { DailyTip } from '@steadykin/domain/tips';
import { api } from '../../sync/api';

export const tipsApi = api.injectEndpoints({
  endpoints: build => ({
    listDailyTips: build.query<Page<DailyTip>, void>({
      query: () => ({ url: '/tips/daily' }),
      // `Home` is invalidated by a change of role, language or time zone.
      providesTags: ['Home', 'Offline'],
    }),
    getTip: build.query<Pick<DailyTip, 'id' | 'text'>, string>({
      query: id => ({ url: `/tips/${id}` }),
      keepUnusedDataFor: 60,
    }),
  }),
});

export const { useListDailyTipsQuery, useGetTipQuery } = tipsApi;
