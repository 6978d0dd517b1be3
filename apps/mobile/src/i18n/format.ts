import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './language';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface Formatters {
  /** Takes an ISO instant or a YYYY-MM-DD date. */
  formatDate(iso: string): string;
  formatDateTime(iso: string): string;
  formatRelativeTime(iso: string): string;
  formatNumber(value: number, maxFractionDigits?: number): string;
  formatPercent(fraction: number): string;
  formatPrice(amountMinor: number, currency: string): string;
}

/** Formats seconds as m:ss. */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

function createFormatters(locale: string, t: TFunction): Formatters {
  const formatDate = (iso: string): string =>
    DateTime.fromISO(iso, { locale }).toLocaleString(DateTime.DATE_MED);
  return {
    formatDate,
    formatDateTime: iso => DateTime.fromISO(iso, { locale }).toLocaleString(DateTime.DATETIME_MED),
    // Hermes has no Intl.RelativeTimeFormat.
    formatRelativeTime(iso) {
      const ageMinutes = Math.floor((Date.now() - Date.parse(iso)) / 60_000);
      if (ageMinutes < 1) return t('time.justNow');
      if (ageMinutes < MINUTES_PER_HOUR) return t('time.minutesAgo', { count: ageMinutes });
      if (ageMinutes < MINUTES_PER_DAY)
        return t('time.hoursAgo', { count: Math.floor(ageMinutes / MINUTES_PER_HOUR) });
      const isYesterday = DateTime.fromISO(iso).hasSame(DateTime.now().minus({ days: 1 }), 'day');
      return isYesterday ? t('time.yesterday') : formatDate(iso);
    },
    formatNumber: (value, maximumFractionDigits = 0) =>
      new Intl.NumberFormat(locale, { maximumFractionDigits }).format(value),
    formatPercent: fraction => new Intl.NumberFormat(locale, { style: 'percent' }).format(fraction),
    formatPrice(amountMinor, currency) {
      const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
      return format.format(
        amountMinor / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2)
      );
    },
  };
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, t), [language, t]);
}
