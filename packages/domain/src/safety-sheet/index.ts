import { z } from 'zod';
import { createSingleLineSchema, createTextSchema, idSchema } from '../primitives';

export const MAX_SAFETY_CONTACT_COUNT = 3;
export const SAFETY_PHOTO_EDGE_PX = 600;
export const MAX_SAFETY_PHOTO_LENGTH = 800_000;

// The length limits are sized for a printed sheet of one page.
const detailSchema = createTextSchema(0, 300).default('');

const safetyContactSchema = z.object({
  name: createSingleLineSchema(1, 60),
  phone: createSingleLineSchema(1, 30).refine(
    phone => /^\+?[\d\s().-]+$/.test(phone) && phone.replace(/\D/g, '').length >= 3,
    { message: 'must be a phone number', params: { code: 'contact_phone_invalid' } }
  ),
});
export type SafetyContact = z.infer<typeof safetyContactSchema>;

/** What the sheet adds to the child's profile. */
export const safetySheetInputSchema = z.object({
  fullName: createSingleLineSchema(0, 80).default(''),
  photoDataUri: z.string().max(MAX_SAFETY_PHOTO_LENGTH).nullable().default(null),
  appearance: detailSchema,
  likelyLocations: detailSchema,
  medicalNeeds: detailSchema,
  contacts: z.array(safetyContactSchema).max(MAX_SAFETY_CONTACT_COUNT).default([]),
});
export type SafetySheetInput = z.infer<typeof safetySheetInputSchema>;

/** A child has at most one sheet, so `id` is the id of the child's profile. */
export const safetySheetSchema = safetySheetInputSchema.extend({ id: idSchema });
export type SafetySheet = z.infer<typeof safetySheetSchema>;
