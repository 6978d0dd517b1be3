import { z } from 'zod';

export const CRISIS_KINDS = [
  'self_harm',
  'harm_to_child',
  'missing_child',
  'drowning',
  'poisoning',
  'seizure',
  'breathing',
  'head_injury',
  'serious_injury',
  'abuse',
] as const;
export const crisisKindSchema = z.enum(CRISIS_KINDS);
export type CrisisKind = z.infer<typeof crisisKindSchema>;

export const crisisDetectionSchema = z.object({
  kind: crisisKindSchema,
  level: z.enum(['alert', 'check_in']),
});
export type CrisisDetection = z.infer<typeof crisisDetectionSchema>;
