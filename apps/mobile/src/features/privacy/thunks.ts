import type { PostDisposition } from '@steadykin/domain/privacy';
import { toApiFailure } from '../../sync/http';
import { clearSession } from '../../sync/session-thunks';
import type { AppThunk } from '../../sync/store-types';

const LARGE_ACCOUNT_TIMEOUT_MS = 120_000;

/** Bypasses the query cache, which must not hold a copy of the export. */
export function shareDataExport(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { sendRequest, services }) => {
    const content = await sendRequest<string>({
      url: '/me/export',
      responseType: 'text',
      timeout: LARGE_ACCOUNT_TIMEOUT_MS,
    });
    await services.sharing.shareTextFile({
      fileName: 'steadykin-data.json',
      mimeType: 'application/json',
      content,
    });
  };
}

/** Deletes the account on the server, then everything that the device stores for it. */
export function deleteAccount(posts: PostDisposition): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sendRequest }) => {
    try {
      await sendRequest({
        method: 'delete',
        url: '/me',
        params: { posts },
        timeout: LARGE_ACCOUNT_TIMEOUT_MS,
      });
    } catch (error) {
      // If only the response was lost, the token is now invalid and the device must still be wiped.
      const isTokenInvalid = await sendRequest({ url: '/me' }).then(() => false, isUnauthorized);
      if (isTokenInvalid) await dispatch(clearSession());
      throw error;
    }
    await dispatch(clearSession());
  };
}

function isUnauthorized(error: unknown): boolean {
  return toApiFailure(error).code === 'unauthorized';
}
