import { getLocalDate } from '@steadykin/domain';
import {
  computeJournalPatterns,
  createRangeOfWeeks,
  findLeadingTag,
  JOURNAL_KINDS,
  type JournalKind,
  type JournalPatterns,
} from '@steadykin/domain/journal';
import { and, eq, gte } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { users } from '../account/tables';
import { childProfiles } from '../child-profiles/tables';
import { journalEntries } from './tables';

const SUMMARY_WEEK_COUNT = 12;

const KIND_NAMES: Record<JournalKind, string> = {
  meltdown: 'meltdowns',
  shutdown: 'shutdowns',
  bad_night: 'bad nights',
  meal: 'meals',
  win: 'wins',
};

function describePatterns(kind: JournalKind, patterns: JournalPatterns): string {
  const { totalCount, peakWindow } = patterns;
  const trigger = findLeadingTag(patterns.triggers);
  const support = findLeadingTag(patterns.supports);
  const formatTag = (tag: string): string => tag.replaceAll('_', ' ');
  const clauses = [
    `${totalCount} ${KIND_NAMES[kind]} were logged in the last ${SUMMARY_WEEK_COUNT} weeks`,
    peakWindow &&
      `${peakWindow.count} were between ${peakWindow.startHour}:00 and ${peakWindow.endHour}:00`,
    trigger && `"${formatTag(trigger.tag)}" came before ${trigger.count}`,
    support && `"${formatTag(support.tag)}" helped in ${support.count}`,
  ];
  return `${clauses.filter(Boolean).join('; ')}.`;
}

/**
 * English sentences for the assistant's prompt, with counts and no notes. Resolves to undefined
 * unless both sharing flags of the profile are set and some kind has enough entries.
 */
export async function summarizeJournalPatterns(
  context: Pick<ServerContext, 'db' | 'getNow'>,
  childId: string
): Promise<string | undefined> {
  const [owner] = await context.db
    .select({ timeZone: users.timeZone })
    .from(childProfiles)
    .innerJoin(users, eq(users.id, childProfiles.userId))
    .where(
      and(
        eq(childProfiles.id, childId),
        eq(childProfiles.isSharedWithAssistant, true),
        eq(childProfiles.sharesPatternsWithAssistant, true)
      )
    );
  if (!owner) return undefined;

  const today = getLocalDate(context.getNow(), owner.timeZone);
  const range = createRangeOfWeeks(today, SUMMARY_WEEK_COUNT);
  const { kind, localDateTime, triggers, supports } = journalEntries;
  const entries = await context.db
    .select({ kind, localDateTime, triggers, supports })
    .from(journalEntries)
    .where(and(eq(journalEntries.childId, childId), gte(localDateTime, range.fromDate)));

  const sentences = JOURNAL_KINDS.flatMap(entryKind => {
    const patterns = computeJournalPatterns(entries, entryKind, range);
    return patterns.hasEnoughEntries ? describePatterns(entryKind, patterns) : [];
  });
  if (sentences.length === 0) return undefined;
  return `${sentences.join(' ')} These are counts from the user's journal and do not show a cause.`;
}
