import { z } from 'zod';
import type { Role } from '../account';
import { createLocalizedSchema } from '../languages';
import { createTextSchema, idSchema } from '../primitives';

const MAX_TIP_LENGTH = 280;
/** Today and the coming week. */
const DAILY_TIP_COUNT = 8;

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const TIP_AUDIENCES = ['caregiver', 'specialist', 'all'] as const;
export const tipAudienceSchema = z.enum(TIP_AUDIENCES);
export type TipAudience = z.infer<typeof tipAudienceSchema>;

export const tipInputSchema = z.object({
  text: createLocalizedSchema(createTextSchema(1, MAX_TIP_LENGTH)),
  audience: tipAudienceSchema,
  /** A dated tip is shown on that date only. An undated tip rotates. */
  date: z.iso.date().nullable(),
});
export type TipInput = z.infer<typeof tipInputSchema>;

export const dailyTipSchema = z.object({
  id: idSchema,
  text: z.string(),
  audience: tipAudienceSchema,
  date: z.iso.date(),
});
export type DailyTip = z.infer<typeof dailyTipSchema>;

export function getTipAudience(role: Role): TipAudience {
  return role === 'specialist' || role === 'rbt_applicant' ? 'specialist' : 'caregiver';
}

export function listTipDates(firstDate: string): string[] {
  return Array.from({ length: DAILY_TIP_COUNT }, (_, dayIndex) =>
    new Date(Date.parse(firstDate) + dayIndex * MS_PER_DAY).toISOString().slice(0, 10)
  );
}

/**
 * `candidates` are the tips of one audience and of `all`, oldest first. The newest tip dated `date`
 * wins, one for the specific audience before one for `all`. Otherwise the undated tips rotate.
 */
export function selectTipForDate<Tip extends Pick<TipInput, 'audience' | 'date'>>(
  candidates: Tip[],
  date: string
): Tip | undefined {
  const datedTips = candidates.filter(tip => tip.date === date).reverse();
  if (datedTips.length > 0) return datedTips.find(tip => tip.audience !== 'all') ?? datedTips[0];
  const rotation = candidates.filter(tip => tip.date === null);
  return rotation[(Date.parse(date) / MS_PER_DAY) % rotation.length];
}

/** Returns the tip for `date` or, when `tips` do not cover it, the one with the nearest date. */
export function findTipForDate(tips: DailyTip[], date: string): DailyTip | undefined {
  return tips.find(tip => tip.date >= date) ?? tips.at(-1);
}
