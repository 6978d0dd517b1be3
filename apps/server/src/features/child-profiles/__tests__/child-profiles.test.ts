import { randomUUID } from 'node:crypto';
import { MAX_CHILD_PROFILE_COUNT } from '@steadykin/domain/child-profiles';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';

const server = useTestServer();

test('a nickname alone creates a profile whose journal patterns are not shared', async () => {
  const { api } = await server.createUser();
  const { data } = await api.post('/child-profiles', { nickname: 'Mia' });
  expect(data).toMatchObject({
    nickname: 'Mia',
    birthMonth: null,
    isSharedWithAssistant: true,
    sharesPatternsWithAssistant: false,
  });
});

test('a replayed create does not undo a later edit', async () => {
  const { api } = await server.createUser();
  const id = randomUUID();
  await api.post('/child-profiles', { id, nickname: 'Mia' });
  await api.put(`/child-profiles/${id}`, { nickname: 'Mimi' });
  await api.post('/child-profiles', { id, nickname: 'Mia' });
  expect((await api.get('/child-profiles')).data.items).toMatchObject([{ nickname: 'Mimi' }]);
});

test('a future birth month is rejected at its field', async () => {
  const { api } = await server.createUser();
  const { data } = await api.post('/child-profiles', { nickname: 'Mia', birthMonth: '2099-01' });
  expect(data.error.fields).toHaveProperty('birthMonth');
});

test.each(['put', 'delete'])("%s on another user's profile answers 404", async method => {
  const [owner, other] = await Promise.all([server.createUser(), server.createUser()]);
  const { data: profile } = await owner.api.post('/child-profiles', { nickname: 'Mia' });
  const url = `/child-profiles/${profile.id}`;
  const { status } = await other.api.request({ method, url, data: { nickname: 'Changed' } });
  expect(status).toBe(404);
  expect((await owner.api.get('/child-profiles')).data.items).toEqual([profile]);
});

test('concurrent creates do not exceed the profile limit', async () => {
  const { api } = await server.createUser();
  await Promise.all(
    Array.from({ length: MAX_CHILD_PROFILE_COUNT + 3 }, () =>
      api.post('/child-profiles', { nickname: 'Mia' })
    )
  );
  expect((await api.get('/child-profiles')).data.items).toHaveLength(MAX_CHILD_PROFILE_COUNT);
});
