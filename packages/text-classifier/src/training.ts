import { extractFeatures, type Features } from './features';
import { applySoftmax, type Classifier, type ClassifierInput } from './inference';
import { createRandomSource, shuffleInPlace, type RandomSource } from './random';
import {
  buildVocabulary,
  vectorizeFeatures,
  type SparseVector,
  type VocabularyLimits,
} from './vocabulary';

export interface TrainingExample<Label extends string = string> extends ClassifierInput {
  label: Label;
}

export interface TrainingOptions extends VocabularyLimits {
  seed: number;
  epochCount: number;
  /** The initial step size; it decays linearly to zero. Higher values give sharper probabilities. */
  learningRate: number;
  /** The share of an example's features hidden at each step, which limits overfitting. */
  dropoutRate: number;
}

interface LinearModel {
  weights: Float32Array;
  biases: Float64Array;
}

const DEFAULT_OPTIONS: TrainingOptions = {
  seed: 1,
  epochCount: 10,
  learningRate: 4,
  dropoutRate: 0.3,
  minDocumentFrequency: 2,
  maxFeatureCount: 60_000,
};

// A bias is updated at every step, so it needs a much smaller step size than a sparse weight.
const BIAS_LEARNING_RATE_RATIO = 0.005;
// With many labels most gradients are negligible; skipping them halves the training time.
const MIN_GRADIENT = 0.002;
const MAX_INT8 = 127;

/** Trains by stochastic gradient descent. The same examples and options give the same weights. */
export function trainClassifier<Label extends string>(
  examples: readonly TrainingExample<Label>[],
  overrides: Partial<TrainingOptions> = {}
): Classifier<Label> {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const labels = Array.from(new Set(examples.map(example => example.label))).sort();
  if (labels.length < 2) {
    throw new RangeError(
      `examples must have at least 2 distinct labels; received ${labels.length}`
    );
  }

  const vocabulary = buildVocabulary(iterateFeatures(examples), options);
  const samples = examples.map(({ text, tags, label }) => ({
    vector: vectorizeFeatures(vocabulary, extractFeatures(text, tags)),
    labelIndex: labels.indexOf(label),
  }));
  const model: LinearModel = {
    weights: new Float32Array(vocabulary.featureHashes.length * labels.length),
    biases: new Float64Array(labels.length),
  };

  const getRandom = createRandomSource(options.seed);
  const stepCount = options.epochCount * samples.length;
  let step = 0;
  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    shuffleInPlace(samples, getRandom);
    for (const { vector, labelIndex } of samples) {
      const learningRate = options.learningRate * (1 - step++ / stepCount);
      const visibleVector = applyDropout(vector, options.dropoutRate, getRandom);
      applyGradientStep(model, visibleVector, labelIndex, learningRate);
    }
  }

  return {
    labels,
    vocabulary,
    biases: Array.from(model.biases),
    ...quantizeWeights(model.weights),
  };
}

/** Yields one example's features at a time, since holding them all would take hundreds of MB. */
function* iterateFeatures(examples: readonly ClassifierInput[]): Generator<Features> {
  for (const { text, tags } of examples) yield extractFeatures(text, tags);
}

function applyDropout(vector: SparseVector, rate: number, getRandom: RandomSource): SparseVector {
  const values = vector.values.map(value => (getRandom() < rate ? 0 : value / (1 - rate)));
  return { indices: vector.indices, values };
}

function applyGradientStep(
  model: LinearModel,
  vector: SparseVector,
  expectedLabelIndex: number,
  learningRate: number
): void {
  const { weights, biases } = model;
  const { indices, values } = vector;
  const labelCount = biases.length;
  const gradients = computeProbabilities(model, vector);
  gradients[expectedLabelIndex]! -= 1;

  for (let labelIndex = 0; labelIndex < labelCount; labelIndex++) {
    const gradient = gradients[labelIndex]!;
    const change = learningRate * gradient;
    biases[labelIndex]! -= change * BIAS_LEARNING_RATE_RATIO;
    if (Math.abs(gradient) < MIN_GRADIENT) continue;
    for (let entry = 0; entry < indices.length; entry++) {
      weights[indices[entry]! * labelCount + labelIndex]! -= change * values[entry]!;
    }
  }
}

function computeProbabilities(model: LinearModel, vector: SparseVector): Float64Array {
  const { weights, biases } = model;
  const { indices, values } = vector;
  const labelCount = biases.length;
  const scores = biases.slice();
  for (let entry = 0; entry < indices.length; entry++) {
    const value = values[entry]!;
    if (value === 0) continue;
    const rowOffset = indices[entry]! * labelCount;
    for (let labelIndex = 0; labelIndex < labelCount; labelIndex++) {
      scores[labelIndex]! += weights[rowOffset + labelIndex]! * value;
    }
  }
  applySoftmax(scores);
  return scores;
}

function quantizeWeights(weights: Float32Array): Pick<Classifier, 'weights' | 'weightScale'> {
  const maxMagnitude = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  const weightScale = maxMagnitude / MAX_INT8 || 1;
  const quantized = new Int8Array(weights.length);
  for (let index = 0; index < weights.length; index++) {
    quantized[index] = Math.round(weights[index]! / weightScale);
  }
  return { weights: quantized, weightScale };
}
