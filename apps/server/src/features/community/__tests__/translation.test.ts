import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  startScriptedChatServer,
  type ScriptedReply,
} from '../../../../../../test/server/scripted-chat-server';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { translations } from '../tables';
import { createComment, createPost } from './helpers';

const body = 'Mi hijo durmió toda la noche por primera vez';

function requestTranslation({ api }: TestUser, path: string, language = 'en') {
  return api.post(`${path}/translations`, { language });
}

describe('with a chat server', async () => {
  const chatServer = await startScriptedChatServer();
  const server = useTestServer({
    environment: { STEADYKIN_CHAT_URL: chatServer.url, STEADYKIN_CHAT_TIMEOUT_MS: '1500' },
  });
  beforeEach(() => {
    chatServer.requests.length = 0;
    chatServer.script = () => ({ deltas: ['My son ', 'slept.'] });
  });
  afterAll(() => chatServer.close());

  test('a post is translated once per language', async () => {
    const user = await server.createUser();
    const path = `/posts/${(await createPost(user, { body })).id}`;
    await requestTranslation(user, path);
    const { data } = await requestTranslation(await server.createUser(), path);
    await requestTranslation(user, path, 'fr');
    expect(data).toEqual({ language: 'en', text: 'My son slept.' });
    expect(chatServer.requests).toHaveLength(2);
  });

  test("a comment's text is sent as the user message", async () => {
    const user = await server.createUser();
    const comment = await createComment(user, await createPost(user), body);
    await requestTranslation(user, `/comments/${comment.id}`);
    expect(chatServer.requests[0].messages.at(-1)).toEqual({ role: 'user', content: body });
  });

  test.each<[string, ScriptedReply]>([
    ['timed-out', { deltas: ['My son'], ending: 'stall' }],
    ['truncated', { deltas: ['My son'], ending: 'length' }],
    ['cut-off', { deltas: ['My son'], ending: 'cut' }],
    ['blank', { deltas: [' '] }],
    ['refused', { status: 500 }],
  ])('a %s translation fails and is not stored', async (_name, reply) => {
    chatServer.script = () => reply;
    const user = await server.createUser();
    const post = await createPost(user, { body });
    const { data } = await requestTranslation(user, `/posts/${post.id}`);
    expect(data.error.code).toBe('translation_failed');
    expect(await server.db.$count(translations, eq(translations.sourceId, post.id))).toBe(0);
  });

  test('deleting a post deletes its translations', async () => {
    const user = await server.createUser();
    const post = await createPost(user, { body });
    await requestTranslation(user, `/posts/${post.id}`);
    await user.api.delete(`/posts/${post.id}`);
    expect(await server.db.$count(translations, eq(translations.sourceId, post.id))).toBe(0);
  });
});

describe('with no translator', () => {
  const server = useTestServer();

  test('the request fails', async () => {
    const user = await server.createUser();
    const post = await createPost(user, { body });
    const { data } = await requestTranslation(user, `/posts/${post.id}`);
    expect(data.error.code).toBe('translation_failed');
  });
});
