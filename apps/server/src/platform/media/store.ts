import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Config } from '../config';

const URL_EXPIRY_STEP_SEC = 6 * 60 * 60;
const MAX_CACHED_SIGNATURE_COUNT = 2000;

/** Files in the media directory. Records store a file's key in a column whose name ends in `Key`. */
export interface MediaStore {
  directory: string;
  /** Writes the content under a new key and returns the key. A failed write leaves no file. */
  saveFile(content: Buffer | AsyncIterable<Uint8Array>, extension: string): Promise<string>;
  deleteFile(key: string): Promise<void>;
  getFilePath(key: string): string;
  /** Valid for 6 to 12 hours, and constant for 6, so that clients can cache by URL. */
  createSignedUrl(key: string): string;
  isSignatureValid(key: string, expiresAtSec: number, signature: string): boolean;
}

export async function createMediaStore(config: Config, getNow: () => Date): Promise<MediaStore> {
  const directory = resolve(config.STEADYKIN_MEDIA_DIR);
  await mkdir(directory, { recursive: true });

  const getFilePath = (key: string): string => join(directory, key);
  const deleteFile = (key: string): Promise<void> => rm(getFilePath(key), { force: true });
  const signKey = (key: string, expiresAtSec: number): Buffer =>
    createHmac('sha256', config.STEADYKIN_SECRET).update(`media:${key}:${expiresAtSec}`).digest();

  // A list signs the same few dozen keys for every request.
  const signatures = new Map<string, string>();
  function getSignature(key: string, expiresAtSec: number): string {
    const cacheKey = `${expiresAtSec}:${key}`;
    const signature = signatures.get(cacheKey) ?? signKey(key, expiresAtSec).toString('base64url');
    if (signatures.size >= MAX_CACHED_SIGNATURE_COUNT) signatures.clear();
    signatures.set(cacheKey, signature);
    return signature;
  }

  return {
    directory,
    getFilePath,
    deleteFile,
    async saveFile(content, extension) {
      const key = `${randomUUID()}.${extension}`;
      try {
        await pipeline(Readable.from(content), createWriteStream(getFilePath(key)));
        return key;
      } catch (error) {
        await deleteFile(key);
        throw error;
      }
    },
    createSignedUrl(key) {
      const stepIndex = Math.floor(getNow().getTime() / 1000 / URL_EXPIRY_STEP_SEC);
      const expiresAtSec = (stepIndex + 2) * URL_EXPIRY_STEP_SEC;
      const signature = getSignature(key, expiresAtSec);
      return `${config.STEADYKIN_PUBLIC_URL.replace(/\/$/, '')}/media/${key}?expires=${expiresAtSec}&signature=${signature}`;
    },
    isSignatureValid(key, expiresAtSec, signature) {
      const expected = signKey(key, expiresAtSec);
      const received = Buffer.from(signature, 'base64url');
      return (
        expiresAtSec * 1000 > getNow().getTime() &&
        received.length === expected.length &&
        timingSafeEqual(received, expected)
      );
    },
  };
}
