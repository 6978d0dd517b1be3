import { z } from 'zod';
import { createLocalizedSchema } from '../languages';
import { createSingleLineSchema, createTextSchema, idSchema, pageQuerySchema } from '../primitives';

export const MAX_ITEM_QUANTITY = 10;
export const MAX_CART_ITEM_COUNT = 20;
// A full cart at this price still fits a 32-bit total.
const MAX_PRICE_MINOR = 10_000_000;

export const PRODUCT_CATEGORIES = [
  'tools',
  'visual_supports',
  'sensory_kits',
  'toys',
  'educational',
] as const;
const productCategorySchema = z.enum(PRODUCT_CATEGORIES);
export type ProductCategory = z.infer<typeof productCategorySchema>;

export const priceMinorSchema = z.number().int().min(1).max(MAX_PRICE_MINOR);

export const productInputSchema = z.object({
  name: createLocalizedSchema(createSingleLineSchema(2, 80)),
  description: createLocalizedSchema(createTextSchema(1, 2000)),
  category: productCategorySchema,
  /** Includes tax. */
  priceMinor: priceMinorSchema,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
  /** Units available to order; those reserved by orders are already subtracted. */
  stock: z.number().int().min(0).max(1_000_000),
  imageKey: z.string().max(100).nullable(),
  isPublished: z.boolean(),
});

export const productSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  category: productCategorySchema,
  priceMinor: z.number(),
  currency: z.string(),
  stock: z.number(),
  imageUrl: z.string().nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const productSummarySchema = productSchema.omit({ description: true });
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productQuerySchema = pageQuerySchema.extend({
  category: productCategorySchema.optional(),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;

export const storeSettingsSchema = z.object({
  isOrderingOpen: z.boolean(),
  shippingCountries: z.array(z.string()),
  shippingFeeMinor: z.number(),
});
export type StoreSettings = z.infer<typeof storeSettingsSchema>;

export const cartQuerySchema = z.object({
  productIds: z
    .string()
    .transform(ids => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_CART_ITEM_COUNT)),
});

/** The current records of a cart's products. A withdrawn product is absent. */
export const cartCatalogSchema = storeSettingsSchema.extend({ products: z.array(productSchema) });
export type CartCatalog = z.infer<typeof cartCatalogSchema>;
