import { addDays } from '../local-date';
import {
  getEntryDate,
  type JournalEntry,
  type JournalKind,
  type JournalSupport,
  type JournalTrigger,
} from './journal-entry';

/** Below this count no pattern is reported. */
export const MIN_PATTERN_ENTRY_COUNT = 5;
export const MAX_REPORT_DAY_COUNT = 366;
const HOURS_PER_DAY = 24;

const DAYS_PER_WEEK = 7;
const PEAK_WINDOW_HOURS = 2;
const MIN_PEAK_COUNT = 3;
const MIN_PEAK_SHARE = 1 / 3;

/** Local dates as YYYY-MM-DD, both inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface WeekCount extends DateRange {
  count: number;
}

export interface TagCount<Tag> {
  tag: Tag;
  count: number;
}

export interface PeakWindow {
  startHour: number;
  /** Exclusive. It is below `startHour` for a window that spans midnight. */
  endHour: number;
  count: number;
}

export interface JournalPatterns {
  totalCount: number;
  hasEnoughEntries: boolean;
  /** Seven-day periods that end on `toDate`, oldest first. Only the first can be shorter. */
  weeks: WeekCount[];
  hourCounts: number[];
  /** Null when no window stands out. */
  peakWindow: PeakWindow | null;
  /** Most frequent first. */
  triggers: TagCount<JournalTrigger>[];
  supports: TagCount<JournalSupport>[];
}

export type PatternEntry = Pick<JournalEntry, 'kind' | 'localDateTime' | 'triggers' | 'supports'>;

export function createRangeOfWeeks(toDate: string, weekCount: number): DateRange {
  return { fromDate: addDays(toDate, 1 - weekCount * DAYS_PER_WEEK), toDate };
}

export function isDateInRange(date: string, { fromDate, toDate }: DateRange): boolean {
  return date >= fromDate && date <= toDate;
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function countByWeek(countsByDate: Map<string, number>, range: DateRange): WeekCount[] {
  const weeks: WeekCount[] = [];
  for (
    let toDate = range.toDate;
    toDate >= range.fromDate;
    toDate = addDays(toDate, -DAYS_PER_WEEK)
  ) {
    const weekStart = addDays(toDate, 1 - DAYS_PER_WEEK);
    const fromDate = weekStart < range.fromDate ? range.fromDate : weekStart;
    weeks.unshift({ fromDate, toDate, count: 0 });
  }
  for (const [date, count] of countsByDate) {
    const week = weeks.find(candidate => isDateInRange(date, candidate));
    if (week) week.count += count;
  }
  return weeks;
}

function findPeakWindow(hourCounts: number[], totalCount: number): PeakWindow | null {
  const [peak] = hourCounts
    .map((startCount, startHour) => ({
      startHour,
      endHour: (startHour + PEAK_WINDOW_HOURS) % HOURS_PER_DAY,
      count: startCount + (hourCounts[(startHour + 1) % HOURS_PER_DAY] ?? 0),
    }))
    // A window that starts with an empty hour only repeats part of the next window.
    .filter(({ startHour }) => hourCounts[startHour] !== 0)
    .sort((left, right) => right.count - left.count);
  const minCount = Math.max(MIN_PEAK_COUNT, totalCount * MIN_PEAK_SHARE);
  return peak && peak.count >= minCount ? peak : null;
}

function rankTags<Tag extends string>(counts: Map<Tag, number>): TagCount<Tag>[] {
  return [...counts]
    .map(([tag, count]) => ({ tag, count }))
    .sort((left, right) => right.count - left.count || (left.tag < right.tag ? -1 : 1));
}

/** Returns the most frequent tag, if it occurs often enough to mention. */
export function findLeadingTag<Tag>([first]: TagCount<Tag>[]): TagCount<Tag> | undefined {
  return first && first.count >= MIN_PEAK_COUNT ? first : undefined;
}

/** Counts the entries of `kind` within `range` in one pass. */
export function computeJournalPatterns(
  entries: PatternEntry[],
  kind: JournalKind,
  range: DateRange
): JournalPatterns {
  const countsByDate = new Map<string, number>();
  const triggerCounts = new Map<JournalTrigger, number>();
  const supportCounts = new Map<JournalSupport, number>();
  const hourCounts = new Array<number>(HOURS_PER_DAY).fill(0);
  let totalCount = 0;

  for (const entry of entries) {
    const date = getEntryDate(entry);
    if (entry.kind !== kind || !isDateInRange(date, range)) continue;
    const hour = Number(entry.localDateTime.slice(11, 13));
    totalCount += 1;
    hourCounts[hour] = (hourCounts[hour] ?? 0) + 1;
    incrementCount(countsByDate, date);
    for (const trigger of entry.triggers) incrementCount(triggerCounts, trigger);
    for (const support of entry.supports) incrementCount(supportCounts, support);
  }

  const hasEnoughEntries = totalCount >= MIN_PATTERN_ENTRY_COUNT;
  return {
    totalCount,
    hasEnoughEntries,
    weeks: countByWeek(countsByDate, range),
    hourCounts,
    peakWindow: hasEnoughEntries ? findPeakWindow(hourCounts, totalCount) : null,
    triggers: rankTags(triggerCounts),
    supports: rankTags(supportCounts),
  };
}
