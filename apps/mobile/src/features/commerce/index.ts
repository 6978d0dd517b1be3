import type { AppFeature } from '../../ui/feature';
import { cartSlice } from './cart-slice';
import { CartScreen } from './CartScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ProductScreen } from './ProductScreen';
import { StoreScreen } from './StoreScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Store: undefined;
    Product: { id: string };
    Cart: undefined;
    Checkout: undefined;
    Orders: undefined;
    Order: { id: string };
  }
}

export const commerceFeature: AppFeature = {
  screens: {
    Store: { path: 'store', getComponent: () => StoreScreen },
    Product: { path: 'products/:id', getComponent: () => ProductScreen },
    Cart: { path: 'cart', getComponent: () => CartScreen },
    Checkout: { path: 'checkout', getComponent: () => CheckoutScreen },
    Orders: { path: 'orders', getComponent: () => OrdersScreen },
    Order: { path: 'orders/:id', getComponent: () => OrderScreen },
  },
  persistedSlices: [cartSlice],
};
