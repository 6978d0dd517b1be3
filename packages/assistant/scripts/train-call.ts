// Usage: npx tsx packages/assistant/scripts/train-call.ts [--cross-validate]
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { CRISIS_KINDS, LANGUAGES, type Language } from '@steadykin/domain';
import { situationSchema, type Situation } from '@steadykin/domain/voice-call';
import {
  serializeClassifier,
  trainClassifier,
  type Classifier,
  type TrainingExample,
} from '@steadykin/text-classifier';
import { getRoutineProbability, type SpeechLabel } from '../src/call/call-crisis';
import { selectSituation } from '../src/call/situation-classifier';
import { createSituationInput } from '../src/call/situation-cues';
import { analyzePassage } from '../src/crisis/passage-analysis';

const TRAINING_OPTIONS = { epochCount: 25, learningRate: 2, maxFeatureCount: 8000 };
const FOLD_COUNT = 10;
const CANDIDATE_ROUTINE_THRESHOLDS = [0.3, 0.5, 0.7, 0.9];

type SituationExample = TrainingExample<Situation> & { language: Language };

function readTrainingFile(path: string): string {
  return readFileSync(new URL(`../training/${path}`, import.meta.url), 'utf8').trim();
}

/** A file holds sections that start with `# label`, with one example on each following line. */
function readSituationExamples(language: Language): SituationExample[] {
  return readTrainingFile(`call/${language}.txt`)
    .split(/^# /m)
    .slice(1)
    .flatMap(section => {
      const [heading, ...texts] = section.trim().split('\n');
      const label = situationSchema.parse(heading);
      return texts.map(text => ({ ...createSituationInput(text, language), label, language }));
    });
}

function readSpeechExamples(language: Language): TrainingExample<SpeechLabel>[] {
  const createExample = (text: string, label: SpeechLabel): TrainingExample<SpeechLabel> => ({
    text,
    tags: analyzePassage(text).tags,
    label,
  });
  const crisisTexts = CRISIS_KINDS.flatMap(kind =>
    readTrainingFile(`crisis/${language}/${kind}.txt`).split('\n')
  );
  return [
    ...readSituationExamples(language).map(({ text }) => createExample(text, 'routine')),
    ...crisisTexts.map(text => createExample(text, 'crisis')),
  ];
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

function printRoutineRates(examples: TrainingExample<SpeechLabel>[]): void {
  const results = holdOutExamples(examples).map(([{ text, label }, classifier]) => ({
    label,
    probability: getRoutineProbability(classifier, text),
  }));
  for (const threshold of CANDIDATE_ROUTINE_THRESHOLDS) {
    for (const label of ['routine', 'crisis']) {
      const labelResults = results.filter(result => result.label === label);
      const count = labelResults.filter(result => result.probability >= threshold).length;
      console.log(
        `threshold ${threshold}: ${count} of ${labelResults.length} ${label} examples count as routine`
      );
    }
  }
}

function writeWeights(fileName: string, examples: TrainingExample[]): void {
  const json = `${JSON.stringify(serializeClassifier(trainClassifier(examples, TRAINING_OPTIONS)))}\n`;
  writeFileSync(new URL(`../src/call/${fileName}`, import.meta.url), json);
  console.log(`${fileName}: trained on ${examples.length} examples; wrote ${json.length} bytes`);
}

const situationExamples = LANGUAGES.flatMap(readSituationExamples);
const speechExamples = LANGUAGES.flatMap(readSpeechExamples);
const { values } = parseArgs({ options: { 'cross-validate': { type: 'boolean' } } });
if (values['cross-validate']) {
  printSituationAccuracy(situationExamples);
  printRoutineRates(speechExamples);
} else {
  writeWeights('weights.json', situationExamples);
  writeWeights('routine-speech-weights.json', speechExamples);
}
