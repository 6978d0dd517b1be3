import { z } from 'zod';
import { emailAddressSchema } from '../account';
import { languageTagSchema } from '../languages';
import { createSingleLineSchema, createTextSchema, idSchema, instantSchema } from '../primitives';

export const MAX_FEEDBACK_LENGTH = 1000;

const feedbackKindSchema = z.enum(['suggestion', 'contact']);
export type FeedbackKind = z.infer<typeof feedbackKindSchema>;

const ratingSchema = z.number().int().min(1).max(5);

export const suggestionSchema = z.object({
  rating: ratingSchema,
  text: createTextSchema(0, MAX_FEEDBACK_LENGTH),
});

export const contactMessageSchema = z.object({
  replyAddress: createSingleLineSchema(1, 254).pipe(emailAddressSchema),
  subject: createSingleLineSchema(1, 120),
  text: createTextSchema(1, MAX_FEEDBACK_LENGTH),
});

export const createFeedbackRequestSchema = z.discriminatedUnion('kind', [
  suggestionSchema.extend({ id: idSchema.optional(), kind: z.literal('suggestion') }),
  contactMessageSchema
    .partial({ replyAddress: true, subject: true })
    .extend({ id: idSchema.optional(), kind: z.literal('contact') }),
]);
export type CreateFeedbackRequest = z.infer<typeof createFeedbackRequestSchema>;

export const feedbackSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: feedbackKindSchema,
  rating: z.number().nullable(),
  subject: z.string().nullable(),
  replyAddress: z.string().nullable(),
  text: z.string(),
  handledAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const legalDocumentNameSchema = z.enum(['terms', 'privacy']);
export type LegalDocumentName = z.infer<typeof legalDocumentNameSchema>;

export const legalQuerySchema = z.object({ language: languageTagSchema.default('en') });

export const legalDocumentSchema = z.object({
  title: z.string(),
  updatedOn: z.iso.date(),
  sections: z.array(
    z.object({ id: z.string(), title: z.string(), paragraphs: z.array(z.string()) })
  ),
});
export type LegalDocument = z.infer<typeof legalDocumentSchema>;
