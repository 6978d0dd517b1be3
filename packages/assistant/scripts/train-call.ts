// Usage: npx tsx packages/assistant/scripts/train-call.ts [--cross-validate]
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { LANGUAGES, type Language } from '@steadykin/domain';
import { situationSchema, type Situation } from '@steadykin/domain/voice-call';
import {
  serializeClassifier,
  trainClassifier,
  type TrainingExample,
} from '@steadykin/text-classifier';
import { selectSituation } from '../src/call/situation-classifier';
import { createSituationInput } from '../src/call/situation-cues';

const WEIGHTS_URL = new URL('../src/call/weights.json', import.meta.url);
const TRAINING_OPTIONS = { epochCount: 25, learningRate: 2, maxFeatureCount: 8000 };
const FOLD_COUNT = 10;

type SituationExample = TrainingExample<Situation> & { language: Language };

/** A file holds sections that start with `# label`, with one example on each following line. */
function readExamples(language: Language): SituationExample[] {
  const content = readFileSync(
    new URL(`../training/call/${language}.txt`, import.meta.url),
    'utf8'
  );
  return content
    .split(/^# /m)
    .slice(1)
    .flatMap(section => {
      const [heading, ...texts] = section.trim().split('\n');
      const label = situationSchema.parse(heading);
      return texts.map(text => ({ ...createSituationInput(text, language), label, language }));
    });
}

function printCrossValidation(examples: SituationExample[]): void {
  const results = Array.from({ length: FOLD_COUNT }, (_value, foldIndex) => {
    const isHeldOut = (index: number): boolean => index % FOLD_COUNT === foldIndex;
    const trainingExamples = examples.filter((_example, index) => !isHeldOut(index));
    const classifier = trainClassifier(trainingExamples, TRAINING_OPTIONS);
    return examples
      .filter((_example, index) => isHeldOut(index))
      .map(example => ({
        ...example,
        prediction: selectSituation(classifier, example.text, example.language) ?? 'other',
      }));
  }).flat();

  const errors = results.filter(({ label, prediction }) => label !== prediction);
  for (const { label, prediction, text } of errors)
    console.log(`${label} -> ${prediction}: ${text}`);
  for (const language of LANGUAGES) {
    const totalCount = results.filter(result => result.language === language).length;
    const errorCount = errors.filter(result => result.language === language).length;
    console.log(`${language}: ${totalCount - errorCount} of ${totalCount} correct`);
  }
}

function writeWeights(examples: SituationExample[]): void {
  const json = `${JSON.stringify(serializeClassifier(trainClassifier(examples, TRAINING_OPTIONS)))}\n`;
  writeFileSync(WEIGHTS_URL, json);
  console.log(`Trained on ${examples.length} examples; wrote ${json.length} bytes`);
}

const { values } = parseArgs({ options: { 'cross-validate': { type: 'boolean' } } });
if (values['cross-validate']) printCrossValidation(LANGUAGES.flatMap(readExamples));
else writeWeights(LANGUAGES.flatMap(readExamples));
