import {
  findLeadingTag,
  type JournalEntry,
  type JournalKind,
  type JournalPatterns,
} from '@steadykin/domain/journal';
import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
import type { ChartPoint } from '../../ui/charts/chart-data';

export type JournalTranslator = TFunction<'journal'>;

/** Formats a wall-clock time as written. UTC has no clock changes that could shift it. */
export function formatWallClock(
  iso: string,
  locale: string,
  format: Intl.DateTimeFormatOptions
): string {
  return DateTime.fromISO(iso, { zone: 'utc', locale }).toLocaleString(format);
}

function formatHour(hour: number, locale: string): string {
  return DateTime.utc(2000, 1, 1, hour, { locale }).toLocaleString({ hour: 'numeric' });
}

/** The optional details of an entry as short lines, without its note. */
export function describeEntry(entry: JournalEntry, t: JournalTranslator): string[] {
  const separator = t('listSeparator');
  const facts = [
    entry.location && t(`locations.${entry.location}`),
    entry.durationMin !== null && t('minutes', { minutes: entry.durationMin }),
    entry.intensity && t(`intensities.${entry.intensity}`),
  ];
  const triggers = entry.triggers.map(tag => t(`triggers.${tag}`)).join(separator);
  const supports = entry.supports.map(tag => t(`supports.${tag}`)).join(separator);
  return [
    facts.filter(Boolean).join(' · '),
    triggers && t('entry.triggers', { list: triggers }),
    supports && t('entry.supports', { list: supports }),
  ].filter(Boolean);
}

export interface PatternChart {
  id: 'weeks' | 'hours' | 'triggers' | 'supports';
  title: string;
  sentence: string;
  data: ChartPoint[];
  isHorizontal: boolean;
}

/** The four charts with their sentences, shared by the screen and the PDF. */
export function createPatternCharts(
  patterns: JournalPatterns,
  kind: JournalKind,
  t: JournalTranslator,
  locale: string
): PatternChart[] {
  const { weeks, hourCounts, peakWindow, triggers, supports } = patterns;
  const totals = { total: patterns.totalCount, kinds: t(`kindsPlural.${kind}`) };
  const trigger = findLeadingTag(triggers);
  const support = findLeadingTag(supports);
  const formatDay = (date: string): string =>
    formatWallClock(date, locale, { month: 'short', day: 'numeric' });
  const lastWeek = weeks.at(-1);

  return [
    {
      id: 'weeks',
      title: t('patterns.weeks.title'),
      sentence: t('patterns.weeks.sentence', {
        ...totals,
        matches: lastWeek?.count,
        from: lastWeek && formatDay(lastWeek.fromDate),
        to: lastWeek && formatDay(lastWeek.toDate),
      }),
      data: weeks.map(({ fromDate, count }) => ({ label: formatDay(fromDate), value: count })),
      isHorizontal: false,
    },
    {
      id: 'hours',
      title: t('patterns.hours.title'),
      sentence: peakWindow
        ? t('patterns.hours.sentence', {
            ...totals,
            matches: peakWindow.count,
            from: formatHour(peakWindow.startHour, locale),
            to: formatHour(peakWindow.endHour, locale),
          })
        : t('patterns.hours.none'),
      data: hourCounts.map((value, hour) => ({ label: formatHour(hour, locale), value })),
      isHorizontal: false,
    },
    {
      id: 'triggers',
      title: t('patterns.triggers.title'),
      sentence: trigger
        ? t('patterns.triggers.sentence', {
            ...totals,
            matches: trigger.count,
            tag: t(`triggers.${trigger.tag}`),
          })
        : t('patterns.triggers.none'),
      data: triggers.map(({ tag, count }) => ({ label: t(`triggers.${tag}`), value: count })),
      isHorizontal: true,
    },
    {
      id: 'supports',
      title: t('patterns.supports.title'),
      sentence: support
        ? t('patterns.supports.sentence', {
            ...totals,
            matches: support.count,
            tag: t(`supports.${support.tag}`),
          })
        : t('patterns.supports.none'),
      data: supports.map(({ tag, count }) => ({ label: t(`supports.${tag}`), value: count })),
      isHorizontal: true,
    },
  ];
}
