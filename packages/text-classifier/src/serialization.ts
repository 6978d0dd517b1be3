import type { Classifier } from './inference';

/** A classifier as plain JSON. Typed arrays are base64; `featureHashes` is little-endian. */
export interface SerializedClassifier<Label extends string = string> {
  formatVersion: number;
  labels: Label[];
  biases: number[];
  weightScale: number;
  unknownIdf: number;
  featureHashes: string;
  idf: string;
  weights: string;
}

/** Increment when feature extraction or the layout changes, which invalidates stored weights. */
const FORMAT_VERSION = 1;
const ENCODING_CHUNK_LENGTH = 4096;

// Hermes and Node both provide these; declaring them here avoids DOM and Node typings.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

export function serializeClassifier<Label extends string>(
  classifier: Classifier<Label>
): SerializedClassifier<Label> {
  const { labels, biases, weightScale, weights, vocabulary } = classifier;
  return {
    formatVersion: FORMAT_VERSION,
    labels: [...labels],
    biases: [...biases],
    weightScale,
    unknownIdf: vocabulary.unknownIdf,
    featureHashes: encodeBase64(vocabulary.featureHashes),
    idf: encodeBase64(vocabulary.idf),
    weights: encodeBase64(weights),
  };
}

export function deserializeClassifier<Label extends string>(
  serialized: SerializedClassifier<Label>
): Classifier<Label> {
  const { formatVersion, labels, biases, weightScale, unknownIdf } = serialized;
  if (formatVersion !== FORMAT_VERSION) {
    throw new RangeError(`formatVersion must be ${FORMAT_VERSION}; received ${formatVersion}`);
  }

  const featureHashes = new Uint32Array(decodeBase64(serialized.featureHashes).buffer);
  const weights = new Int8Array(decodeBase64(serialized.weights).buffer);
  const expectedLength = featureHashes.length * labels.length;
  if (weights.length !== expectedLength) {
    throw new RangeError(`weights must have ${expectedLength} entries; received ${weights.length}`);
  }

  const vocabulary = { featureHashes, idf: decodeBase64(serialized.idf), unknownIdf };
  return { labels, biases, weightScale, weights, vocabulary };
}

function encodeBase64(array: ArrayBufferView): string {
  const bytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += ENCODING_CHUNK_LENGTH) {
    chunks.push(String.fromCharCode(...bytes.subarray(start, start + ENCODING_CHUNK_LENGTH)));
  }
  return btoa(chunks.join(''));
}

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
