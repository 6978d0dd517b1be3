import { resolveLanguage, type Language, type Page } from '@steadykin/domain';
import type {
  Product,
  ProductQuery,
  ProductSummary,
  StoreSettings,
} from '@steadykin/domain/commerce';
import { and, desc, eq, inArray, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { preparePageQuery } from '../../platform/database/page-query';
import { createPage, decodeCursor, instantCursorSchema, MAX_UUID } from '../../platform/pagination';
import { products } from './tables';

export type ProductRow = typeof products.$inferSelect;
type SummaryRow = Omit<ProductSummary, 'imageUrl'> & { imageKey: string | null };

/** Picks the language in SQL, so that the other translations are neither sent nor parsed. */
function selectTranslation(column: Column, language: Language | Placeholder): SQL<string> {
  return sql`coalesce(${column} ->> ${language}::text, ${column} ->> 'en')`;
}

function createSummaryColumns(language: Language | Placeholder) {
  const { id, category, priceMinor, currency, stock, imageKey } = products;
  const name = selectTranslation(products.name, language);
  return { id, name, category, priceMinor, currency, stock, imageKey };
}

function toProductSummary({ media }: ServerContext, row: SummaryRow): ProductSummary {
  const { id, name, category, priceMinor, currency, stock, imageKey } = row;
  const imageUrl = imageKey && media.createSignedUrl(imageKey);
  return { id, name, category, priceMinor, currency, stock, imageUrl };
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
): (query: ProductQuery, languageTag: string) => Promise<Page<ProductSummary>> {
  const buildQuery = (filter?: SQL) =>
    context.db
      .select({
        ...createSummaryColumns(sql.placeholder('language')),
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
      .orderBy(desc(products.createdAt), desc(products.id));
  const selectPage = preparePageQuery('list_products', buildQuery);
  const selectCategoryPage = preparePageQuery('list_category_products', () =>
    buildQuery(eq(products.category, sql.placeholder('category')))
  );

  return async ({ category, cursor, limit }, languageTag) => {
    const [createdAt, id] = decodeCursor(instantCursorSchema, cursor) ?? ['infinity', MAX_UUID];
    const rows = await (category ? selectCategoryPage : selectPage)(limit, {
      category,
      createdAt,
      id,
      language: resolveLanguage(languageTag),
    });
    const page = createPage(rows, limit, row => [
      new Date(row.createdAtText).toISOString(),
      row.id,
    ]);
    return { ...page, items: page.items.map(row => toProductSummary(context, row)) };
  };
}

export async function findProducts(
  context: ServerContext,
  ids: string[],
  languageTag: string
): Promise<Product[]> {
  const language = resolveLanguage(languageTag);
  const rows = await context.db
    .select({
      ...createSummaryColumns(language),
      description: selectTranslation(products.description, language),
    })
    .from(products)
    .where(and(inArray(products.id, ids), eq(products.isPublished, true)));
  return rows.map(row => ({ ...toProductSummary(context, row), description: row.description }));
}
