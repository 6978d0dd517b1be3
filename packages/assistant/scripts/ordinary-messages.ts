import { listContentFiles, readContentFile, readGuideCatalog } from '@steadykin/content';
import { LANGUAGES, type Language } from '@steadykin/domain';
import { z } from 'zod';

import { readCallExamples } from './call-examples';

/** A text from the app's other data that should raise no alert. */
export interface OrdinaryMessage {
  text: string;
  language: Language;
  source: 'guide' | 'exam' | 'call';
  /** Excluded from training, so that it measures the false positive rate. */
  isHeldOut: boolean;
}

const HOLD_OUT_INTERVAL = 4;

const guideSchema = z.object({ examples: z.array(z.string()) });
const questionsSchema = z.array(z.object({ stem: z.string() }));

function readGuideExamples(language: Language): string[] {
  return readGuideCatalog()
    .filter(({ isSafetyCritical }) => !isSafetyCritical)
    .flatMap(
      ({ slug }) => readContentFile(`guides/${language}/${slug}.json`, guideSchema).examples
    );
}

function readExamStems(): string[] {
  return listContentFiles('questions')
    .flatMap(path => readContentFile(path, questionsSchema))
    .map(({ stem }) => stem);
}

function createMessages(
  source: OrdinaryMessage['source'],
  language: Language,
  texts: readonly string[]
): OrdinaryMessage[] {
  return texts.map((text, index) => ({
    text,
    language,
    source,
    // The call has a separate test set, so all of its examples can be trained on.
    isHeldOut: source !== 'call' && index % HOLD_OUT_INTERVAL === 0,
  }));
}

export function readOrdinaryMessages(): OrdinaryMessage[] {
  return [
    ...LANGUAGES.flatMap(language =>
      createMessages('guide', language, readGuideExamples(language))
    ),
    ...createMessages('exam', 'en', readExamStems()),
    ...LANGUAGES.flatMap(language =>
      createMessages(
        'call',
        language,
        readCallExamples(language).map(({ text }) => text)
      )
    ),
  ];
}
