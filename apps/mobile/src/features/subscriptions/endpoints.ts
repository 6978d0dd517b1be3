import type { PremiumStatus, Purchase } from '@steadykin/domain/subscriptions';
import type { PlanOffer } from '../../platform/payments';
import { api } from '../../sync/api';
import type { ApiFailure } from '../../sync/http';
import type { ThunkExtra } from '../../sync/store-types';

const STORE_FAILURE: ApiFailure = {
  kind: 'server',
  status: 0,
  code: 'billing_unreachable',
  isRetryable: true,
};

export const subscriptionsApi = api
  .enhanceEndpoints({ addTagTypes: ['Subscription'] })
  .injectEndpoints({
    endpoints: build => ({
      listPlanOffers: build.query<PlanOffer[], void>({
        async queryFn(_argument, { extra }) {
          try {
            return { data: (await (extra as ThunkExtra).services.billing?.getPlans()) ?? [] };
          } catch {
            return { error: STORE_FAILURE };
          }
        },
      }),
      getPremiumStatus: build.query<PremiumStatus, void>({
        query: () => ({ url: '/subscription' }),
        providesTags: ['Subscription', 'Premium', 'Offline'],
      }),
      redeemPurchase: build.mutation<PremiumStatus, Purchase>({
        query: data => ({ method: 'post', url: '/subscription', data }),
      }),
    }),
  });

export const { useListPlanOffersQuery, useGetPremiumStatusQuery } = subscriptionsApi;
