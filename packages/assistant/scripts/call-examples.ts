import { readFileSync } from 'node:fs';

import type { Language } from '@steadykin/domain';
import { situationSchema, type Situation } from '@steadykin/domain/voice-call';

export interface CallExample {
  text: string;
  label: Situation;
}

/** A file holds sections that start with `# label`, with one example on each following line. */
export function readCallExamples(language: Language): CallExample[] {
  return readFileSync(new URL(`../training/call/${language}.txt`, import.meta.url), 'utf8')
    .split(/^# /m)
    .slice(1)
    .flatMap(section => {
      const [heading, ...texts] = section.trim().split('\n');
      const label = situationSchema.parse(heading);
      return texts.map(text => ({ text, label }));
    });
}
