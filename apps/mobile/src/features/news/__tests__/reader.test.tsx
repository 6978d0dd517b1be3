import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../../../test/app/component';

const ITEM = {
  id: 'story',
  title: 'A headline',
  summary: 'A summary',
  sourceName: 'A source',
  url: 'https://example.com/story',
  publishedAt: '2027-01-01T00:00:00.000Z',
};

async function renderWebViewProps() {
  await renderScreen('news/story', { routes: { 'GET /news/story': ITEM } });
  return (await screen.findByTestId('native-web-view')).props;
}

test('the page gets no token and no bridge', async () => {
  const props = await renderWebViewProps();
  expect(props.source).toEqual({ uri: ITEM.url });
  expect(Object.keys(props).filter(name => /^(onMessage|injected)/.test(name))).toEqual([]);
});

test('a page that fails gives the summary and a link', async () => {
  const { onHttpError } = await renderWebViewProps();
  await act(async () => onHttpError());
  expect(screen.getByText(ITEM.summary)).toBeOnTheScreen();
  expect(screen.getByLabelText('Open in browser')).toBeOnTheScreen();
});
