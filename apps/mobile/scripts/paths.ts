import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '..');
export const REPOSITORY_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../..');
