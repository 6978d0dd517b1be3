export { applySoftmax, predictProbabilities, rankLabels } from './inference';
export type { Classifier, ClassifierInput } from './inference';
export { isHanCharacter, normalizeText, tokenizeText } from './normalization';
export { deserializeClassifier, serializeClassifier } from './serialization';
export type { SerializedClassifier } from './serialization';
export { trainClassifier } from './training';
export type { TrainingExample } from './training';
