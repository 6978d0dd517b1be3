import { httpUrlSchema } from '@steadykin/domain';
import { MAX_NEWS_SUMMARY_LENGTH, MAX_NEWS_TITLE_LENGTH } from '@steadykin/domain/news';
import { parseFeed } from 'feedsmith';
import { compile } from 'html-to-text';
import { DateTime } from 'luxon';
import { FeedError } from './feed-error';

const MAX_ENTRY_COUNT = 200;
const MAX_MARKUP_LENGTH = 20_000;
// RSS requires English month names, but publishers often use their own language's.
const MONTH_NAME_LOCALES = ['en', 'es', 'pt', 'fr'];
const LONE_SURROGATE = /\p{Cs}/gu;
const LEADING_WEEKDAY = /^\p{L}+\.?,\s*/u;

export interface FeedEntry {
  guid: string | undefined;
  title: string;
  summary: string;
  url: string;
  publishedAt: Date | undefined;
}

type RawEntry = Partial<Record<'guid' | 'title' | 'summary' | 'url' | 'date', string>>;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'hr', 'script', 'style'].map(selector => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'blockquote', 'td'].map(selector => ({
      selector,
      format: 'block',
    })),
  ],
});

function toPlainText(markup: string | undefined, maxLength: number): string {
  const text = convertHtml(markup?.slice(0, MAX_MARKUP_LENGTH) ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const truncated = text.length > maxLength ? `${text.slice(0, maxLength - 1).trimEnd()}…` : text;
  return truncated.replace(LONE_SURROGATE, '');
}

function parseEntryDate(text: string | undefined): Date | undefined {
  if (!text) return undefined;
  const withoutWeekday = text.replace(LEADING_WEEKDAY, '');
  const parsers = [
    () => DateTime.fromISO(text, { zone: 'utc' }),
    () => DateTime.fromRFC2822(withoutWeekday),
    ...MONTH_NAME_LOCALES.map(
      locale => () => DateTime.fromFormat(withoutWeekday, 'd MMM yyyy HH:mm:ss ZZZ', { locale })
    ),
    () => DateTime.fromJSDate(new Date(withoutWeekday)),
  ];
  for (const parseDate of parsers) {
    const date = parseDate();
    if (date.isValid && date.toMillis() > 0) return date.toJSDate();
  }
  return undefined;
}

function listRawEntries(text: string): RawEntry[] {
  const { format, feed } = parseFeed(text, { maxItems: MAX_ENTRY_COUNT });
  switch (format) {
    case 'atom':
      return (feed.entries ?? []).map(entry => ({
        guid: entry.id,
        title: entry.title?.value,
        summary: (entry.summary ?? entry.content)?.value,
        url: entry.links?.find(link => (link.rel ?? 'alternate') === 'alternate')?.href,
        date: entry.published ?? entry.updated,
      }));
    case 'rss':
      return (feed.items ?? []).map(item => ({
        guid: item.guid?.value,
        title: item.title,
        summary: item.description ?? item.content?.encoded,
        url: item.link ?? (item.guid?.value?.startsWith('http') ? item.guid.value : undefined),
        date: item.pubDate ?? item.dc?.dates?.[0],
      }));
    case 'rdf':
      return (feed.items ?? []).map(item => ({
        title: item.title,
        summary: item.description,
        url: item.link,
        date: item.dc?.dates?.[0],
      }));
    default:
      throw new Error(`format must be RSS or Atom; received ${format}`);
  }
}

function toFeedEntry(entry: RawEntry, feedUrl: string): FeedEntry[] {
  const title = toPlainText(entry.title, MAX_NEWS_TITLE_LENGTH);
  if (!title || !entry.url || !URL.canParse(entry.url, feedUrl)) return [];
  const url = new URL(entry.url, feedUrl).href;
  if (!httpUrlSchema.safeParse(url).success) return [];
  const summary = toPlainText(entry.summary, MAX_NEWS_SUMMARY_LENGTH);
  return [{ guid: entry.guid, title, summary, url, publishedAt: parseEntryDate(entry.date) }];
}

/** Returns plain text only. An entry without a title or an HTTP link is dropped. */
export function parseFeedEntries(text: string, feedUrl: string): FeedEntry[] {
  try {
    return listRawEntries(text).flatMap(entry => toFeedEntry(entry, feedUrl));
  } catch (error) {
    throw new FeedError('malformed', 'The response is not valid RSS or Atom', { cause: error });
  }
}
