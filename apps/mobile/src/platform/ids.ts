import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto` global, so the random bytes come from expo-crypto. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
