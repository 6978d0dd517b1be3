import type { Language } from '@steadykin/domain';
import type { DialogueContext } from '@steadykin/domain/voice-call';
import script from './script.json';

export type LineKey = keyof typeof script.en;

const SCRIPTS: Record<Language, Record<LineKey, string>> = script;

export function formatLine(key: LineKey, { language, calmingAid = '' }: DialogueContext): string {
  return SCRIPTS[language][key].replace('{calmingAid}', () => calmingAid);
}
