// Usage: npx tsx packages/assistant/scripts/train-call.ts [--cross-validate]
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { LANGUAGES, type Language } from '@steadykin/domain';
import type { Situation } from '@steadykin/domain/voice-call';
import {
  serializeClassifier,
  trainClassifier,
  type Classifier,
  type TrainingExample,
} from '@steadykin/text-classifier';
import { selectSituation } from '../src/call/situation-classifier';
import { createSituationInput } from '../src/call/situation-cues';
import { readCallExamples } from './call-examples';

const TRAINING_OPTIONS = { epochCount: 25, learningRate: 2, maxFeatureCount: 8000 };
const FOLD_COUNT = 10;

type SituationExample = TrainingExample<Situation> & { language: Language };

function readSituationExamples(language: Language): SituationExample[] {
  return readCallExamples(language).map(({ text, label }) => ({
    ...createSituationInput(text, language),
    label,
    language,
  }));
}

/** Pairs each example with a classifier that was trained without it. */
function holdOutExamples<Example extends TrainingExample>(
  examples: Example[]
): [Example, Classifier<Example['label']>][] {
  return Array.from({ length: FOLD_COUNT }, (_value, foldIndex) => {
    const isHeldOut = (index: number): boolean => index % FOLD_COUNT === foldIndex;
    const trainingExamples = examples.filter((_example, index) => !isHeldOut(index));
    const classifier = trainClassifier<Example['label']>(trainingExamples, TRAINING_OPTIONS);
    return examples
      .filter((_example, index) => isHeldOut(index))
      .map((example): [Example, Classifier<Example['label']>] => [example, classifier]);
  }).flat();
}

function printSituationAccuracy(examples: SituationExample[]): void {
  const results = holdOutExamples(examples).map(([{ text, language, label }, classifier]) => ({
    language,
    isCorrect: (selectSituation(classifier, text, language) ?? 'other') === label,
  }));
  for (const language of LANGUAGES) {
    const languageResults = results.filter(result => result.language === language);
    const correctCount = languageResults.filter(result => result.isCorrect).length;
    console.log(`${language}: ${correctCount} of ${languageResults.length} situations correct`);
  }
}

function writeWeights(examples: SituationExample[]): void {
  const json = `${JSON.stringify(serializeClassifier(trainClassifier(examples, TRAINING_OPTIONS)))}\n`;
  writeFileSync(new URL('../src/call/weights.json', import.meta.url), json);
  console.log(`Trained on ${examples.length} examples; wrote ${json.length} bytes`);
}

const situationExamples = LANGUAGES.flatMap(readSituationExamples);
const { values } = parseArgs({ options: { 'cross-validate': { type: 'boolean' } } });
if (values['cross-validate']) printSituationAccuracy(situationExamples);
else writeWeights(situationExamples);
