import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  deserializeClassifier,
  predictProbabilities,
  rankLabels,
  serializeClassifier,
  trainClassifier,
} from '../index';

const TEXTS_BY_LABEL = {
  sleep: ['he will not sleep', 'she wakes at night', 'sleeping is hard at night', '晚上不睡觉'],
  food: ['he will not eat', 'she only eats pasta', 'eating dinner is hard', '孩子不吃饭'],
  school: ['the teacher called', 'she hates school', 'a new teacher at school', '不想去学校'],
};
const examples = Object.entries(TEXTS_BY_LABEL).flatMap(([label, texts]) =>
  texts.map(text => ({ text, label }))
);
const options = { minDocumentFrequency: 1 };
const classifier = trainClassifier(examples, options);

describe('rankLabels', () => {
  it.each([
    ['an inflected word', 'he never sleeps', 'sleep'],
    ['a misspelled word', 'the techer', 'school'],
    ['Chinese', '他吃饭很慢', 'food'],
  ])('classifies %s', (_description, text, expectedLabel) => {
    expect(rankLabels(classifier, text)[0]?.label).toBe(expectedLabel);
  });

  it('has low confidence in unrelated text', () => {
    expect(rankLabels(classifier, 'quarterly tax forms')[0]?.probability).toBeLessThan(0.5);
  });

  it('uses tags as features', () => {
    const taggedExamples = ['first', 'second'].map(label => ({ text: '', tags: [label], label }));
    const tagClassifier = trainClassifier(taggedExamples, options);
    expect(rankLabels(tagClassifier, { text: '', tags: ['second'] })[0]?.label).toBe('second');
  });
});

describe('predictProbabilities', () => {
  it('sums to 1 for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        const probabilities = predictProbabilities(classifier, text);
        expect(probabilities.reduce((sum, value) => sum + value)).toBeCloseTo(1);
      })
    );
  });
});

describe('trainClassifier', () => {
  it('gives the same weights for the same seed', () => {
    expect(trainClassifier(examples, options)).toEqual(classifier);
  });

  it('gives different weights for a different seed', () => {
    const reseeded = trainClassifier(examples, { ...options, seed: 2 });
    expect(reseeded.weights).not.toEqual(classifier.weights);
  });

  it('limits the vocabulary to maxFeatureCount', () => {
    const { vocabulary } = trainClassifier(examples, { ...options, maxFeatureCount: 20 });
    expect(vocabulary.featureHashes).toHaveLength(20);
  });

  it('rejects examples with a single label', () => {
    expect(() => trainClassifier([{ text: 'hello', label: 'greeting' }])).toThrow('received 1');
  });
});

describe('deserializeClassifier', () => {
  const serialized = serializeClassifier(classifier);

  it('restores a classifier from JSON', () => {
    const parsed = JSON.parse(JSON.stringify(serialized)) as typeof serialized;
    expect(deserializeClassifier(parsed)).toEqual(classifier);
  });

  it('rejects another format version', () => {
    expect(() => deserializeClassifier({ ...serialized, formatVersion: 0 })).toThrow('received 0');
  });

  it('rejects truncated weights', () => {
    expect(() => deserializeClassifier({ ...serialized, weights: 'AAAA' })).toThrow('received 3');
  });
});
