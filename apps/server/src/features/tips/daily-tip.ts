import { getLocalDate, selectLocalized, type Localized } from '@steadykin/domain';
import {
  getTipAudience,
  listTipDates,
  selectTipForDate,
  type DailyTip,
  type TipAudience,
} from '@steadykin/domain/tips';
import { and, inArray, isNull, or } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { tips } from './tables';

export type ScheduledTip = Omit<DailyTip, 'text'> & { text: Localized<string> };

/** Returns the audience's tip for each of `dates` that has one. */
export async function listScheduledTips(
  db: Database,
  audience: TipAudience,
  dates: string[]
): Promise<ScheduledTip[]> {
  const candidates = await db
    .select({ id: tips.id, audience: tips.audience, date: tips.date })
    .from(tips)
    .where(
      and(
        inArray(tips.audience, [audience, 'all']),
        or(isNull(tips.date), inArray(tips.date, dates))
      )
    )
    .orderBy(tips.sequenceNumber);
  const selections = dates.flatMap(date => {
    const tip = selectTipForDate(candidates, date);
    return tip ? [{ ...tip, date }] : [];
  });

  const selectedIds = selections.map(tip => tip.id);
  const rows = await db
    .select({ id: tips.id, text: tips.text })
    .from(tips)
    .where(inArray(tips.id, selectedIds));
  return selections.flatMap(tip =>
    rows.filter(row => row.id === tip.id).map(({ text }) => ({ ...tip, text }))
  );
}

/** Returns the tips for the user's current date and the following week, in date order. */
export async function getDailyTips(
  { db, getNow }: ServerContext,
  user: Pick<Caller, 'role' | 'language' | 'timeZone'>
): Promise<DailyTip[]> {
  const dates = listTipDates(getLocalDate(getNow(), user.timeZone));
  const scheduledTips = await listScheduledTips(db, getTipAudience(user.role), dates);
  return scheduledTips.map(tip => ({ ...tip, text: selectLocalized(tip.text, user.language) }));
}
