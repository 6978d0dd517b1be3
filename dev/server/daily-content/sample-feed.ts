import { generateRssFeed } from 'feedsmith';

const MS_PER_HOUR = 60 * 60 * 1000;

/** They describe the News Hub itself, so that none can be taken for a real story. */
const SAMPLE_ARTICLES = [
  {
    slug: 'sleep',
    ageHours: 2,
    title: 'Sample: how a story about sleep would look here',
    summary:
      'This is a sample, not real news. People who chose sleep as an interest get one alert for a story like this.',
  },
  {
    slug: 'school',
    ageHours: 7,
    title: 'Sample: a school story with a longer headline that runs onto a second line',
    summary:
      'This is a sample, not real news. Steadykin keeps only the headline, a short summary, the source, and the link.',
  },
  {
    slug: 'feeds',
    ageHours: 27,
    title: 'Sample: where real stories come from',
    summary:
      'This is a sample, not real news. Staff add news feeds in Admin, and new stories appear within about half an hour.',
  },
  {
    slug: 'ejemplo',
    ageHours: 52,
    title: 'Ejemplo: así se vería una noticia en español',
    summary: 'Esto es un ejemplo, no una noticia real. Los acentos y la ñ se muestran sin cambios.',
  },
  {
    slug: 'missing-page',
    ageHours: 80,
    title: 'Sample: a story whose page is gone',
    summary:
      'This is a sample, not real news. When a page cannot be shown, the reader gives this summary and a link.',
  },
];

export function createSampleFeed(publicUrl: string): string {
  return generateRssFeed({
    title: 'Sample feed',
    link: publicUrl,
    description: 'Sample articles for development',
    items: SAMPLE_ARTICLES.map(({ slug, ageHours, title, summary }) => ({
      title,
      description: summary,
      link: `${publicUrl}/dev/news/${slug}`,
      guid: { value: slug, isPermaLink: false },
      pubDate: new Date(Date.now() - ageHours * MS_PER_HOUR),
    })),
  });
}

export function renderSampleArticle(slug: string): string | undefined {
  const article = SAMPLE_ARTICLES.find(candidate => candidate.slug === slug);
  if (!article || slug === 'missing-page') return undefined;
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${article.title}</title>
    <body style="margin: 20px; font: 18px/1.5 Georgia, serif; color: #171D1E; background: #FFF">
    <p style="font: bold 13px sans-serif; color: #6B4A00">SAMPLE PUBLISHER</p>
    <h1 style="font-size: 26px; line-height: 1.2">${article.title}</h1><p>${article.summary}</p>
    <p>A real article opens here as its publisher made it. The page cannot see your account.</p>`;
}
