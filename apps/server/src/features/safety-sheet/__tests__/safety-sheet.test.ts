import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';

const server = useTestServer();

async function createSheet() {
  const { api } = await server.createUser();
  const { data: child } = await api.post('/child-profiles', { nickname: 'Mia' });
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const png = await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'teal', noise },
  })
    .png()
    .toBuffer();
  const url = `/child-profiles/${child.id}/safety-sheet`;
  const { data: sheet } = await api.put(url, {
    photoDataUri: `data:image/png;base64,${png.toString('base64')}`,
  });
  return { api, url, sheet };
}

test('an edit does not encode the stored photo again', async () => {
  const { api, url, sheet } = await createSheet();
  const { data } = await api.put(url, { ...sheet, fullName: 'Mia Lopez' });
  expect(data).toEqual({ ...sheet, fullName: 'Mia Lopez' });
});

test('a photo that is not an image is rejected', async () => {
  const { api, url } = await createSheet();
  const { data } = await api.put(url, { photoDataUri: 'data:image/png;base64,bm90IGFuIGltYWdl' });
  expect(data.error.code).toBe('invalid_photo');
});

test('a contact without a phone number is rejected at its field', async () => {
  const { api, url } = await createSheet();
  const { data } = await api.put(url, { contacts: [{ name: 'Ana', phone: 'call me' }] });
  expect(Object.keys(data.error.fields)).toEqual(['contacts.0.phone']);
});

test("deleting the child's profile deletes the sheet", async () => {
  const { api, sheet } = await createSheet();
  await api.delete(`/child-profiles/${sheet.id}`);
  expect((await api.get('/safety-sheets')).data.items).toEqual([]);
});

test('another user cannot replace the sheet', async () => {
  const { url } = await createSheet();
  const { api } = await server.createUser();
  expect((await api.put(url, {})).status).toBe(404);
});

test("the list holds no other user's sheet", async () => {
  await createSheet();
  const { api } = await server.createUser();
  expect((await api.get('/safety-sheets')).data.items).toEqual([]);
});
