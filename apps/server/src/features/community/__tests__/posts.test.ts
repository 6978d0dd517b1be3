import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { removeUserContent } from '../account-removal';
import {
  createComment,
  createPhoto,
  createPost,
  createUsers,
  getPost,
  listPostIds,
} from './helpers';

const server = useTestServer();

describe('posts', () => {
  test('concurrent sends of one id create one post', async () => {
    const author = await server.createUser();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => createPost(author, { id, body: 'replayed' })));
    expect(await listPostIds(author, { q: 'replayed' })).toEqual([id]);
  });

  test('a replay does not restore a deleted post', async () => {
    const author = await server.createUser();
    const { id } = await createPost(author);
    await author.api.delete(`/posts/${id}`);
    expect(await createPost(author, { id })).toMatchObject({ status: 'deleted', body: '' });
  });

  test("another user's id is a conflict", async () => {
    const [author, other] = await createUsers(server, 2);
    const { id } = await createPost(author);
    expect((await other.api.post('/posts', { id, topic: 'general', body: 'x' })).status).toBe(409);
  });

  test('only the author can delete a post', async () => {
    const [author, other] = await createUsers(server, 2);
    const post = await createPost(author);
    expect((await other.api.delete(`/posts/${post.id}`)).status).toBe(404);
  });

  test('a Spanish post from an English profile is tagged Spanish', async () => {
    const author = await server.createUser({ language: 'en' });
    const post = await createPost(author, { body: 'Mi hijo no quiere dormir solo por las noches' });
    expect(post.language).toBe('es');
  });

  test("a post reveals only its author's id, name and role", async () => {
    const author = await server.createUser({ lat: 35.78, lng: -78.64, areaName: 'Raleigh' });
    const post = await getPost(await server.createUser(), await createPost(author));
    expect(post).toMatchObject({ authorName: 'Jamie', authorRole: 'caregiver' });
    expect(JSON.stringify(post)).not.toMatch(/@example|-78\.64|Raleigh/);
  });

  test('HTML is stored as written', async () => {
    const body = '<b>bold</b> & <script>alert(1)</script>';
    expect((await createPost(await server.createUser(), { body })).body).toBe(body);
  });

  test.each([
    ['blank', ' \n '],
    ['invisible', '\u200b\u200b'],
    ['over-long', 'a'.repeat(5001)],
  ])('%s text is refused', async (_name, body) => {
    const { api } = await server.createUser();
    const { data } = await api.post('/posts', { topic: 'general', body });
    expect(data.error.fields).toHaveProperty('body');
  });

  test('the rate limit refuses a new post but not a replay', async () => {
    const author = await server.createUser();
    const [{ id }] = await Promise.all(Array.from({ length: 10 }, () => createPost(author)));
    const request = { topic: 'general', body: 'Hello' };
    expect((await author.api.post('/posts', request)).data.error.code).toBe('rate_limited');
    expect((await author.api.post('/posts', { ...request, id })).status).toBe(201);
  });
});

describe('likes', () => {
  test('each user counts once under concurrency', async () => {
    const users = await createUsers(server, 4);
    const post = await createPost(users[0]);
    await Promise.all([...users, ...users].map(({ api }) => api.put(`/posts/${post.id}/like`)));
    expect(await getPost(users[0], post)).toMatchObject({ likeCount: 4, isLiked: true });
  });

  test('removing a like twice subtracts one', async () => {
    const user = await server.createUser();
    const url = `/posts/${(await createPost(user)).id}/like`;
    await user.api.put(url);
    await user.api.delete(url);
    expect((await user.api.delete(url)).data).toEqual({ likeCount: 0, isLiked: false });
  });
});

describe('comments', () => {
  test('concurrent sends of one id count once', async () => {
    const user = await server.createUser();
    const post = await createPost(user);
    const request = { id: randomUUID(), body: 'Hi' };
    await Promise.all([1, 2, 3].map(() => user.api.post(`/posts/${post.id}/comments`, request)));
    expect((await getPost(user, post)).commentCount).toBe(1);
  });

  test('pages run from oldest to newest', async () => {
    const user = await server.createUser();
    const post = await createPost(user);
    for (const body of ['a', 'b', 'c']) await createComment(user, post, body);
    const url = `/posts/${post.id}/comments?limit=2`;
    const { data: firstPage } = await user.api.get(url);
    const { data: secondPage } = await user.api.get(`${url}&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items].map(({ body }) => body)).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  test("the post's author is alerted to others' comments only", async () => {
    const [author, commenter] = await createUsers(server, 2);
    const post = await createPost(author);
    await createComment(author, post);
    await createComment(commenter, post);
    const { data } = await author.api.get('/notifications');
    expect(data.items).toMatchObject([{ kind: 'community', path: `posts/${post.id}` }]);
  });

  test('deleting a comment twice subtracts one', async () => {
    const user = await server.createUser();
    const post = await createPost(user);
    const { id } = await createComment(user, post);
    await user.api.delete(`/comments/${id}`);
    await user.api.delete(`/comments/${id}`);
    expect((await getPost(user, post)).commentCount).toBe(0);
  });

  test("a post's author cannot delete another user's comment", async () => {
    const [author, commenter] = await createUsers(server, 2);
    const { id } = await createComment(commenter, await createPost(author));
    expect((await author.api.delete(`/comments/${id}`)).status).toBe(404);
  });
});

describe('removeUserContent', () => {
  test('anonymizing keeps the text and drops the author and photo', async () => {
    const [author, viewer] = await createUsers(server, 2);
    const post = await createPost(author, { photo: await createPhoto() });
    expect(await removeUserContent(server.db, author.id, 'anonymize')).toHaveLength(1);
    expect(await getPost(viewer, post)).toMatchObject({
      body: 'Hello',
      authorId: null,
      authorName: null,
      authorRole: null,
      imageUrl: null,
    });
  });

  test("deleting corrects the counts on other users' posts", async () => {
    const [author, leaver] = await createUsers(server, 2);
    const post = await createPost(author);
    await createComment(leaver, post);
    await leaver.api.put(`/posts/${post.id}/like`);
    await removeUserContent(server.db, leaver.id, 'delete');
    expect(await getPost(author, post)).toMatchObject({ likeCount: 0, commentCount: 0 });
  });
});
