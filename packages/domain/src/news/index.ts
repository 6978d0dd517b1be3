import { z } from 'zod';
import {
  createSingleLineSchema,
  createTextSchema,
  httpUrlSchema,
  idSchema,
  instantSchema,
} from '../primitives';

export const MAX_NEWS_TITLE_LENGTH = 300;
export const MAX_NEWS_SUMMARY_LENGTH = 600;

export const newsItemInputSchema = z.object({
  title: createSingleLineSchema(1, MAX_NEWS_TITLE_LENGTH),
  summary: createTextSchema(0, MAX_NEWS_SUMMARY_LENGTH),
  sourceName: createSingleLineSchema(1, 120),
  url: httpUrlSchema,
  /** Members do not see an item before this time. */
  publishedAt: instantSchema,
});

export const newsItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  summary: z.string(),
  sourceName: z.string(),
  url: z.string(),
  publishedAt: instantSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsFeedInputSchema = z.object({
  /** Shown as the source of the feed's items. */
  name: createSingleLineSchema(1, 120),
  url: httpUrlSchema,
  /** When not empty, only entries whose title or summary contains one of these are imported. */
  keywords: z.array(createSingleLineSchema(2, 60)).max(30),
  isEnabled: z.boolean(),
});
export type NewsFeedInput = z.infer<typeof newsFeedInputSchema>;

export const FEED_ERROR_CODES = [
  'blocked_address',
  'gone',
  'http_error',
  'malformed',
  'timeout',
  'too_large',
  'unreachable',
] as const;
export type FeedErrorCode = (typeof FEED_ERROR_CODES)[number];

/** Offered to staff and never enabled by default. Neither the URLs nor reuse terms are verified. */
export const SUGGESTED_NEWS_FEEDS: Omit<NewsFeedInput, 'isEnabled'>[] = [
  {
    name: 'The Transmitter (Spectrum)',
    url: 'https://www.thetransmitter.org/spectrum/feed/',
    keywords: [],
  },
  {
    name: 'ScienceDaily',
    url: 'https://www.sciencedaily.com/rss/mind_brain/autism.xml',
    keywords: ['autism', 'autistic'],
  },
  { name: 'Autism Spectrum News', url: 'https://autismspectrumnews.org/feed', keywords: [] },
  {
    name: 'Child Mind Institute',
    url: 'https://childmind.org/feed/',
    keywords: ['autism', 'autistic'],
  },
  { name: 'Autismo España', url: 'https://autismo.org.es/feed/', keywords: [] },
];
