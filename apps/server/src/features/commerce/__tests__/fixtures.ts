import { randomUUID } from 'node:crypto';
import { calculateTotalMinor, type CreateOrderRequest } from '@steadykin/domain/commerce';
import { eq } from 'drizzle-orm';
import { getSingleRow, type Database } from '../../../platform/database/connection';
import type { ProductRow } from '../catalog';
import { products } from '../tables';

export const SHIPPING_FEE_MINOR = 495;
export const STORE_ENVIRONMENT = { STEADYKIN_SHIPPING_FEE_MINOR: String(SHIPPING_FEE_MINOR) };
export const ADDRESS = {
  recipientName: 'Sam Lee',
  line1: '12 Oak Street',
  city: 'Raleigh',
  region: 'NC',
  postalCode: '27601',
  country: 'US',
};

export async function createProduct(
  db: Database,
  fields: Partial<ProductRow> = {}
): Promise<ProductRow> {
  const rows = await db
    .insert(products)
    .values({
      name: { en: 'Timer' },
      description: { en: 'Silent' },
      category: 'tools',
      priceMinor: 1000,
      currency: 'USD',
      stock: 5,
      ...fields,
    })
    .returning();
  return getSingleRow(rows);
}

export async function getStock(db: Database, productId: string): Promise<number> {
  return getSingleRow(await db.select().from(products).where(eq(products.id, productId))).stock;
}

export function createOrderRequest(
  orderedProducts: ProductRow[],
  { qty = 1, ...overrides }: Partial<CreateOrderRequest> & { qty?: number } = {}
): CreateOrderRequest {
  const items = orderedProducts.map(({ id, priceMinor }) => ({ productId: id, qty, priceMinor }));
  return {
    id: randomUUID(),
    items,
    totalMinor: calculateTotalMinor(items, SHIPPING_FEE_MINOR),
    currency: 'USD',
    shippingAddress: ADDRESS,
    paymentToken: 'tok_succeeds',
    ...overrides,
  };
}
