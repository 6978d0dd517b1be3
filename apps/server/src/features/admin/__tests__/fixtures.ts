import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestUser } from '../../../../../../test/server/test-server';

const LESSON_DIRECTORY = join(
  import.meta.dirname,
  '../../../../../../packages/content/data/lessons/media'
);

export function readSampleVideo() {
  return readFileSync(
    join(
      LESSON_DIRECTORY,
      readdirSync(LESSON_DIRECTORY).find(name => name.endsWith('.mp4'))!
    )
  );
}

export function uploadFile(staff: TestUser, kind: 'video' | 'sheet', content: Buffer | string) {
  return staff.api.post(`/admin/uploads/${kind}`, Buffer.from(content), {
    headers: { 'Content-Type': 'application/octet-stream' },
  });
}

export async function createRecord(staff: TestUser, type: string, values: object) {
  const { status, data } = await staff.api.post(`/admin/records/${type}`, { values });
  if (status !== 201)
    throw new Error(`Creating a record of ${type} answered ${status}: ${data.error.message}`);
  return data;
}

export const QUESTION = {
  taskCode: 'A.1',
  pool: 'practice',
  stem: 'Which measure counts each occurrence?',
  options: ['Frequency', 'Duration', 'Latency', 'Magnitude'],
  correctIndex: 0,
  optionExplanations: [
    'It is a count.',
    'It is a length of time.',
    'It is a delay.',
    'It is a force.',
  ],
  premium: false,
};

export const PRODUCT = {
  name: { en: 'Sand timer' },
  description: { en: 'Runs for five minutes.' },
  category: 'tools',
  priceMinor: 1250,
  currency: 'USD',
  stock: 5,
  imageKey: null,
  isPublished: true,
};
