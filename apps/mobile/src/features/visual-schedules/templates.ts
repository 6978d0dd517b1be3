import {
  SCHEDULE_TEMPLATE_IDS,
  type ScheduleTemplateId,
  type VisualSchedule,
} from '@steadykin/domain/visual-schedules';
import type { TFunction } from 'i18next';
import type { SymbolId } from './symbols';

const TEMPLATE_SYMBOLS: Record<ScheduleTemplateId, SymbolId[]> = {
  morning: ['wakeUp', 'toilet', 'shirt', 'pantsUp', 'breakfast', 'brushTeeth', 'shoes', 'backpack'],
  bedtime: ['bath', 'pajamas', 'brushTeeth', 'toilet', 'book', 'lightsOff', 'sleep'],
  toilet: ['pantsDown', 'toilet', 'wipe', 'pantsUp', 'flush', 'washHands'],
  haircut: ['chair', 'cape', 'spray', 'comb', 'haircut', 'mirror', 'reward'],
  dentist: ['wait', 'chair', 'sunglasses', 'openMouth', 'countTeeth', 'spit', 'reward'],
  doctor: ['wait', 'scale', 'stethoscope', 'checkEars', 'openMouth', 'reward'],
  bath: ['undress', 'bath', 'soap', 'washHair', 'towel', 'pajamas'],
  toothbrushing: ['toothbrush', 'toothpaste', 'brushTeeth', 'spit', 'towel'],
  'getting-dressed': ['underwear', 'shirt', 'pantsUp', 'socks', 'shoes', 'coat'],
  shopping: ['list', 'car', 'cart', 'wait', 'pay', 'home'],
  'first-then': ['shoes', 'playground'],
};

/** Only steps whose length a caregiver controls have a timer. */
const DEFAULT_DURATIONS_MIN: Partial<Record<SymbolId, number>> = { brushTeeth: 2, book: 10 };

export const TEMPLATE_COVERS: Record<ScheduleTemplateId, SymbolId> = {
  morning: 'wakeUp',
  bedtime: 'sleep',
  toilet: 'toilet',
  haircut: 'haircut',
  dentist: 'countTeeth',
  doctor: 'stethoscope',
  bath: 'bath',
  toothbrushing: 'brushTeeth',
  'getting-dressed': 'shirt',
  shopping: 'cart',
  'first-then': 'playground',
};

export function findTemplateId(value: string | undefined): ScheduleTemplateId | undefined {
  return SCHEDULE_TEMPLATE_IDS.find(id => id === value);
}

/** The template in the user's language. Its ids are not UUIDs, so a saved copy needs new ones. */
export function createTemplateSchedule(
  id: ScheduleTemplateId,
  t: TFunction<'visual-schedules'>
): VisualSchedule {
  return {
    id,
    title: t(`templates.${id}`),
    kind: id === 'first-then' ? 'first_then' : 'sequence',
    steps: TEMPLATE_SYMBOLS[id].map(symbol => ({
      id: symbol,
      symbol,
      label: t(`symbols.${symbol}`),
      photoId: null,
      durationMin: DEFAULT_DURATIONS_MIN[symbol] ?? null,
    })),
  };
}

/** "First" and "Then" on a board, and the step's number in a sequence. */
export function getStepMarker(
  kind: VisualSchedule['kind'],
  index: number,
  t: TFunction<'visual-schedules'>
): string {
  if (kind === 'sequence') return String(index + 1);
  return t(index === 0 ? 'first' : 'then');
}
