import {
  getLocalDateTime,
  journalEntryInputSchema,
  type JournalEntry,
  type JournalKind,
} from '@steadykin/domain/journal';
import { getDeviceTimeZone } from '../../platform/device-locale';
import { createId } from '../../platform/ids';
import type { IconName } from '../../ui/Icon';
import type { Tone } from '../../ui/palette';

export const KIND_STYLES: Record<JournalKind, { icon: IconName; tone: Tone }> = {
  meltdown: { icon: 'weather-lightning', tone: 'pending' },
  shutdown: { icon: 'weather-fog', tone: 'neutral' },
  bad_night: { icon: 'weather-night', tone: 'primary' },
  meal: { icon: 'silverware-fork-knife', tone: 'primary' },
  win: { icon: 'star-outline', tone: 'correct' },
};

export function getCurrentLocalDateTime(): string {
  return getLocalDateTime(new Date(), getDeviceTimeZone());
}

/** An entry at the current time, with no details. */
export function createJournalEntry(childId: string, kind: JournalKind): JournalEntry {
  const input = journalEntryInputSchema.parse({ kind, localDateTime: getCurrentLocalDateTime() });
  return { ...input, id: createId(), childId };
}
