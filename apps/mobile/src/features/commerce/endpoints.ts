import type { Page } from '@steadykin/domain';
import type {
  CartCatalog,
  CreateOrderRequest,
  Order,
  Product,
  ProductCategory,
  ProductSummary,
  StoreSettings,
} from '@steadykin/domain/commerce';
import { api, cursorPagination } from '../../sync/api';

export const commerceApi = api
  .enhanceEndpoints({ addTagTypes: ['Product', 'Order'] })
  .injectEndpoints({
    endpoints: build => ({
      getStoreSettings: build.query<StoreSettings, void>({ query: () => ({ url: '/store' }) }),
      listProducts: build.infiniteQuery<
        Page<ProductSummary>,
        { category?: ProductCategory },
        string | null
      >({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({
          url: '/products',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['Product'],
      }),
      getProduct: build.query<Product, string>({
        query: id => ({ url: `/products/${id}` }),
        providesTags: ['Product'],
      }),
      getCartCatalog: build.query<CartCatalog, string[]>({
        query: productIds => ({ url: '/cart', params: { productIds: productIds.join(',') } }),
        providesTags: ['Product'],
        keepUnusedDataFor: 60,
      }),
      placeOrder: build.mutation<Order, CreateOrderRequest>({
        query: data => ({ method: 'post', url: '/orders', data }),
        // After a lost response the order itself may hold the last units, and the retry must stay possible.
        invalidatesTags: (_order, error) => (error?.isRetryable ? [] : ['Product', 'Order']),
      }),
      listOrders: build.infiniteQuery<Page<Order>, void, string | null>({
        infiniteQueryOptions: cursorPagination,
        query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam } }),
        providesTags: ['Order'],
      }),
      getOrder: build.query<Order, string>({
        query: id => ({ url: `/orders/${id}` }),
        providesTags: ['Order'],
      }),
      cancelOrder: build.mutation<Order, string>({
        query: id => ({ method: 'post', url: `/orders/${id}/cancel` }),
        invalidatesTags: ['Product', 'Order'],
      }),
    }),
  });

export const {
  useGetStoreSettingsQuery,
  useListProductsInfiniteQuery,
  useGetProductQuery,
  useGetCartCatalogQuery,
  usePlaceOrderMutation,
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useCancelOrderMutation,
} = commerceApi;
