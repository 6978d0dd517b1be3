import { getLocalDate, selectLocalized, type Localized } from '@steadykin/domain';
import {
  getTipAudience,
  listTipDates,
  selectTipForDate,
  type DailyTip,
  type TipAudience,
} from '@steadykin/domain/tips';
import { sql } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { deduplicateReads } from '../../platform/database/batching';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { cacheStatement } from '../../platform/database/statements';
import { tips } from './tables';

export type ScheduledTip = Omit<DailyTip, 'text'> & { text: Localized<string> };

type Candidate = Omit<DailyTip, 'text' | 'date'> & { date: string | null };

// One JSON value, because mapping a row for each tip of the rotation dominates the cost.
const getCandidateStatement = cacheStatement(db =>
  db
    .select({
      candidates: sql<
        Candidate[]
      >`coalesce(json_agg(json_build_object('id', ${tips.id}, 'audience', ${tips.audience}, 'date', ${tips.date}) order by ${tips.sequenceNumber}), '[]')`,
    })
    .from(tips)
    .where(
      sql`${tips.audience} in (${sql.placeholder('audience')}, 'all') and (${tips.date} is null or ${tips.date} = any(${sql.placeholder('dates')}))`
    )
    .prepare('select_tip_candidates')
);

const getTextStatement = cacheStatement(db =>
  db
    .select({ id: tips.id, text: tips.text })
    .from(tips)
    .where(sql`${tips.id} = any(${sql.placeholder('ids')})`)
    .prepare('select_tip_texts')
);

/** Returns the audience's tip for each of `dates` that has one. */
export async function listScheduledTips(
  db: Database,
  audience: TipAudience,
  dates: string[]
): Promise<ScheduledTip[]> {
  const { candidates } = getSingleRow(await getCandidateStatement(db).execute({ audience, dates }));
  const selections = dates.flatMap(date => {
    const tip = selectTipForDate(candidates, date);
    return tip ? [{ ...tip, date }] : [];
  });

  const rows = await getTextStatement(db).execute({ ids: selections.map(tip => tip.id) });
  return selections.flatMap(tip =>
    rows.filter(row => row.id === tip.id).map(({ text }) => ({ ...tip, text }))
  );
}

const getWeekReader = cacheStatement(db =>
  deduplicateReads((audience: TipAudience, firstDate: string) =>
    listScheduledTips(db, audience, listTipDates(firstDate))
  )
);

/** Returns the tips for the user's current date and the following week, in date order. */
export async function getDailyTips(
  { db, getNow }: ServerContext,
  user: Pick<Caller, 'role' | 'language' | 'timeZone'>
): Promise<DailyTip[]> {
  const scheduledTips = await getWeekReader(db)(
    getTipAudience(user.role),
    getLocalDate(getNow(), user.timeZone)
  );
  return scheduledTips.map(tip => ({ ...tip, text: selectLocalized(tip.text, user.language) }));
}
