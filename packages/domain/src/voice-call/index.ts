import { z } from 'zod';
import { crisisDetectionSchema } from '../crisis';
import { languageSchema } from '../languages';
import { createTextSchema, idSchema, instantSchema } from '../primitives';

export const MAX_CALL_DURATION_SEC = 30 * 60;
/** The silence after speech that ends the caller's turn. */
export const SILENCE_TIMEOUT_MS = 700;
export const MAX_TURN_DURATION_MS = 15_000;
export const MAX_TURN_TEXT_LENGTH = 500;
export const MAX_CALMING_AID_LENGTH = 120;

export const SITUATIONS = [
  'meltdown_home',
  'meltdown_public',
  'meltdown_car',
  'hitting',
  'self_injury',
  'shutdown',
  'refusal',
  'parent_overwhelmed',
  'other',
] as const;
export const situationSchema = z.enum(SITUATIONS);
export type Situation = z.infer<typeof situationSchema>;

const answerSchema = z.enum([
  'safe',
  'unsafe',
  'ready',
  'pain',
  'no_pain',
  'better',
  'same',
  'worse',
  'more',
  'finish',
  'repeat',
  'breathe',
]);
export type Answer = z.infer<typeof answerSchema>;

const choiceSchema = z.union([answerSchema, situationSchema]);
export type Choice = z.infer<typeof choiceSchema>;

export const callerInputSchema = z.union([
  z.object({ source: z.literal('tap'), choice: choiceSchema }),
  z.object({ source: z.enum(['speech', 'typing']), text: z.string().max(MAX_TURN_TEXT_LENGTH) }),
]);
export type CallerInput = z.infer<typeof callerInputSchema>;

const stepIndexSchema = z.number().int().min(0).max(20);

export const dialogueStateSchema = z.object({
  phase: z.enum([
    'safety',
    'emergency',
    'steady',
    'situation',
    'pain',
    'pain_advice',
    'step',
    'recovery',
    'closed',
  ]),
  situation: situationSchema.nullable(),
  hasSteadied: z.boolean(),
  /** Null until the caller has answered. */
  isPainSuspected: z.boolean().nullable(),
  /** The number of steps given for `situation`. In the `step` phase the last one is current. */
  givenStepCount: stepIndexSchema,
  helpfulStepIndex: stepIndexSchema.nullable(),
  /** Consecutive turns that were not understood. */
  unclearTurnCount: z.number().int().min(0).max(10),
  /** Cleared when the caller confirms that everyone is safe. */
  crisis: crisisDetectionSchema.nullable(),
  hadSafetyConcern: z.boolean(),
});
export type DialogueState = z.infer<typeof dialogueStateSchema>;

export const dialogueContextSchema = z.object({
  language: languageSchema,
  /** What calms the child, in the caregiver's words. */
  calmingAid: createTextSchema(1, MAX_CALMING_AID_LENGTH).optional(),
});
export type DialogueContext = z.infer<typeof dialogueContextSchema>;

const callSessionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  durationSec: z.number().int(),
  summary: z.string().nullable(),
});
export type CallSession = z.infer<typeof callSessionSchema>;

export const saveCallRequestSchema = z.object({
  startedAt: instantSchema,
  durationSec: z.number().int().min(0).max(MAX_CALL_DURATION_SEC),
  /** When present, the server composes the summary from it and saves that to Chat. */
  outcome: z.object({ state: dialogueStateSchema, context: dialogueContextSchema }).optional(),
});
export type SaveCallRequest = z.infer<typeof saveCallRequestSchema>;

export const savedCallSchema = callSessionSchema.extend({ conversationId: idSchema.nullable() });
export type SavedCall = z.infer<typeof savedCallSchema>;
