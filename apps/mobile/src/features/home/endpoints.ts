import type { Home } from '@steadykin/domain/home';
import { api } from '../../sync/api';

export const { useGetHomeQuery } = api.injectEndpoints({
  endpoints: build => ({
    getHome: build.query<Home, void>({
      query: () => ({ url: '/home' }),
      providesTags: ['Offline', 'Home', 'Premium'],
    }),
  }),
});
