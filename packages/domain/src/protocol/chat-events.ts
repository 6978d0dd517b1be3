import { z } from 'zod';
import { messageTextSchema, type GuideReference, type Message } from '../chat';
import type { CrisisDetection } from '../crisis';
import type { ErrorDetail } from '../errors';
import { languageTagSchema } from '../languages';
import { idSchema } from '../primitives';

export const chatSendSchema = z.object({
  conversationId: idSchema,
  text: messageTextSchema,
  language: languageTagSchema.optional(),
  /** Client-generated id of the user message. A replay stores nothing. */
  id: idSchema.optional(),
});
export type ChatSend = z.infer<typeof chatSendSchema>;

export const chatRetrySchema = z.object({ conversationId: idSchema, messageId: idSchema });
export type ChatRetry = z.infer<typeof chatRetrySchema>;

/** With neither id, the event stops every reply of the user. */
export const chatStopSchema = z
  .object({ conversationId: idSchema, messageId: idSchema })
  .partial()
  .default({});
export type ChatStop = z.infer<typeof chatStopSchema>;

export interface ChatStart {
  conversationId: string;
  /** The end of the stored thread: the user message, then its reply. */
  messages: Message[];
}

export interface ChatChunk {
  messageId: string;
  delta: string;
}

export interface ChatDone {
  messageId: string;
  followUps: string[];
  sources: GuideReference[];
  message: Message;
}

export interface ChatError {
  messageId?: string;
  message?: Message;
  error: ErrorDetail;
}

export type ChatSafety = CrisisDetection & { conversationId: string; messageId: string };

export interface ChatClientEvents {
  'chat:send': (payload: ChatSend) => void;
  'chat:retry': (payload: ChatRetry) => void;
  'chat:stop': (payload: ChatStop) => void;
}

export interface ChatServerEvents {
  'chat:start': (payload: ChatStart) => void;
  'chat:chunk': (payload: ChatChunk) => void;
  'chat:done': (payload: ChatDone) => void;
  'chat:error': (payload: ChatError) => void;
  'chat:limit': (payload: { conversationId: string; resetsAt: string }) => void;
  'chat:safety': (payload: ChatSafety) => void;
}
