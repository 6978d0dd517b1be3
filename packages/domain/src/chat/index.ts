import { z } from 'zod';
import { crisisDetectionSchema } from '../crisis';
import {
  createSingleLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../primitives';

export const MAX_MESSAGE_LENGTH = 2000;
export const FREE_DAILY_MESSAGE_LIMIT = 20;

export const messageTextSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

export const conversationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const createConversationRequestSchema = z.object({ id: idSchema.optional() });
export const renameConversationRequestSchema = z.object({ title: createSingleLineSchema(1, 80) });

const guideReferenceSchema = z.object({ id: idSchema, title: z.string() });
export type GuideReference = z.infer<typeof guideReferenceSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  sender: z.enum(['user', 'assistant']),
  text: z.string(),
  language: z.string(),
  followUps: z.array(z.string()),
  sources: z.array(guideReferenceSchema),
  /** What wrote an assistant message; null on a user message. */
  origin: z.enum(['model', 'guide', 'call']).nullable(),
  /** Set on a user message that the crisis detector flagged. */
  crisis: crisisDetectionSchema.nullable(),
  /** True when the reply has no confident guide or draws on a safety-critical one. */
  showsCrisisLink: z.boolean(),
  status: z.enum(['streaming', 'complete', 'failed', 'stopped']),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(100),
});

export const messageQuotaSchema = z.object({
  /** Null when the account has no limit. */
  remainingCount: z.number().int().nullable(),
});
export type MessageQuota = z.infer<typeof messageQuotaSchema>;
