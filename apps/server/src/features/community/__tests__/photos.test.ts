import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { DELETE_PHOTO_JOB } from '../post-photos';
import {
  createImage,
  createPhoto,
  createPost,
  createUsers,
  sendReports,
  toDataUri,
} from './helpers';

const server = useTestServer();

async function uploadImage(bytes: Buffer) {
  const post = await createPost(await server.createUser(), { photo: toDataUri(bytes) });
  return sharp(await (await fetch(post.imageUrl!)).arrayBuffer()).metadata();
}

async function getUploadErrorCode(bytes: Buffer): Promise<string> {
  const { api } = await server.createUser();
  const { data } = await api.post('/posts', { topic: 'wins', body: 'x', photo: toDataUri(bytes) });
  return data.error.code;
}

test('location data is removed', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 46/1 0/1' } };
  const bytes = await createImage().withExif(exif).jpeg().toBuffer();
  expect((await sharp(bytes).metadata()).exif).toBeDefined();
  expect((await uploadImage(bytes)).exif).toBeUndefined();
});

test('a sideways photo is turned upright', async () => {
  const bytes = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await uploadImage(bytes)).toMatchObject({ width: 20, height: 40 });
});

test('a large PNG is stored as a smaller JPEG', async () => {
  const bytes = await createImage(3200, 1600).png().toBuffer();
  expect(await uploadImage(bytes)).toMatchObject({ format: 'jpeg', width: 1600, height: 800 });
});

test.each([
  ['text', Buffer.from('not an image')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a bare JPEG signature', Buffer.from('ffd8ffe000104a464946', 'hex')],
])('%s labelled as a JPEG is refused', async (_name, bytes) => {
  expect(await getUploadErrorCode(bytes)).toBe('invalid_photo');
});

test('a file over 15 MB is refused', async () => {
  expect(await getUploadErrorCode(Buffer.alloc(15 * 1024 * 1024 + 1))).toBe('photo_too_large');
});

test('an image over 50 megapixels is refused', async () => {
  const bytes = await createImage(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await getUploadErrorCode(bytes)).toBe('photo_too_large');
});

test("a hidden post's photo is not served", async () => {
  const post = await createPost(await server.createUser(), { photo: await createPhoto() });
  await sendReports(await createUsers(server, 3), post.id);
  expect((await fetch(post.imageUrl!)).status).toBe(404);
});

test("a deleted post's photo is not served, and its file is deleted", async () => {
  const author = await server.createUser();
  const post = await createPost(author, { photo: await createPhoto() });
  await author.api.delete(`/posts/${post.id}`);
  expect((await fetch(post.imageUrl!)).status).toBe(404);
  await server.runQueuedJobs(DELETE_PHOTO_JOB);
  const fileNames = await readdir(server.context.media.directory);
  expect(fileNames).not.toContain(post.imageUrl!.split('/').at(-1));
});
