import type { Order, ShippingAddress } from '@steadykin/domain/commerce';
import { useRef, useState } from 'react';
import { createId } from '../../platform/ids';
import type { CardFieldHandle } from '../../platform/payments';
import { isApiFailure } from '../../sync/http';
import { useAppDispatch, type AppThunk } from '../../sync/store-types';
import { orderAcknowledged, orderSubmitted } from './cart-slice';
import { usePlaceOrderMutation } from './endpoints';
import type { Cart } from './use-cart';

interface Checkout {
  isSubmitting: boolean;
  errorCode: string | undefined;
  /** Resolves to the order unless it failed, which sets `errorCode`. */
  submitOrder(
    shippingAddress: ShippingAddress,
    cardField: CardFieldHandle
  ): Promise<Order | undefined>;
}

/** Stores the id before any request carries it, so that it survives the app being closed. */
function reserveOrderId(): AppThunk<Promise<string>> {
  return async (dispatch, getState, { persistence }) => {
    const orderId = getState().cart.unconfirmedOrderId ?? createId();
    dispatch(orderSubmitted(orderId));
    await persistence.flushWrites();
    return orderId;
  };
}

function getErrorCode(error: unknown): string {
  if (!isApiFailure(error)) return 'card_processor_unreachable';
  const isOutcomeUnknown = error.isRetryable && error.code !== 'rate_limited';
  return isOutcomeUnknown ? 'order_unconfirmed' : error.code;
}

export function useCheckout({ entries, totalMinor, currency }: Cart): Checkout {
  const dispatch = useAppDispatch();
  const [placeOrder] = usePlaceOrderMutation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorCode, setErrorCode] = useState<string>();
  // State updates too late to stop the second tap of a double tap.
  const isRunning = useRef(false);

  async function sendOrder(
    shippingAddress: ShippingAddress,
    cardField: CardFieldHandle
  ): Promise<Order | undefined> {
    const paymentToken = await cardField.createPaymentToken();
    if (!paymentToken) {
      setErrorCode('card_incomplete');
      return undefined;
    }
    const id = await dispatch(reserveOrderId());
    const items = entries.map(entry => entry.line);
    const order = await placeOrder({
      id,
      items,
      totalMinor,
      currency,
      shippingAddress,
      paymentToken,
    }).unwrap();
    dispatch(orderAcknowledged(order));
    if (order.state !== 'failed') return order;
    setErrorCode(order.closeReason === 'card_declined' ? 'card_declined' : 'order_expired');
    return undefined;
  }

  return {
    isSubmitting,
    errorCode,
    async submitOrder(shippingAddress, cardField) {
      if (isRunning.current) return undefined;
      isRunning.current = true;
      setIsSubmitting(true);
      setErrorCode(undefined);
      const order = await sendOrder(shippingAddress, cardField).catch(
        (error: unknown) => void setErrorCode(getErrorCode(error))
      );
      isRunning.current = false;
      setIsSubmitting(false);
      return order;
    },
  };
}
