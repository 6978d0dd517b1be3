import { normalizeDigits } from '../i18n/typed-text';

export interface ClockTime {
  hours: number;
  minutes: number;
}

const TIME_PATTERN = /^(\d{1,2})[:.h]?([0-5]\d)?(am|pm)?$/;

/** Reads a 12-hour or 24-hour time, such as "9:30 PM", "21h30" or "2130". */
export function parseClockTime(text: string): ClockTime | undefined {
  const match = TIME_PATTERN.exec(normalizeDigits(text).toLowerCase().replace(/\s/g, ''));
  if (!match) return undefined;
  const [, hourText, minuteText = '0', period] = match;
  const hours = Number(hourText);
  const minutes = Number(minuteText);
  if (!period) return hours < 24 ? { hours, minutes } : undefined;
  if (hours < 1 || hours > 12) return undefined;
  return { hours: (hours % 12) + (period === 'pm' ? 12 : 0), minutes };
}
