import type { CartLine } from '@steadykin/domain/commerce';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { ProductRow } from './catalog';
import { products } from './tables';

/** Locks in id order, so that two orders with the same products cannot deadlock. */
export async function lockProducts(
  transaction: Database,
  lines: CartLine[]
): Promise<Map<string, ProductRow>> {
  const productIds = lines.map(line => line.productId);
  const rows = await transaction
    .select()
    .from(products)
    .where(inArray(products.id, productIds))
    .orderBy(products.id)
    .for('update');
  return new Map(rows.map(row => [row.id, row]));
}

async function addStock(
  transaction: Database,
  productId: string,
  unitCount: number
): Promise<void> {
  await transaction
    .update(products)
    .set({ stock: sql`${products.stock} + ${unitCount}` })
    .where(eq(products.id, productId));
}

/** The caller must hold the locks from `lockProducts` and have checked the stock. */
export async function reserveStock(transaction: Database, lines: CartLine[]): Promise<void> {
  for (const line of lines) await addStock(transaction, line.productId, -line.qty);
}

/** Reserves every line, or none if a product is withdrawn or short of stock. */
export async function reserveStockIfAvailable(
  transaction: Database,
  lines: CartLine[]
): Promise<boolean> {
  const productsById = await lockProducts(transaction, lines);
  const isAvailable = lines.every(line => {
    const product = productsById.get(line.productId);
    return product?.isPublished && product.stock >= line.qty;
  });
  if (isAvailable) await reserveStock(transaction, lines);
  return isAvailable;
}

export async function releaseStock(transaction: Database, lines: CartLine[]): Promise<void> {
  await lockProducts(transaction, lines);
  for (const line of lines) await addStock(transaction, line.productId, line.qty);
}
