import type { SignInResult } from '@steadykin/domain/account';
import { api } from './api';
import { accountStateLoaded, tokenExpired } from './session';
import type { AppThunk } from './store-types';

const TOKEN_KEY = 'sessionToken';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistence }) => {
    const user = await persistence.loadDeviceState();
    // The iOS keychain outlives an uninstall, so a token without a stored user is stale.
    if (!user) return;
    const [token, stored] = await Promise.all([
      // A failed keychain read acts as an expired session: the account's stored state is kept.
      services.secureStorage.getItem(TOKEN_KEY).catch(() => null),
      persistence.loadAccountState(user.id),
    ]);
    dispatch(accountStateLoaded({ token, user, ...stored }));
  };
}

export function startSession({ token, user }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistence }) => {
    const stored = await persistence.loadAccountState(user.id);
    // If the keychain refuses the token, the session still lasts until the app closes.
    await services.secureStorage.setItem(TOKEN_KEY, token).catch(() => undefined);
    dispatch(api.util.resetApiState());
    dispatch(accountStateLoaded({ token, user, ...stored }));
  };
}

/** Keeps the account's cache, drafts and outbox for its next sign-in. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(tokenExpired());
    await services.secureStorage.removeItem(TOKEN_KEY);
  };
}

/** Removes the token and everything that the device stores for the account. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, persistence }) => {
    const { user } = getState().session;
    dispatch(accountStateLoaded({ token: null, user: null, slices: {}, queries: {} }));
    dispatch(api.util.resetApiState());
    // A token left in the keychain is never used without a stored user.
    await services.secureStorage.removeItem(TOKEN_KEY).catch(() => undefined);
    if (user) await persistence.deleteAccountState(user.id);
    // A locked cache file must not fail the sign-out.
    await services.sharing.deleteCachedFiles().catch(() => undefined);
  };
}
