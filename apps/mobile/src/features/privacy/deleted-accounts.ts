import type { AccountStatus } from '@steadykin/domain/privacy';
import { observeStore } from '../../sync/observe-store';
import { clearSession } from '../../sync/session-thunks';
import type { AppStore, AppThunk } from '../../sync/store-types';

/** A 401 does not tell a deleted account from an expired token, so the server is asked by id. */
function wipeDeletedAccounts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, sendRequest }) => {
    for (const accountId of await persistence.listAccountIds()) {
      const { token, user } = getState().session;
      if (token && user?.id === accountId) continue;
      const status = await sendRequest<AccountStatus>({ url: `/accounts/${accountId}/status` });
      if (!status.isDeleted) continue;
      if (getState().session.user?.id === accountId) await dispatch(clearSession());
      else await persistence.deleteAccountState(accountId);
    }
  };
}

/** Checks at startup and whenever the token changes or the app becomes reachable again. */
export function startDeletedAccountCheck(store: AppStore): () => void {
  return observeStore(
    store,
    ({ connection, session }) => connection.isOnline && connection.isForeground && session.token,
    tokenIfReachable => {
      // A failed check is repeated at the next of those events.
      if (tokenIfReachable !== false) store.dispatch(wipeDeletedAccounts()).catch(() => undefined);
    }
  );
}
