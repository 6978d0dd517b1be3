import {
  calculateTotalMinor,
  type CartCatalog,
  type OrderItem,
  type Product,
} from '@steadykin/domain/commerce';
import { useAppSelector } from '../../sync/store-types';
import { selectCartItems, type CartItem } from './cart-slice';
import { useGetCartCatalogQuery } from './endpoints';

type CartProblem = 'withdrawn' | 'soldOut' | 'overStock' | 'otherCurrency';

export interface CartEntry {
  item: CartItem;
  product: Product | undefined;
  /** At the current price, once that is known. */
  line: OrderItem;
  problem: CartProblem | undefined;
}

export interface Cart {
  entries: CartEntry[];
  /** Undefined until the server has answered for the current items. */
  catalog: CartCatalog | undefined;
  currency: string;
  shippingFeeMinor: number;
  totalMinor: number;
  isOrderable: boolean;
  error: unknown;
  refetch(): unknown;
}

function findProblem(
  item: CartItem,
  product: Product | undefined,
  currency: string
): CartProblem | undefined {
  if (!product) return 'withdrawn';
  if (product.stock === 0) return 'soldOut';
  if (product.stock < item.qty) return 'overStock';
  return product.currency === currency ? undefined : 'otherCurrency';
}

/** The stored cart, checked against the server's current prices and stock. */
export function useCart(): Cart {
  const items = useAppSelector(selectCartItems);
  const productIds = items.map(item => item.productId);
  const { data, currentData, error, refetch } = useGetCartCatalogQuery(productIds, {
    skip: items.length === 0,
  });
  const findProduct = (productId?: string): Product | undefined =>
    data?.products.find(product => product.id === productId);
  const currency = findProduct(productIds[0])?.currency ?? items[0]?.currency ?? '';

  const entries = items.map((item): CartEntry => {
    const product = findProduct(item.productId);
    const { name, priceMinor } = product ?? item;
    return {
      item,
      product,
      line: { productId: item.productId, qty: item.qty, name, priceMinor },
      problem: currentData && findProblem(item, product, currency),
    };
  });
  const shippingFeeMinor = data?.shippingFeeMinor ?? 0;
  return {
    entries,
    catalog: currentData,
    currency,
    shippingFeeMinor,
    totalMinor: calculateTotalMinor(
      entries.map(entry => entry.line),
      shippingFeeMinor
    ),
    isOrderable: currentData !== undefined && entries.every(entry => !entry.problem),
    error,
    refetch,
  };
}
