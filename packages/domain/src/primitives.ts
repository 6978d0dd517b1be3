import { z } from 'zod';

// PostgreSQL compares UUIDs without case, and JavaScript with it.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const httpUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code');

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength);
}

export function createSingleLineSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(minLength, maxLength).refine(text => !/[\r\n]/.test(text), {
    message: 'must not contain a line break',
    params: { code: 'line_break' },
  });
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Schema extends z.ZodType>(itemSchema: Schema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A staff record that a named professional checked a piece of content. */
export const professionalReviewSchema = z.object({
  reviewerName: createSingleLineSchema(2, 120),
  reviewedOn: z.iso.date(),
});
export type ProfessionalReview = z.infer<typeof professionalReviewSchema>;
