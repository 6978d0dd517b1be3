import { readGuide, readGuideCatalog } from '@steadykin/content';
import { eq, notInArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startServerOnDatabase } from '../../../../../../test/server/start-server';
import { useTestServer } from '../../../../../../test/server/test-server';
import {
  createGuideIndexLoader,
  invalidateGuideIndex,
  TRAINING_JOB_NAME,
} from '../guide-index-store';
import { guideIndexState, guides } from '../tables';

const server = useTestServer();

test("guides are listed in the user's language, without their examples", async () => {
  const { api } = await server.createUser({ language: 'es' });
  const [guide] = (await api.get('/guides')).data.items;
  expect(guide).toMatchObject({
    language: 'es',
    title: readGuide(readGuideCatalog().find(entry => entry.slug === guide.slug)).content.es.title,
  });
  expect(guide).not.toHaveProperty('examples');
});

test('a deleted guide is not seeded again by a restart', async () => {
  await server.db.delete(guides).where(eq(guides.slug, 'travel'));
  await (await startServerOnDatabase(server.databaseUrl)).close();
  expect(await server.db.$count(guides, eq(guides.slug, 'travel'))).toBe(0);
});

test('the index is rebuilt after a guide changes', async () => {
  const getGuideIndex = createGuideIndexLoader(server.db);
  await getGuideIndex();
  await server.db.delete(guides).where(eq(guides.slug, 'haircuts'));
  await invalidateGuideIndex(server.db);
  expect((await getGuideIndex()).findGuide('haircuts')).toBeUndefined();
});

test('the training job stores a classifier of the current guides', async () => {
  await server.db.delete(guides).where(notInArray(guides.slug, ['aac', 'pica']));
  await server.runQueuedJobs(TRAINING_JOB_NAME);
  const [{ classifier }] = await server.db.select().from(guideIndexState);
  expect(classifier.labels).toEqual(['_out_of_scope', 'aac', 'pica']);
});
