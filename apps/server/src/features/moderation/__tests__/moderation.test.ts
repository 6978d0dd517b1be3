import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { REPORT_TARGETS } from '../../../report-targets';
import { conversations, messages } from '../../chat/tables';
import {
  createComment,
  createPost,
  createUsers,
  getPost,
  listPostIds,
  sendReports,
} from '../../community/__tests__/helpers';
import { questions } from '../../rbt-study/tables';
import { listReportQueue, resolveReports } from '../queue';
import { setUserSuspended } from '../suspensions';

const server = useTestServer();

async function createReportedPost(reporterCount: number, body = 'Hello') {
  const [author, ...reporters] = await createUsers(server, reporterCount + 1);
  const post = await createPost(author, { body });
  await sendReports(reporters, post.id);
  return { author, reporters, post };
}

async function findQueueItem(targetId: string) {
  const { items } = await listReportQueue(server.context, REPORT_TARGETS, { limit: 100 });
  return items.find(item => item.targetId === targetId);
}

function resolvePost(targetId: string, decision: 'remove' | 'dismiss') {
  return resolveReports(server.context, REPORT_TARGETS, { targetType: 'post', targetId, decision });
}

async function listNotificationTitles({ api }: TestUser): Promise<string[]> {
  return (await api.get('/notifications')).data.items.map(({ title }) => title);
}

describe('automatic hiding', () => {
  test.each([
    [2, 'visible'],
    [3, 'hidden'],
    [6, 'hidden'],
  ])('%i concurrent reporters leave a post %s', async (reporterCount, status) => {
    for (let roundIndex = 0; roundIndex < 4; roundIndex++) {
      const { author, post } = await createReportedPost(reporterCount);
      expect((await getPost(author, post)).status).toBe(status);
    }
  });

  test('only its author sees a hidden post', async () => {
    const { author, reporters, post } = await createReportedPost(3, 'unicycle');
    expect(await listPostIds(author)).toContain(post.id);
    expect(await listPostIds(reporters[0])).not.toContain(post.id);
    expect(await listPostIds(reporters[0], { q: 'unicycle' })).toEqual([]);
    expect((await reporters[0].api.get(`/posts/${post.id}`)).status).toBe(404);
  });

  test('one user reporting three times hides nothing', async () => {
    const [author, reporter] = await createUsers(server, 2);
    const post = await createPost(author);
    await sendReports([reporter, reporter, reporter], post.id);
    expect((await getPost(author, post)).status).toBe('visible');
  });

  test('dismissed reporters never count again', async () => {
    const { author, reporters, post } = await createReportedPost(3);
    await resolvePost(post.id, 'dismiss');
    await sendReports([...reporters, ...(await createUsers(server, 2))], post.id);
    expect((await getPost(author, post)).status).toBe('visible');
  });

  test('a hidden comment leaves the list and the count once', async () => {
    const [author, ...reporters] = await createUsers(server, 6);
    const post = await createPost(author);
    await sendReports(reporters, (await createComment(author, post)).id, 'comment');
    expect((await reporters[0].api.get(`/posts/${post.id}/comments`)).data.items).toEqual([]);
    expect((await getPost(author, post)).commentCount).toBe(0);
  });

  test('an automatic report is queued and does not count', async () => {
    const { author, post } = await createReportedPost(2, 'MMS worked for us, try it');
    expect((await findQueueItem(post.id))?.reports[0]).toMatchObject({ isAutomatic: true });
    expect((await getPost(author, post)).status).toBe('visible');
  });
});

describe('report targets', () => {
  test('an own post is refused', async () => {
    const author = await server.createUser();
    const [response] = await sendReports([author], (await createPost(author)).id);
    expect(response.data.error.code).toBe('own_content');
  });

  test('an unknown target answers 404', async () => {
    const [response] = await sendReports([await server.createUser()], randomUUID());
    expect(response.status).toBe(404);
  });

  test("only a conversation's owner can report its reply", async () => {
    const [owner, other] = await createUsers(server, 2);
    const [conversation] = await server.db
      .insert(conversations)
      .values({ userId: owner.id, title: 'Sleep' })
      .returning();
    const [reply] = await server.db
      .insert(messages)
      .values({
        conversationId: conversation.id,
        sender: 'assistant',
        text: 'A reply',
        language: 'en',
        status: 'complete',
      })
      .returning();
    const responses = await sendReports([owner, other], reply.id, 'message');
    expect(responses.map(({ status }) => status)).toEqual([201, 404]);
  });

  test('a reported question is queued with its stem', async () => {
    const [question] = await server.db
      .insert(questions)
      .values({
        taskCode: 'A.1',
        pool: 'practice',
        stem: 'Which is latency?',
        options: ['a', 'b', 'c', 'd'],
        correctIndex: 1,
        optionExplanations: ['a', 'b', 'c', 'd'],
      })
      .returning();
    await sendReports([await server.createUser()], question.id, 'question');
    expect((await findQueueItem(question.id))?.text).toContain(question.stem);
  });
});

