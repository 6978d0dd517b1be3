import { resolveLanguage, type Language, type Page } from '@steadykin/domain';
import type { Product, ProductQuery, StoreSettings } from '@steadykin/domain/commerce';
import { and, desc, eq, inArray, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { createPage, decodeCursor, instantCursorSchema } from '../../platform/pagination';
import { products } from './tables';

export type ProductRow = typeof products.$inferSelect;
type LocalizedProductRow = Omit<Product, 'imageUrl'> & { imageKey: string | null };

const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** Picks the language in SQL, so that the other translations are neither sent nor parsed. */
function createProductColumns(language: Language | Placeholder) {
  const selectText = (column: Column): SQL<string> =>
    sql`coalesce(${column} ->> ${language}::text, ${column} ->> 'en')`;
  const { id, category, priceMinor, currency, stock, imageKey } = products;
  return {
    id,
    category,
    priceMinor,
    currency,
    stock,
    imageKey,
    name: selectText(products.name),
    description: selectText(products.description),
  };
}

function toProduct({ media }: ServerContext, row: LocalizedProductRow): Product {
  const { id, name, description, category, priceMinor, currency, stock, imageKey } = row;
  const imageUrl = imageKey && media.createSignedUrl(imageKey);
  return { id, name, description, category, priceMinor, currency, stock, imageUrl };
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
): (query: ProductQuery, languageTag: string) => Promise<Page<Product>> {
  const prepareStatement = (name: string, filter?: SQL) =>
    context.db
      .select({
        ...createProductColumns(sql.placeholder('language')),
        // Left unparsed, because only the last row's value is used.
        createdAtText: sql<string>`${products.createdAt}`,
      })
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

  return async ({ category, cursor, limit }, languageTag) => {
    const [createdAt, id] = decodeCursor(instantCursorSchema, cursor) ?? FIRST_PAGE_CURSOR;
    const rows = await (category ? selectCategory : selectAll).execute({
      category,
      createdAt,
      id,
      language: resolveLanguage(languageTag),
      rowCount: limit + 1,
    });
    const page = createPage(rows, limit, row => [
      new Date(row.createdAtText).toISOString(),
      row.id,
    ]);
    return { ...page, items: page.items.map(row => toProduct(context, row)) };
  };
}

export async function findProducts(
  context: ServerContext,
  ids: string[],
  languageTag: string
): Promise<Product[]> {
  const rows = await context.db
    .select(createProductColumns(resolveLanguage(languageTag)))
    .from(products)
    .where(and(inArray(products.id, ids), eq(products.isPublished, true)));
  return rows.map(row => toProduct(context, row));
}
