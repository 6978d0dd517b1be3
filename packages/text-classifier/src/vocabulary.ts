import type { Features } from './features';

export interface Vocabulary {
  /** Ascending. A feature's index in this array is its row in the weight matrix. */
  featureHashes: Uint32Array;
  /** Inverse document frequency by feature index, in units of 1/16. */
  idf: Uint8Array;
  /** The IDF of a feature outside the vocabulary, in the same unit. */
  unknownIdf: number;
}

export interface SparseVector {
  indices: Uint32Array;
  values: Float32Array;
}

export interface VocabularyLimits {
  minDocumentFrequency: number;
  maxFeatureCount: number;
}

const IDF_STEPS_PER_UNIT = 16;
const MAX_UINT8 = 255;

/** Keeps the most frequent features of `documents`, within `limits`. */
export function buildVocabulary(
  documents: Iterable<Features>,
  limits: VocabularyLimits
): Vocabulary {
  const frequencies = new Map<number, number>();
  let documentCount = 0;
  for (const features of documents) {
    documentCount++;
    for (const hash of features.keys()) frequencies.set(hash, (frequencies.get(hash) ?? 0) + 1);
  }

  const getFrequency = (hash: number): number => frequencies.get(hash) ?? 0;
  const selectedHashes = Array.from(frequencies.keys())
    .filter(hash => getFrequency(hash) >= limits.minDocumentFrequency)
    .sort((left, right) => getFrequency(right) - getFrequency(left) || left - right)
    .slice(0, limits.maxFeatureCount);
  const featureHashes = Uint32Array.from(selectedHashes).sort();

  return {
    featureHashes,
    idf: Uint8Array.from(featureHashes, hash => computeIdf(getFrequency(hash), documentCount)),
    unknownIdf: computeIdf(1, documentCount),
  };
}

/**
 * Builds the L2-normalized TF-IDF vector, with binary term frequency. Unknown features count
 * toward the norm, so unfamiliar text gets a short vector and therefore low confidence.
 */
export function vectorizeFeatures(vocabulary: Vocabulary, features: Features): SparseVector {
  const indices: number[] = [];
  const values: number[] = [];
  let squaredNorm = 0;

  features.forEach((weight, hash) => {
    const index = findFeatureIndex(vocabulary.featureHashes, hash);
    const value = weight * (index < 0 ? vocabulary.unknownIdf : vocabulary.idf[index]!);
    squaredNorm += value * value;
    if (index >= 0) {
      indices.push(index);
      values.push(value);
    }
  });

  const norm = Math.sqrt(squaredNorm);
  return {
    indices: new Uint32Array(indices),
    values: new Float32Array(values.map(value => value / norm)),
  };
}

function computeIdf(documentFrequency: number, documentCount: number): number {
  const idf = 1 + Math.log((1 + documentCount) / (1 + documentFrequency));
  return Math.min(MAX_UINT8, Math.round(idf * IDF_STEPS_PER_UNIT));
}

/** Binary search; returns -1 when `hash` is absent. */
function findFeatureIndex(featureHashes: Uint32Array, hash: number): number {
  let low = 0;
  let high = featureHashes.length - 1;
  while (low <= high) {
    const middle = (low + high) >>> 1;
    const candidate = featureHashes[middle]!;
    if (candidate === hash) return middle;
    if (candidate < hash) low = middle + 1;
    else high = middle - 1;
  }
  return -1;
}
