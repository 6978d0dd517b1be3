import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { syncPurchase } from './purchases';

export function PurchaseSync(): null {
  const dispatch = useAppDispatch();
  const isReachable = useAppSelector(
    ({ connection }) => connection.isOnline && connection.isForeground
  );
  useEffect(() => {
    // A failure is retried at the next start, reconnection or return to the foreground.
    if (isReachable) dispatch(syncPurchase()).catch(() => undefined);
  }, [isReachable, dispatch]);
  return null;
}
