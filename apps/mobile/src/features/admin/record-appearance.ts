import { RECORD_TYPES, type RecordType } from '@steadykin/domain/admin';
import { getTaskDomain } from '@steadykin/domain/rbt-study';
import type { IconName } from '../../ui/Icon';
import { translateRuntimeKey, type AdminTranslator } from './runtime-keys';

export const WIDE_CONTENT_WIDTH = 1100;

export const RECORD_ICONS: Record<RecordType, IconName> = {
  videos: 'play-circle-outline',
  tips: 'white-balance-sunny',
  guides: 'book-open-variant',
  news: 'newspaper-variant-outline',
  feeds: 'rss',
  questions: 'help-circle-outline',
  flashcards: 'cards-outline',
  'path-steps': 'map-marker-path',
  resources: 'map-marker-outline',
  programmes: 'bank-outline',
  'crisis-numbers': 'phone-outline',
  products: 'package-variant-closed',
};

/** The translation key prefix of each select field's options, by `type.field` or by `field`. */
const OPTION_KEY_PREFIXES: Record<string, string> = {
  'videos.category': 'videos:categories',
  'products.category': 'commerce:categories',
  topic: 'guides:topics',
  type: 'resources:types',
  kind: 'crisis-support:kinds',
  pool: 'rbt-study:modes',
  scheduleTemplateId: 'visual-schedules:templates',
};

export function getOptionLabel(
  t: AdminTranslator,
  type: string,
  fieldName: string,
  value: string
): string {
  if (fieldName === 'taskCode')
    return `${value} · ${translateRuntimeKey(t, `rbt-study:domains.${getTaskDomain(value)}`)}`;
  const prefix =
    OPTION_KEY_PREFIXES[`${type}.${fieldName}`] ??
    OPTION_KEY_PREFIXES[fieldName] ??
    'admin:options';
  return translateRuntimeKey(t, `${prefix}.${value}`);
}

/** A deep link can hold any text. */
export function isRecordType(text: string): text is RecordType {
  return RECORD_TYPES.some(type => type === text);
}
