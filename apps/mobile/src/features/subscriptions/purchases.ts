import type { PremiumStatus, Purchase } from '@steadykin/domain/subscriptions';
import { userUpdated } from '../../sync/session';
import type { AppThunk } from '../../sync/store-types';
import { subscriptionsApi } from './endpoints';

/** Sends the receipt to the server, and refetches locked content only if access changed. */
export function redeemPurchase(purchase: Purchase): AppThunk<Promise<PremiumStatus>> {
  return async (dispatch, getState) => {
    const status = await dispatch(
      subscriptionsApi.endpoints.redeemPurchase.initiate(purchase, { track: false })
    ).unwrap();
    const { user } = getState().session;
    if (user && user.isPremium !== status.isPremium) {
      dispatch(userUpdated({ ...user, isPremium: status.isPremium }));
      dispatch(subscriptionsApi.util.invalidateTags(['Premium', 'Home']));
    } else {
      dispatch(subscriptionsApi.util.invalidateTags(['Subscription']));
    }
    return status;
  };
}

/** Reports the device's purchase, which completes one whose confirmation was lost. */
export function syncPurchase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const purchase = await services.billing?.getStatus();
    if (purchase) await dispatch(redeemPurchase(purchase));
  };
}
