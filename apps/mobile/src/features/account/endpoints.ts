import type { Page } from '@steadykin/domain';
import type {
  Area,
  AuthProvider,
  GeocodeRequest,
  SignInCodeRequest,
  SignInResult,
  UpdateUserRequest,
  User,
  VerifyCodeRequest,
} from '@steadykin/domain/account';
import { api } from '../../sync/api';
import { userUpdated } from '../../sync/session';
import type { AppDispatch } from '../../sync/store-types';

async function storeUser(
  _argument: unknown,
  lifecycle: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: User }> }
): Promise<void> {
  // The hook that started the request reports its failure.
  const result = await lifecycle.queryFulfilled.catch(() => undefined);
  if (result) lifecycle.dispatch(userUpdated(result.data));
}

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    listAuthProviders: build.query<Page<AuthProvider>, void>({
      query: () => ({ url: '/auth/providers' }),
    }),
    requestSignInCode: build.mutation<{ challengeId: string }, SignInCodeRequest>({
      query: data => ({ method: 'post', url: '/auth/code', data }),
    }),
    verifySignInCode: build.mutation<SignInResult, VerifyCodeRequest>({
      query: data => ({ method: 'post', url: '/auth/verify', data }),
    }),
    getUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['User', 'Premium'],
      onQueryStarted: storeUser,
    }),
    updateUser: build.mutation<User, UpdateUserRequest>({
      query: data => ({ method: 'patch', url: '/me', data }),
      invalidatesTags: ['Home'],
      onQueryStarted: storeUser,
    }),
    geocodeArea: build.query<Page<Area>, GeocodeRequest>({
      query: params => ({ url: '/geocode', params }),
      keepUnusedDataFor: 60,
    }),
  }),
});

export const {
  useListAuthProvidersQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useGetUserQuery,
  useUpdateUserMutation,
  useLazyGeocodeAreaQuery,
} = accountApi;
