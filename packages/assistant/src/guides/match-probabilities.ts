import { applySoftmax, predictProbabilities, type Classifier } from '@steadykin/text-classifier';
import { OUT_OF_SCOPE_LABEL } from './training';

// Both signals are added as log-odds and normalized. The weights come from held-out examples.
const CLASSIFIER_WEIGHT = 0.8;
const SEARCH_WEIGHT = 0.1;
const SEARCH_ONLY_WEIGHT = 0.4;
// The search score that a guide must beat to be likelier than no guide.
const OUT_OF_SCOPE_SEARCH_SCORE = 9;
const MIN_PROBABILITY = 1e-9;

/** Returns one probability for each of `labels`, from the search scores by slug and the message. */
type ProbabilityEstimator = (searchScores: Map<string, number>, text: string) => number[];

function convertToProbabilities(scores: number[]): Float64Array {
  const probabilities = new Float64Array(scores);
  applySoftmax(probabilities);
  return probabilities;
}

export function createEstimator(labels: string[], classifier?: Classifier): ProbabilityEstimator {
  const classifierIndexes = labels.map(label => classifier?.labels.indexOf(label) ?? -1);

  return (searchScores, text) => {
    const scores = labels.map(label =>
      label === OUT_OF_SCOPE_LABEL ? OUT_OF_SCOPE_SEARCH_SCORE : searchScores.get(label)
    );
    const searchProbabilities = convertToProbabilities(
      scores.map(score => (score === undefined ? -Infinity : SEARCH_ONLY_WEIGHT * score))
    );
    if (!classifier) return [...searchProbabilities];

    const predictions = predictProbabilities(classifier, text);
    const combinedProbabilities = convertToProbabilities(
      classifierIndexes.map((classifierIndex, index) =>
        classifierIndex < 0
          ? -Infinity
          : CLASSIFIER_WEIGHT * Math.log(predictions[classifierIndex]! + MIN_PROBABILITY) +
            SEARCH_WEIGHT * (scores[index] ?? 0)
      )
    );
    // Guides that the classifier does not know keep their share from text search.
    const trainedShare = classifierIndexes.reduce(
      (share, classifierIndex, index) =>
        classifierIndex < 0 ? share - searchProbabilities[index]! : share,
      1
    );
    return classifierIndexes.map((classifierIndex, index) =>
      classifierIndex < 0
        ? searchProbabilities[index]!
        : combinedProbabilities[index]! * trainedShare
    );
  };
}
