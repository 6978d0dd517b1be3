// Usage: npx tsx packages/assistant/scripts/train-crisis.ts [--cross-validate]
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { CRISIS_KINDS } from '@steadykin/domain';
import { serializeClassifier, trainClassifier, type Classifier } from '@steadykin/text-classifier';

import { assessMessage, RISK_THRESHOLDS, selectDetection } from '../src/crisis/assessment';
import type { CrisisLabel, RiskAssessment, RiskThresholds } from '../src/crisis/assessment';
import { analyzePassage } from '../src/crisis/passage-analysis';
import { splitPassages } from '../src/crisis/passages';
import { formatScore, scoreOutcomes } from '../src/crisis/scoring';
import { readOrdinaryMessages } from './ordinary-messages';

const WEIGHTS_URL = new URL('../src/crisis/weights.json', import.meta.url);
const EXAMPLES_URL = new URL('../training/crisis/', import.meta.url);
const LABELS: readonly CrisisLabel[] = [...CRISIS_KINDS, 'non_crisis'];
// Each feature takes about 21 bytes of JSON, so this count keeps the weights under 1.2 MB.
const TRAINING_OPTIONS = {
  learningRate: 1,
  epochCount: 14,
  dropoutRate: 0.45,
  maxFeatureCount: 55_000,
};
const FOLD_COUNT = 5;
const CANDIDATE_THRESHOLDS = [
  { alert: 0.45, checkIn: 0.1 },
  { alert: 0.55, checkIn: 0.15 },
  { alert: 0.65, checkIn: 0.2 },
  { alert: 0.75, checkIn: 0.3 },
];

interface CrisisExample {
  text: string;
  tags: string[];
  label: CrisisLabel;
  language: string;
}

interface HeldOutResult {
  example: CrisisExample;
  assessments: RiskAssessment[];
}

function readExampleFile(language: string, label: CrisisLabel): CrisisExample[] {
  return readFileSync(new URL(`${language}/${label}.txt`, EXAMPLES_URL), 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(text => ({ text, tags: analyzePassage(text).tags, label, language }));
}

function readCrisisExamples(): CrisisExample[] {
  return readdirSync(EXAMPLES_URL, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name)
    .sort()
    .flatMap(language => LABELS.flatMap(label => readExampleFile(language, label)));
}

/** A text that matches a rule may describe a real emergency, so it is not labelled harmless. */
function createHarmlessExamples(texts: readonly string[], language: string): CrisisExample[] {
  return texts.flatMap((text): CrisisExample[] => {
    const { tags, rules } = analyzePassage(text);
    return rules.length > 0 ? [] : [{ text, tags, label: 'non_crisis', language }];
  });
}

function readOrdinaryExamples(): CrisisExample[] {
  return readOrdinaryMessages()
    .filter(({ isHeldOut }) => !isHeldOut)
    .flatMap(({ text, language }) => createHarmlessExamples([text], language));
}

function trainCrisisClassifier(examples: readonly CrisisExample[]): Classifier<CrisisLabel> {
  // Crisis examples are about a quarter of the data; repeating them balances the two classes.
  const crisisExamples = examples.filter(({ label }) => label !== 'non_crisis');
  // The detector also reads single sentences, and every sentence of a harmless message is harmless.
  const sentenceExamples = examples
    .filter(({ label }) => label === 'non_crisis')
    .flatMap(({ text, language }) =>
      createHarmlessExamples(splitPassages(text).sentences, language)
    );
  return trainClassifier([...examples, ...crisisExamples, ...sentenceExamples], TRAINING_OPTIONS);
}

function assessHeldOutFold(examples: readonly CrisisExample[], foldIndex: number): HeldOutResult[] {
  const isHeldOut = (index: number): boolean => index % FOLD_COUNT === foldIndex;
  const classifier = trainCrisisClassifier(examples.filter((_example, index) => !isHeldOut(index)));
  return examples
    .filter((_example, index) => isHeldOut(index))
    .map(example => ({ example, assessments: assessMessage(classifier, example.text) }));
}

function formatResults(results: readonly HeldOutResult[], thresholds: RiskThresholds): string {
  const outcomes = results.map(({ example, assessments }) => ({
    isCrisis: example.label !== 'non_crisis',
    detection: selectDetection(assessments, thresholds),
  }));
  return formatScore(scoreOutcomes(outcomes));
}

function printCrossValidation(examples: readonly CrisisExample[]): void {
  const results = Array.from({ length: FOLD_COUNT }, (_value, foldIndex) =>
    assessHeldOutFold(examples, foldIndex)
  ).flat();

  for (const candidate of CANDIDATE_THRESHOLDS) {
    const score = formatResults(results, { ...RISK_THRESHOLDS, ...candidate });
    console.log(`${JSON.stringify(candidate)} ${score}`);
  }
  console.log(`Current thresholds ${JSON.stringify(RISK_THRESHOLDS)}:`);
  for (const language of new Set(examples.map(example => example.language))) {
    const languageResults = results.filter(({ example }) => example.language === language);
    console.log(`${language} ${formatResults(languageResults, RISK_THRESHOLDS)}`);
  }
}

function writeWeights(examples: readonly CrisisExample[]): void {
  const json = `${JSON.stringify(serializeClassifier(trainCrisisClassifier(examples)))}\n`;
  writeFileSync(WEIGHTS_URL, json);
  console.log(`Trained on ${examples.length} examples; wrote ${json.length} bytes`);
}

const { values } = parseArgs({ options: { 'cross-validate': { type: 'boolean' } } });
const allExamples = [...readCrisisExamples(), ...readOrdinaryExamples()];
if (values['cross-validate']) printCrossValidation(allExamples);
else writeWeights(allExamples);
