import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Order, OrderItem, ShippingAddress } from '@steadykin/domain/commerce';

/** `name` and `priceMinor` are as of the time that the user added the product. */
export interface CartItem extends OrderItem {
  currency: string;
}

interface CartState {
  items: CartItem[];
  addressDraft: Partial<ShippingAddress>;
  /** The id of an order whose outcome is unknown. A retry reuses it, so the card is charged once. */
  unconfirmedOrderId: string | null;
}

declare module '../../sync/store-types' {
  interface AppState {
    cart: CartState;
  }
}

const initialState: CartState = { items: [], addressDraft: {}, unconfirmedOrderId: null };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Adds the item, or replaces the one with the same product. */
    cartItemSaved(state, { payload: item }: PayloadAction<CartItem>) {
      const index = state.items.findIndex(({ productId }) => productId === item.productId);
      if (index === -1) state.items.push(item);
      else state.items[index] = item;
    },
    cartItemRemoved(state, { payload: productId }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.productId !== productId);
    },
    addressDraftChanged(state, { payload }: PayloadAction<Partial<ShippingAddress>>) {
      Object.assign(state.addressDraft, payload);
    },
    orderSubmitted(state, { payload: orderId }: PayloadAction<string>) {
      state.unconfirmedOrderId = orderId;
    },
    /** The server has the order. Its items leave the cart unless it failed or was cancelled. */
    orderAcknowledged(state, { payload: order }: PayloadAction<Order>) {
      if (state.unconfirmedOrderId !== order.id) return;
      state.unconfirmedOrderId = null;
      if (order.state === 'failed' || order.state === 'cancelled') return;
      const orderedIds = order.items.map(item => item.productId);
      state.items = state.items.filter(item => !orderedIds.includes(item.productId));
    },
  },
  selectors: {
    selectCartItems: state => state.items,
    selectCartUnitCount: state => state.items.reduce((count, item) => count + item.qty, 0),
  },
});

export const {
  cartItemSaved,
  cartItemRemoved,
  addressDraftChanged,
  orderSubmitted,
  orderAcknowledged,
} = cartSlice.actions;
export const { selectCartItems, selectCartUnitCount } = cartSlice.selectors;
