import { screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  FakeApiError,
  pressControl,
  renderScreen,
  reportNetworkState,
} from '../../../../../test/app/component';

const STALE_TEXT = "We couldn't update this. You're seeing what's saved.";
const EMPTY_PAGE = { items: [], nextCursor: null };
const HOME = { tip: null, upcomingTips: [], continueCard: null, news: [] };
const ROUTES = {
  'GET /home': HOME,
  'GET /path-steps': EMPTY_PAGE,
  'GET /flashcards': EMPTY_PAGE,
  'GET /flashcards/states': EMPTY_PAGE,
  'GET /saved-resources': EMPTY_PAGE,
};

function failRequest(): never {
  throw new FakeApiError(503, 'internal_error');
}

/** Caches the screen's data, then restarts the app against a server that fails `route`. */
async function openWithFailingRoute(path: string, route: string) {
  const firstRun = await renderScreen(path, { routes: ROUTES });
  await waitFor(() => expect(firstRun.api.requests.map(request => request.route)).toContain(route));
  await waitFor(() => expect(screen.queryByTestId('skeleton')).toBeNull());
  await closeApp();
  return renderScreen(path, { routes: { ...ROUTES, [route]: failRequest } });
}

test.each([
  ['', 'GET /home'],
  ['rbt/path', 'GET /path-steps'],
  ['rbt/flashcards', 'GET /flashcards'],
  ['saved-resources', 'GET /saved-resources'],
])('the screen at "/%s" marks its cached data when %s fails', async (path, route) => {
  await openWithFailingRoute(path, route);
  expect(await screen.findByText(STALE_TEXT)).toBeOnTheScreen();
});

test('a successful retry removes the notice', async () => {
  const { api } = await openWithFailingRoute('rbt/path', 'GET /path-steps');
  await screen.findByText(STALE_TEXT);
  api.routes['GET /path-steps'] = EMPTY_PAGE;
  await pressControl('Retry');
  await waitFor(() => expect(screen.queryByText(STALE_TEXT)).toBeNull());
});

test('the notice is not shown offline', async () => {
  await openWithFailingRoute('rbt/path', 'GET /path-steps');
  await screen.findByText(STALE_TEXT);
  await reportNetworkState(false);
  await waitFor(() => expect(screen.queryByText(STALE_TEXT)).toBeNull());
});
