import { selectLocalized, type Page } from '@steadykin/domain';
import type { Product, ProductQuery, StoreSettings } from '@steadykin/domain/commerce';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { createPage, decodeCursor, instantCursorSchema } from '../../platform/pagination';
import { products } from './tables';

export type ProductRow = typeof products.$inferSelect;

const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

function toProduct({ media }: ServerContext, row: ProductRow, language: string): Product {
  return {
    ...row,
    name: selectLocalized(row.name, language),
    description: selectLocalized(row.description, language),
    imageUrl: row.imageKey && media.createSignedUrl(row.imageKey),
  };
}

export function getStoreSettings({ config, services }: ServerContext): StoreSettings {
  return {
    isOrderingOpen: services.cardProcessor !== undefined,
    shippingCountries: config.STEADYKIN_SHIPPING_COUNTRIES,
    shippingFeeMinor: config.STEADYKIN_SHIPPING_FEE_MINOR,
  };
}

/** Returns a function that lists published products, newest first. */
export function createProductLister(
  context: ServerContext
): (query: ProductQuery, language: string) => Promise<Page<Product>> {
  const prepareStatement = (name: string, filter?: SQL) =>
    context.db
      .select()
      .from(products)
      .where(
        and(
          eq(products.isPublished, true),
          filter,
          sql`(${products.createdAt}, ${products.id}) < (${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`
        )
      )
      .orderBy(desc(products.createdAt), desc(products.id))
      .limit(sql.placeholder('rowCount'))
      .prepare(name);
  const selectAll = prepareStatement('list_products');
  const selectCategory = prepareStatement(
    'list_category_products',
    eq(products.category, sql.placeholder('category'))
  );

  return async ({ category, cursor, limit }, language) => {
    const [createdAt, id] = decodeCursor(instantCursorSchema, cursor) ?? FIRST_PAGE_CURSOR;
    const rows = await (category ? selectCategory : selectAll).execute({
      category,
      createdAt,
      id,
      rowCount: limit + 1,
    });
    const page = createPage(rows, limit, row => [row.createdAt, row.id]);
    return { ...page, items: page.items.map(row => toProduct(context, row, language)) };
  };
}

export async function findProducts(
  context: ServerContext,
  ids: string[],
  language: string
): Promise<Product[]> {
  const rows = await context.db
    .select()
    .from(products)
    .where(and(inArray(products.id, ids), eq(products.isPublished, true)));
  return rows.map(row => toProduct(context, row, language));
}
