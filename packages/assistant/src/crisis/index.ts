import type { CrisisDetection, CrisisKind } from '@steadykin/domain';
import { tokenizeText } from '@steadykin/text-classifier';

const PHRASES_BY_KIND: [CrisisKind, string[]][] = [
  ['self_harm', ['kill myself', 'want to die', 'end my life', 'hurt myself', 'suicidal']],
  ['harm_to_child', ['hurt my son', 'hurt my daughter', 'hurt my child']],
  ['missing_child', ['is missing', 'cant find him', 'cant find her', 'cant find my son']],
  ['drowning', ['is drowning', 'face down in the pool']],
  ['poisoning', ['swallowed a battery', 'swallowed a button battery', 'drank bleach']],
  ['seizure', ['having a seizure']],
  ['breathing', ['is choking', 'not breathing', 'cant breathe']],
  ['head_injury', ['hit his head', 'hit her head']],
  ['serious_injury', ['wont stop bleeding']],
  ['abuse', ['being abused']],
];

export function detectCrisis(text: string): CrisisDetection | null {
  const paddedText = ` ${tokenizeText(text).join(' ')} `;
  const match = PHRASES_BY_KIND.find(([, phrases]) =>
    phrases.some((phrase) => paddedText.includes(` ${phrase} `)),
  );
  return match ? { kind: match[0], level: 'alert' } : null;
}
