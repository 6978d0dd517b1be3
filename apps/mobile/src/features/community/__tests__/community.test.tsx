import type { Post } from '@steadykin/domain/community';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordCounts } from '../../../../../../bench/record-counts';
import {
  FakeApiError,
  pressControl,
  renderScreen,
  reportNetworkState,
  TEST_USER,
  typeText,
} from '../../../../../../test/app/component';
import * as listModule from '../../../ui/List';

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

function createPost(fields: Partial<Post> = {}): Post {
  return {
    id: '22222222-2222-4222-8222-222222222222',
    authorId: '33333333-3333-4333-8333-333333333333',
    authorName: 'Maya',
    authorRole: 'caregiver',
    topic: 'sleep',
    body: 'She slept all night',
    language: 'en',
    imageUrl: null,
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    status: 'visible',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

const createPage = (...items: Post[]) => ({ items, nextCursor: null });
const SPANISH_POST = createPost({ body: 'Durmió toda la noche', language: 'es' });

async function publishPost(body: string): Promise<void> {
  await pressControl('New post');
  await pressControl('I agree');
  await typeText('Your post', body);
  await pressControl('Publish');
}

test('each text takes its own direction', async () => {
  const arabicPost = createPost({ id: 'arabic', body: 'نام الليل كله', language: 'ar' });
  await renderScreen('community', {
    routes: { 'GET /posts': createPage(arabicPost, createPost()) },
  });
  expect(await screen.findByText(arabicPost.body)).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('She slept all night')).toHaveStyle({ writingDirection: 'ltr' });
});

test('a translation is marked and can be switched back', async () => {
  await renderScreen('community', {
    routes: {
      'GET /posts': createPage(SPANISH_POST),
      [`POST /posts/${SPANISH_POST.id}/translations`]: { language: 'en', text: 'He slept' },
    },
  });
  await pressControl('Translate');
  await screen.findByText('He slept');
  expect(screen.getByText('Machine translation')).toBeOnTheScreen();
  await pressControl('Show original');
  expect(screen.getByText(SPANISH_POST.body)).toBeOnTheScreen();
});

test('a failed translation shows the original and a toast', async () => {
  await renderScreen('community', { routes: { 'GET /posts': createPage(SPANISH_POST) } });
  await pressControl('Translate');
  await screen.findByText(/couldn't translate/);
  expect(screen.getByText(SPANISH_POST.body)).toBeOnTheScreen();
});

test('over-long text gets a message and stays in the field', async () => {
  const body = 'a'.repeat(5001);
  await renderScreen('community', { routes: { 'GET /posts': createPage() } });
  await publishPost(body);
  await screen.findByText('Use at most 5000 characters.');
  expect(screen.getByDisplayValue(body)).toBeOnTheScreen();
});

test('a rejected post says why and can be edited', async () => {
  const rejectPost = () => {
    throw new FakeApiError(400, 'invalid_photo');
  };
  await renderScreen('community', {
    routes: { 'GET /posts': createPage(), 'POST /posts': rejectPost },
  });
  await publishPost('Look at this');
  await screen.findByText(/^Not sent\. We can't open that file/);
  await pressControl('Edit');
  expect(await screen.findByDisplayValue('Look at this')).toBeOnTheScreen();
});

test('posting too fast keeps the post queued with a message', async () => {
  const deferPost = () => {
    throw new FakeApiError(429, 'rate_limited');
  };
  await renderScreen('community', {
    routes: { 'GET /posts': createPage(), 'POST /posts': deferPost },
  });
  await publishPost('One more thing');
  await screen.findByText(/posting very fast/);
  expect(screen.getByText('One more thing')).toBeOnTheScreen();
});

test('a post that sounds like a crisis is sent, and its author sees the crisis card', async () => {
  const { api } = await renderScreen('community', { routes: { 'GET /posts': createPage() } });
  await publishPost('My son is missing and I cannot find him anywhere');
  expect(await screen.findByLabelText(/^Call /)).toBeOnTheScreen();
  await waitFor(() => expect(api.requests.map(({ route }) => route)).toContain('POST /posts'));
});

test('a feed response that predates a deletion does not restore the post', async () => {
  const post = createPost({ authorId: TEST_USER.id });
  const { api } = await renderScreen('community', {
    routes: { 'GET /posts': createPage(post), [`DELETE /posts/${post.id}`]: {} },
  });
  await screen.findByText(post.body);
  await reportNetworkState(false);
  await pressControl('Post options');
  await pressControl('Delete');
  await pressControl('Delete');

  let sendStaleFeed: (page: object) => void;
  api.routes['GET /posts'] = () => new Promise(resolve => (sendStaleFeed = resolve));
  await reportNetworkState(true);
  await waitFor(() =>
    expect(api.requests.map(({ route }) => route)).toContain(`DELETE /posts/${post.id}`)
  );
  await act(async () => sendStaleFeed(createPage(post, { ...SPANISH_POST, id: 'other' })));
  await screen.findByText(SPANISH_POST.body);
  expect(screen.queryByText(post.body)).not.toBeOnTheScreen();
});

test("a blocked author's post leaves the cached feed without a refetch", async () => {
  const post = createPost();
  const otherPost = { ...SPANISH_POST, id: 'other', authorId: 'other' };
  const { api } = await renderScreen('community', {
    routes: { 'GET /posts': createPage(otherPost, post), [`PUT /blocks/${post.authorId}`]: {} },
  });
  await screen.findByText(post.body);
  delete api.routes['GET /posts'];
  await pressControl('Post options');
  await pressControl('Block Maya');
  await pressControl('Block');
  await screen.findByText(otherPost.body);
  await waitFor(() => expect(screen.queryByText(post.body)).toBeNull());
});

test('a keystroke in the search field renders no list', async () => {
  const listSpy = jest.spyOn(listModule, 'List');
  await renderScreen('community', { routes: { 'GET /posts': createPage(createPost()) } });
  await screen.findByText('She slept all night');
  const renderCount = listSpy.mock.calls.length;
  fireEvent.changeText(screen.getByLabelText('Search posts'), 's');
  expect(renderCount).toBeGreaterThan(0);
  expect(listSpy).toHaveBeenCalledTimes(renderCount);
});

test('"Show all posts" clears the search field', async () => {
  await renderScreen('community', { routes: { 'GET /posts': createPage() } });
  await typeText('Search posts', 'kite');
  await pressControl('Show all posts');
  expect(screen.queryByDisplayValue('kite')).not.toBeOnTheScreen();
});

test('scrolling 2,000 posts keeps the number of mounted rows level', async () => {
  const posts = Array.from({ length: 2000 }, (_, index) =>
    createPost({ id: String(index), body: `Post ${index}` })
  );
  await renderScreen('community', { routes: { 'GET /posts': createPage(...posts) } });
  await screen.findByText('Post 0');

  // FlashList mounts rows ahead in proportion to the scroll velocity, which it times with
  // `Date.now`. A controlled clock fixes that velocity at 4 px/ms on any machine.
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const mountedRowCounts: number[] = [];
  for (let offsetY = 0; !screen.queryByText('Post 1999'); offsetY += 40_000) {
    expect(mountedRowCounts.length).toBeLessThan(20);
    nowMs += 10_000;
    await act(async () =>
      fireEvent.scroll(screen.getByTestId('feed'), {
        nativeEvent: {
          contentOffset: { x: 0, y: offsetY },
          contentSize: { width: 400, height: offsetY + 40_000 },
          layoutMeasurement: { width: 400, height: 900 },
        },
      })
    );
    mountedRowCounts.push(screen.getAllByTestId('post-preview').length);
  }
  const max = Math.max(...mountedRowCounts);
  recordCounts({ first: mountedRowCounts[0]!, max, last: mountedRowCounts.at(-1)! });
  expect(max).toBeLessThanOrEqual(30);
});
