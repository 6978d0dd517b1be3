import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { createSearchVector } from '../search';
import { createPost, createUsers, listPostIds } from './helpers';

const server = useTestServer();

describe('search', () => {
  test.each([
    ['meltdowns', 'One more meltdown at the store today'],
    ['meltdown', 'Two MELTDOWNS before breakfast this morning'],
    ['sleeping', 'He sleeps with the light on'],
    ['nino', 'Mi niño empezó la escuela esta semana'],
    ['COMUNICACIÓN', 'Usamos pictogramas para la comunicacion en casa'],
    ['rabietas', 'Hoy tuvo una rabieta muy larga en el parque'],
    ['ecoles', "Ma fille adore l'école depuis la rentrée"],
    ['自闭症', '我的儿子上个月被诊断为自闭症谱系障碍'],
    ['饭', '她今天自己吃饭了'],
    ['aba', '我们在做ABA训练'],
    ['مدرسة', 'ابني سعيد جدا بالمدرسة الجديدة'],
    ['التوحد', 'قرأت كتابا مفيدا للتوحد وأعجبني'],
    ['اطفال', 'الأَطْفَال يحبون اللعب في الحديقة'],
    ['"haircut" & (tears:*', 'A haircut without tears at last'],
    ['bold', 'This is <bold> and stays text'],
  ])('%s finds "%s"', async (q, body) => {
    const user = await server.createUser();
    const post = await createPost(user, { body });
    expect(await listPostIds(user, { q })).toContain(post.id);
  });

  test.each([
    ['care', 'We keep snacks in the car for the ride'],
    ['swing trampoline', 'The swing helps her calm down'],
    ['学校', '校长说他在学画画'],
  ])('%s does not find "%s"', async (q, body) => {
    const user = await server.createUser();
    const post = await createPost(user, { body });
    expect(await listPostIds(user, { q })).not.toContain(post.id);
  });

  test.each([`'"\\`, '!(&|:*<->', '%_', '😀'])('%s has no words and finds nothing', async q => {
    expect(await listPostIds(await server.createUser(), { q })).toEqual([]);
  });

  test('a post inserted with plain SQL is found after the backfill job', async () => {
    const { rows } = await server.db.execute<{ id: string }>(sql`
      insert into posts (topic, body, language) values ('general', 'Two kites', 'en') returning id`);
    await server.runJob('backfill_post_search');
    expect(await listPostIds(await server.createUser(), { q: 'kite' })).toEqual([rows[0]!.id]);
  });
});

describe('filters and order', () => {
  test('each filter excludes the posts that do not match', async () => {
    const author = await server.createUser({ role: 'specialist' });
    const post = await createPost(author, {
      topic: 'sleep',
      body: 'Elle dort enfin toute la nuit',
    });
    const filters = { topic: 'sleep', role: 'specialist', language: 'fr' };
    expect(await listPostIds(author, filters)).toEqual([post.id]);
    for (const mismatch of [{ topic: 'school' }, { role: 'other' }, { language: 'en' }])
      expect(await listPostIds(author, { ...filters, ...mismatch })).toEqual([]);
  });

  test('empty parameters set no filter', async () => {
    const user = await server.createUser();
    const post = await createPost(user);
    const params = { q: '', topic: '', role: '', language: '', sort: '' };
    expect((await listPostIds(user, params))[0]).toBe(post.id);
  });

  test('most_liked orders by likes and then by time', async () => {
    const user = await server.createUser();
    const liked = await createPost(user, { topic: 'rbt' });
    const older = await createPost(user, { topic: 'rbt' });
    const newer = await createPost(user, { topic: 'rbt' });
    await user.api.put(`/posts/${liked.id}/like`);
    const ids = await listPostIds(user, { topic: 'rbt', sort: 'most_liked' });
    expect(ids).toEqual([liked.id, newer.id, older.id]);
  });

  test('a malformed cursor is refused', async () => {
    const { api } = await server.createUser();
    expect((await api.get('/posts?cursor=abc')).status).toBe(400);
  });
});

describe('paging', () => {
  /** The rows share one timestamp, so only their ids order them. */
  async function insertPosts(body: string, rowCount: number, createdAt: string): Promise<string[]> {
    const { rows } = await server.db.execute<{ id: string }>(sql`
      insert into posts (topic, body, language, search_vector, created_at)
      select 'social', ${body}, 'en', ${await createSearchVector(server.db, body, 'en')}, ${createdAt}
      from generate_series(1, ${rowCount}) returning id`);
    return rows.map(row => row.id);
  }

  test.each([{ sort: 'newest' }, { sort: 'most_liked' }, { q: 'playdate' }])(
    'with %o nothing repeats or is skipped while posts arrive',
    async params => {
      await server.db.execute(sql`delete from posts`);
      const expectedIds = await insertPosts('playdate', 65, '2020-01-01');
      const [viewer, author] = await createUsers(server, 2);
      const ids: string[] = [];
      let cursor: string | null = null;
      do {
        const { data } = await viewer.api.get('/posts', { params: { ...params, cursor } });
        ids.push(...data.items.map(({ id }) => id));
        cursor = data.nextCursor;
        await createPost(author, { body: 'playdate' });
      } while (cursor);
      expect(ids.toSorted()).toEqual(expectedIds.toSorted());
    }
  );

  test('search finds a match that is older than the scanned window', async () => {
    const expectedIds = await insertPosts('carousel', 1, '2010-01-01');
    await insertPosts('filler', 2100, '2011-01-01');
    expect(await listPostIds(await server.createUser(), { q: 'carousel' })).toEqual(expectedIds);
  });
});
