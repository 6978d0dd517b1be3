import { extractFeatures } from './features';
import { vectorizeFeatures, type Vocabulary } from './vocabulary';

/** A multinomial logistic regression model with 8-bit weights. */
export interface Classifier<Label extends string = string> {
  labels: readonly Label[];
  vocabulary: Vocabulary;
  /** Row-major: one row for each feature, one column for each label. */
  weights: Int8Array;
  /** Multiplies a quantized weight to restore its value. */
  weightScale: number;
  biases: readonly number[];
}

export interface ClassifierInput {
  text: string;
  /** Additional features. Compute them the same way for training and for inference. */
  tags?: readonly string[];
}

export interface LabelProbability<Label extends string = string> {
  label: Label;
  probability: number;
}

/** Returns one probability for each of `classifier.labels`, in that order. */
export function predictProbabilities(
  classifier: Classifier,
  input: string | ClassifierInput
): Float64Array {
  const { labels, vocabulary, weights, weightScale, biases } = classifier;
  const features =
    typeof input === 'string' ? extractFeatures(input) : extractFeatures(input.text, input.tags);
  const { indices, values } = vectorizeFeatures(vocabulary, features);

  const scores = Float64Array.from(biases);
  for (let entry = 0; entry < indices.length; entry++) {
    const rowOffset = indices[entry]! * labels.length;
    const value = values[entry]! * weightScale;
    for (let labelIndex = 0; labelIndex < labels.length; labelIndex++) {
      scores[labelIndex]! += weights[rowOffset + labelIndex]! * value;
    }
  }
  applySoftmax(scores);
  return scores;
}

/** Returns every label with its probability, most probable first. */
export function rankLabels<Label extends string>(
  classifier: Classifier<Label>,
  input: string | ClassifierInput
): LabelProbability<Label>[] {
  const probabilities = predictProbabilities(classifier, input);
  return classifier.labels
    .map((label, labelIndex) => ({ label, probability: probabilities[labelIndex]! }))
    .sort((left, right) => right.probability - left.probability);
}

/** Converts `scores` to probabilities in place. */
export function applySoftmax(scores: Float64Array): void {
  let maxScore = -Infinity;
  for (let index = 0; index < scores.length; index++) maxScore = Math.max(maxScore, scores[index]!);

  let total = 0;
  for (let index = 0; index < scores.length; index++) {
    scores[index] = Math.exp(scores[index]! - maxScore);
    total += scores[index]!;
  }
  for (let index = 0; index < scores.length; index++) scores[index]! /= total;
}