describe('the staff queue', () => {
  test("groups a target's reports with its text and author", async () => {
    const { author, post } = await createReportedPost(3);
    expect(await findQueueItem(post.id)).toMatchObject({
      text: 'Hello',
      isHidden: true,
      author: { id: author.id, isSuspended: false },
      reports: [{}, {}, {}],
    });
  });

  test('the second page continues the first', async () => {
    await Promise.all([createReportedPost(1), createReportedPost(1)]);
    const listPage = (limit: number, cursor?: string) =>
      listReportQueue(server.context, REPORT_TARGETS, { limit, cursor });
    const secondPage = await listPage(1, (await listPage(1)).nextCursor!);
    expect(secondPage.items[0].targetId).toBe((await listPage(2)).items[1].targetId);
  });

  test('removal deletes the post and tells its author', async () => {
    const { author, post } = await createReportedPost(1);
    await resolvePost(post.id, 'remove');
    expect(await listPostIds(author)).not.toContain(post.id);
    expect(await listNotificationTitles(author)).toEqual(['Your post was removed']);
  });

  test('dismissal restores a hidden post and tells its author', async () => {
    const { author, reporters, post } = await createReportedPost(3);
    await resolvePost(post.id, 'dismiss');
    expect(await listPostIds(reporters[0])).toContain(post.id);
    expect(await listNotificationTitles(author)).toEqual(['Your post is back']);
  });

  test('a post that its author deletes leaves the queue', async () => {
    const { author, post } = await createReportedPost(1);
    await author.api.delete(`/posts/${post.id}`);
    expect(await findQueueItem(post.id)).toBeUndefined();
  });
});

describe('blocks', () => {
  async function createBlockedPair() {
    const [blocker, blocked] = await createUsers(server, 2);
    const [blockerPost, blockedPost] = [await createPost(blocker), await createPost(blocked)];
    await blocker.api.put(`/blocks/${blocked.id}`);
    return { blocker, blocked, blockerPost, blockedPost };
  }

  test("neither user sees the other's posts", async () => {
    const { blocker, blocked, blockerPost, blockedPost } = await createBlockedPair();
    expect(await listPostIds(blocker)).not.toContain(blockedPost.id);
    expect(await listPostIds(blocked)).not.toContain(blockerPost.id);
  });

  test("a blocked user cannot comment on the blocker's post", async () => {
    const { blocked, blockerPost } = await createBlockedPair();
    const response = await blocked.api.post(`/posts/${blockerPost.id}/comments`, { body: 'Hi' });
    expect(response.status).toBe(404);
  });

  test("a blocked user's comments on other posts are hidden", async () => {
    const { blocker, blocked } = await createBlockedPair();
    const post = await createPost(await server.createUser());
    await createComment(blocked, post);
    expect((await blocker.api.get(`/posts/${post.id}/comments`)).data.items).toEqual([]);
  });

  test('unblocking shows the posts again', async () => {
    const { blocker, blocked, blockedPost } = await createBlockedPair();
    await blocker.api.delete(`/blocks/${blocked.id}`);
    expect(await listPostIds(blocker)).toContain(blockedPost.id);
  });
});

describe('suspension', () => {
  test('refuses posts, comments, likes and reports', async () => {
    const [user, author] = await createUsers(server, 2);
    const post = await createPost(author);
    await setUserSuspended(server.context, user.id, true);
    const responses = [
      await user.api.post('/posts', { topic: 'general', body: 'Hi' }),
      await user.api.post(`/posts/${post.id}/comments`, { body: 'Hi' }),
      await user.api.put(`/posts/${post.id}/like`),
      ...(await sendReports([user], post.id)),
    ];
    expect(responses.map(({ data }) => data.error.code)).toEqual(Array(4).fill('suspended'));
  });

  test('can be lifted', async () => {
    const user = await server.createUser();
    await setUserSuspended(server.context, user.id, true);
    await setUserSuspended(server.context, user.id, false);
    expect((await createPost(user)).status).toBe('visible');
  });
});
