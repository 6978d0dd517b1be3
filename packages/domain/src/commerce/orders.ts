import { z } from 'zod';
import { countrySchema, createSingleLineSchema, idSchema, instantSchema } from '../primitives';
import { MAX_CART_ITEM_COUNT, MAX_ITEM_QUANTITY, priceMinorSchema } from './products';

export const ORDER_RESERVATION_MINUTES = 30;

const ORDER_STATES = ['pending', 'paid', 'failed', 'shipped', 'cancelled'] as const;
export const orderStateSchema = z.enum(ORDER_STATES);
export type OrderState = z.infer<typeof orderStateSchema>;

const paymentStateSchema = z.enum([
  'unconfirmed',
  'declined',
  'captured',
  'refund_pending',
  'refunded',
]);
export type PaymentState = z.infer<typeof paymentStateSchema>;

/** Why an order is `failed` or `cancelled`. */
const closeReasonSchema = z.enum([
  'card_declined',
  'expired',
  'out_of_stock',
  'amount_mismatch',
  'customer_request',
  'staff_request',
]);
export type CloseReason = z.infer<typeof closeReasonSchema>;

const COUNTRIES_WITH_POSTAL_REGIONS = ['AU', 'BR', 'CA', 'CN', 'MX', 'US'];

export const shippingAddressSchema = z
  .object({
    recipientName: createSingleLineSchema(1, 80),
    line1: createSingleLineSchema(1, 120),
    line2: createSingleLineSchema(0, 120).optional(),
    city: createSingleLineSchema(1, 80),
    region: createSingleLineSchema(0, 80).optional(),
    postalCode: createSingleLineSchema(1, 20),
    country: countrySchema,
  })
  .refine(
    ({ region, country }) => Boolean(region) || !COUNTRIES_WITH_POSTAL_REGIONS.includes(country),
    {
      path: ['region'],
      message: 'is required for this country',
      params: { code: 'region_required' },
    }
  );
export type ShippingAddress = z.infer<typeof shippingAddressSchema>;

const cartLineSchema = z.object({
  productId: idSchema,
  qty: z.number().int().min(1).max(MAX_ITEM_QUANTITY),
  /** In a request, the price that the buyer saw. It is compared and never charged. */
  priceMinor: priceMinorSchema,
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const createOrderRequestSchema = z.object({
  id: idSchema.optional(),
  items: z
    .array(cartLineSchema)
    .min(1)
    .max(MAX_CART_ITEM_COUNT)
    .refine(
      items => new Set(items.map(item => item.productId)).size === items.length,
      'must list each productId once'
    ),
  /** The total and currency that the buyer saw. The order is refused if the server's differ. */
  totalMinor: z.number().int(),
  currency: z.string().length(3),
  shippingAddress: shippingAddressSchema,
  paymentToken: createSingleLineSchema(1, 4000).refine(
    token => !/^[\d\s-]+$/.test(token),
    'must be a token from the card processor, not a card number'
  ),
});
export type CreateOrderRequest = z.infer<typeof createOrderRequestSchema>;

const orderItemSchema = cartLineSchema.extend({ name: z.string() });
export type OrderItem = z.infer<typeof orderItemSchema>;

export const orderSchema = z.object({
  id: idSchema,
  /** Null once the account is deleted. */
  userId: idSchema.nullable(),
  orderNumber: z.number(),
  items: z.array(orderItemSchema),
  shippingFeeMinor: z.number(),
  totalMinor: z.number(),
  currency: z.string(),
  state: orderStateSchema,
  paymentState: paymentStateSchema,
  closeReason: closeReasonSchema.nullable(),
  shippingAddressText: z.string().nullable(),
  shippingCountry: z.string(),
  trackingNumber: z.string().nullable(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const shipOrderRequestSchema = z.object({
  trackingNumber: createSingleLineSchema(0, 80).nullish(),
});
export type ShipOrderRequest = z.infer<typeof shipOrderRequestSchema>;

export function calculateTotalMinor(
  lines: Pick<CartLine, 'qty' | 'priceMinor'>[],
  shippingFeeMinor: number
): number {
  return lines.reduce((total, line) => total + line.qty * line.priceMinor, shippingFeeMinor);
}

export function isOrderCancellable(state: OrderState): boolean {
  return state === 'pending' || state === 'paid';
}

export function formatShippingAddress(address: ShippingAddress): string {
  const locality = [address.city, address.region, address.postalCode].filter(Boolean).join(' ');
  return [address.recipientName, address.line1, address.line2, locality, address.country]
    .filter(Boolean)
    .join('\n');
}
