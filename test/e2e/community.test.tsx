import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  createAccount,
  dropNextResponse,
  launchApp,
  openDeepLink,
  pressControl,
  queryDatabase,
  restartApp,
  setOnline,
  typeText,
} from '../app/e2e';

type Account = Awaited<ReturnType<typeof createAccount>>;

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

function createUniqueText(): string {
  return `note${randomUUID().replaceAll('-', '')}`;
}

async function createPost({ api }: Account) {
  return (await api.post('/posts', { topic: 'general', body: createUniqueText() })).data;
}

async function writePost(body: string): Promise<void> {
  await pressControl('New post');
  await pressControl('I agree');
  await typeText('Your post', body);
}

async function deleteOpenPost(): Promise<void> {
  await pressControl('Post options');
  await pressControl('Delete');
  await pressControl('Delete');
}

function listStoredPosts({ user }: Account) {
  return queryDatabase('select * from posts where author_id = $1', [user.id]);
}

function waitForStoredPosts(account: Account, expectedPosts: object[]) {
  return waitFor(async () => expect(await listStoredPosts(account)).toMatchObject(expectedPosts));
}

test('acceptance check 7: a deleted post is in neither the feed nor search', async () => {
  const account = await createAccount();
  const body = createUniqueText();
  await launchApp({ account, path: 'community' });
  await writePost(body);
  await pressControl('Publish');
  await waitForStoredPosts(account, [{ body }]);

  await pressControl(body);
  await deleteOpenPost();
  await waitForStoredPosts(account, [{ status: 'deleted' }]);
  await screen.findAllByTestId('post-preview');
  expect(screen.queryByText(body)).not.toBeOnTheScreen();
  await typeText('Search posts', body);
  expect(await screen.findByText('No posts found')).toBeOnTheScreen();
});

test('acceptance check 8: a third report hides a post', async () => {
  const author = await createAccount();
  const post = await createPost(author);
  for (const { api } of [await createAccount(), await createAccount()])
    await api.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });

  await launchApp({ account: await createAccount(), path: `posts/${post.id}` });
  await pressControl('Post options');
  await pressControl('Report');
  await pressControl('Is spam or an ad');
  await pressControl('Send report');
  await waitForStoredPosts(author, [{ status: 'hidden' }]);

  await launchApp({ account: author, path: `posts/${post.id}` });
  expect(await screen.findByText(/^Pending review/)).toBeOnTheScreen();
});

test('an offline post with a photo, a comment and a like survives a restart and arrives once', async () => {
  const account = await createAccount();
  const body = createUniqueText();
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ assets: [{ base64: PNG_BASE64, type: 'image/png' }] });
  await launchApp({ account, path: 'community' });
  await setOnline(false);
  await writePost(body);
  await pressControl('Add photo');
  await pressControl('Publish');
  await pressControl(body);
  await pressControl('Like (0)');
  await typeText('Write a comment', 'One more detail');
  await pressControl('Send comment');
  await screen.findByText('One more detail');

  await restartApp('community');
  await screen.findByText(body);
  expect(screen.getByText("Sends when you're back online")).toBeOnTheScreen();
  await setOnline(true);
  await waitForStoredPosts(account, [
    { body, image_key: expect.any(String), like_count: 1, comment_count: 1 },
  ]);
});

test('a post whose response was lost exists once and stays on screen', async () => {
  const account = await createAccount();
  const body = createUniqueText();
  await launchApp({ account, path: 'community' });
  await writePost(body);
  dropNextResponse('POST /api/posts');
  await pressControl('Publish');
  await screen.findByText(/^Not sent yet/);
  await waitFor(() => expect(screen.queryByText(/^Not sent|^Sending/)).not.toBeOnTheScreen());
  expect(screen.getAllByText(body)).toHaveLength(1);
  expect(await listStoredPosts(account)).toHaveLength(1);
});

test('a post deleted offline stays deleted through a restart, a sync and going offline again', async () => {
  const account = await createAccount();
  const post = await createPost(account);
  async function expectPostAbsentFromFeed(): Promise<void> {
    await screen.findAllByTestId('post-preview');
    expect(screen.queryByText(post.body)).not.toBeOnTheScreen();
  }
  await launchApp({ account, path: 'community' });
  await screen.findByText(post.body);
  await setOnline(false);
  await pressControl(post.body);
  await deleteOpenPost();

  await restartApp('community');
  await expectPostAbsentFromFeed();
  await setOnline(true);
  await waitForStoredPosts(account, [{ status: 'deleted' }]);
  await setOnline(false);
  await restartApp('community');
  await expectPostAbsentFromFeed();
});

test('a blocked author leaves the feed and can be unblocked', async () => {
  const post = await createPost(await createAccount({ displayName: 'Morgan' }));
  await launchApp({ account: await createAccount(), path: 'community' });
  await typeText('Search posts', post.body);
  await pressControl(post.body);
  await pressControl('Post options');
  await pressControl('Block Morgan');
  await pressControl('Block');
  await screen.findByText('No posts found');

  await openDeepLink('blocked-users');
  await pressControl('Unblock Morgan');
  await pressControl('Go to Community');
  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});
