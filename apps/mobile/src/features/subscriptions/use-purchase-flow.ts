import type { Plan, Purchase } from '@steadykin/domain/subscriptions';
import { useRef, useState } from 'react';
import type { Billing } from '../../platform/payments';
import { toApiFailure } from '../../sync/http';
import { useAppDispatch } from '../../sync/store-types';
import { redeemPurchase } from './purchases';

type Action = 'purchase' | 'restore';

interface PurchaseFlow {
  activeAction: Action | undefined;
  errorCode: string | undefined;
  purchasePlan(billing: Billing, plan: Plan): Promise<void>;
  restorePurchase(billing: Billing): Promise<void>;
}

export function usePurchaseFlow(onUnlocked: () => void): PurchaseFlow {
  const dispatch = useAppDispatch();
  const [activeAction, setActiveAction] = useState<Action>();
  const [errorCode, setErrorCode] = useState<string>();
  // State updates too late to stop the second tap of a double tap.
  const isRunning = useRef(false);

  /** `getErrorCode` performs the action and resolves to undefined when there is no error to show. */
  async function runAction(
    action: Action,
    getErrorCode: () => Promise<string | undefined>
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveAction(action);
    setErrorCode(undefined);
    setErrorCode(await getErrorCode().catch(() => 'billing_unreachable'));
    setActiveAction(undefined);
    isRunning.current = false;
  }

  async function confirmPurchase(purchase: Purchase): Promise<string | undefined> {
    try {
      const { isPremium } = await dispatch(redeemPurchase(purchase));
      if (!isPremium) return 'nothing_to_restore';
      onUnlocked();
      return undefined;
    } catch (error) {
      const { isRetryable, code } = toApiFailure(error);
      return isRetryable ? 'receipt_check_failed' : code;
    }
  }

  return {
    activeAction,
    errorCode,
    purchasePlan: (billing, plan) =>
      runAction('purchase', async () => {
        const result = await billing.purchasePlan(plan);
        if (result.status === 'purchased') return confirmPurchase(result.purchase);
        return result.status === 'cancelled' ? undefined : `purchase_${result.status}`;
      }),
    restorePurchase: billing =>
      runAction('restore', async () => {
        const purchase = await billing.restorePurchases();
        return purchase ? confirmPurchase(purchase) : 'nothing_to_restore';
      }),
  };
}
