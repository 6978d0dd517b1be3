import { readContentFile } from '@steadykin/content';
import { LANGUAGES, resolveLanguage, type Language } from '@steadykin/domain';
import {
  legalDocumentNameSchema,
  legalDocumentSchema,
  type LegalDocument,
  type LegalDocumentName,
} from '@steadykin/domain/help-center';
import { Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { html } from 'hono/html';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Config } from '../../platform/config';
import { createMessageFormatter } from '../../platform/messages';
import messages from './messages.json';

const formatMessage = createMessageFormatter(messages);
const legalFileSchema = z.record(legalDocumentNameSchema, legalDocumentSchema);

export type LegalDocumentLookup = (name: LegalDocumentName, languageTag: string) => LegalDocument;

export function loadLegalDocuments(): LegalDocumentLookup {
  const filesByLanguage = Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      readContentFile(`legal/${language}.json`, legalFileSchema),
    ])
  ) as Record<Language, z.infer<typeof legalFileSchema>>;
  return (name, languageTag) => filesByLanguage[resolveLanguage(languageTag)][name];
}

function renderPage(
  { title, updatedOn, sections }: LegalDocument,
  language: Language,
  supportAddress: string | undefined
) {
  const date = DateTime.fromISO(updatedOn, { locale: language }).toLocaleString(DateTime.DATE_FULL);
  return html`<!doctype html>
    <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Steadykin</title>
        <style>
          :root {
            color-scheme: light dark;
          }
          body {
            max-width: 42rem;
            margin: 2rem auto;
            padding: 0 1rem;
            font:
              1.05rem/1.6 system-ui,
              sans-serif;
          }
          header,
          a {
            color: light-dark(#006b7a, #5cd6ee);
            font-weight: 700;
          }
        </style>
      </head>
      <body>
        <header>Steadykin</header>
        <main>
          <h1>${title}</h1>
          <p>${formatMessage('updatedOn', language, { date })}</p>
          ${sections.map(
            section =>
              html`<h2 id="${section.id}">${section.title}</h2>
                ${section.paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}`
          )}
          ${
            supportAddress &&
            html`<h2>${formatMessage('contact', language)}</h2>
              <p><a href="mailto:${supportAddress}">${supportAddress}</a></p>`
          }
        </main>
      </body>
    </html>`;
}

/** The public pages that the app stores' listings link to. */
export function createLegalPages(config: Config, getLegalDocument: LegalDocumentLookup): Hono {
  const pages = new Hono();
  for (const name of legalDocumentNameSchema.options) {
    pages.get(`/${name}`, http => {
      const language = resolveLanguage(
        http.req.query('language') ??
          accepts(http, { header: 'Accept-Language', supports: [...LANGUAGES], default: 'en' })
      );
      http.header('Vary', 'Accept-Language');
      return http.html(
        renderPage(getLegalDocument(name, language), language, config.STEADYKIN_SUPPORT_EMAIL)
      );
    });
  }
  return pages;
}
