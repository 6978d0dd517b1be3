import { expect, test } from 'vitest';
import { containsKeyword } from '../keywords';
import { parseFeedEntries } from '../parse-feed';
import { createRss } from './feed-server';

const FEED_URL = 'https://example.com/feed';
const ITEM = { title: 'Title', link: 'https://example.com/a' };

const parseItem = (fields: Record<string, string>) =>
  parseFeedEntries(createRss({ ...ITEM, ...fields }), FEED_URL)[0];

test('markup becomes plain text', () => {
  const description =
    '<h2>Ni&ntilde;os</h2><script>run()</script><img src=x><a href="/b">y más</a>';
  expect(parseItem({ description })?.summary).toBe('Niños y más');
});

test('a long summary is truncated without splitting a character', () => {
  const summary = parseItem({ description: '😀'.repeat(400) })?.summary;
  expect(summary).toMatch(/^(😀){299}…$/u);
});

test('an entry whose link is not HTTP is dropped', () => {
  expect(parseItem({ link: 'javascript:run()' })).toBeUndefined();
});

test.each([
  'Mon, 24 Sep 2018 22:42:40 GMT',
  'Seg, 24 Set 2018 19:42:40 -0300',
  '2018-09-25T00:42:40+02:00',
])('the date %s is read', pubDate => {
  expect(parseItem({ pubDate })?.publishedAt).toEqual(new Date('2018-09-24T22:42:40Z'));
});

test("an Atom entry takes its alternate link, resolved against the feed's URL", () => {
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Feed</title><entry><id>1</id>
    <title>Title</title><link rel="edit" href="/edit"/><link href="/story"/></entry></feed>`;
  expect(parseFeedEntries(atom, FEED_URL)).toMatchObject([{ url: 'https://example.com/story' }]);
});

test('an HTML page is malformed', () => {
  expect(() => parseFeedEntries('<html><body>Moved</body></html>', FEED_URL)).toThrow(
    /RSS or Atom/
  );
});

test.each([
  ['Nuevo DIAGNÓSTICO', 'diagnostico', true],
  ['关于自闭症的研究', '自闭症', true],
  ['أبحاث عن التوحد', 'توحد', true],
  ['Heating costs', 'eating', false],
])('%s contains keyword %s: %s', (text, keyword, expected) => {
  expect(containsKeyword(text, [keyword])).toBe(expected);
});
