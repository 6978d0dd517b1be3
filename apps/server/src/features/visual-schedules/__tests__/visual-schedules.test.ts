import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';

const server = useTestServer();

async function createScheduleWithPhoto() {
  const { api } = await server.createUser();
  const png = await sharp({ create: { width: 1024, height: 768, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const step = { id: randomUUID(), label: 'Shoes on', symbol: 'shoes', photoId: randomUUID() };
  const schedule = { title: 'Going out', kind: 'sequence', steps: [step] };
  const url = `/visual-schedules/${randomUUID()}`;
  const photos = { [step.photoId]: `data:image/png;base64,${png.toString('base64')}` };
  await api.put(url, { ...schedule, photos });
  return { api, url, schedule, step };
}

test('a photo is stored as a resized JPEG', async () => {
  const { api, url, step } = await createScheduleWithPhoto();
  const { data: photos } = await api.get(`${url}/photos`);
  const metadata = await sharp(
    Buffer.from(photos[step.photoId].split(',')[1], 'base64')
  ).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 512 });
});

test('an edit that does not send a stored photo keeps it', async () => {
  const { api, url, schedule, step } = await createScheduleWithPhoto();
  await api.put(url, { ...schedule, title: 'Park' });
  expect(Object.keys((await api.get(`${url}/photos`)).data)).toEqual([step.photoId]);
});

test('a photo that no step uses is deleted', async () => {
  const { api, url, schedule, step } = await createScheduleWithPhoto();
  await api.put(url, { ...schedule, steps: [{ ...step, photoId: null }] });
  expect((await api.get(`${url}/photos`)).data).toEqual({});
});

test('a step whose photo is unknown falls back to its symbol', async () => {
  const { api, url, schedule, step } = await createScheduleWithPhoto();
  const { data } = await api.put(url, { ...schedule, steps: [{ ...step, photoId: randomUUID() }] });
  expect(data.steps).toMatchObject([{ symbol: 'shoes', photoId: null }]);
});

test('a first-then board with one step is rejected', async () => {
  const { api, url, schedule } = await createScheduleWithPhoto();
  const { data } = await api.put(url, { ...schedule, kind: 'first_then' });
  expect(data.error.fields).toHaveProperty('steps');
});

test("another user's schedule answers 404", async () => {
  const { url, schedule } = await createScheduleWithPhoto();
  const { api } = await server.createUser();
  const responses = await Promise.all([
    api.get(`${url}/photos`),
    api.put(url, schedule),
    api.delete(url),
  ]);
  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
});
