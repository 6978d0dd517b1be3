import type { Language } from '@steadykin/domain';
import { LIGHT_PALETTE } from './palette';

/** Markup that is already escaped. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Escapes interpolated text. Nested templates and arrays are kept; false, null and undefined are omitted. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}

const PRINT_STYLES = `
  @page { margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 11pt/1.4 -apple-system, Roboto, 'Segoe UI', sans-serif; color: ${LIGHT_PALETTE.text}; overflow-wrap: break-word; }
  h1 { margin: 0 0 6pt; font-size: 18pt; color: ${LIGHT_PALETTE.primary}; }
  h2 { margin: 12pt 0 4pt; font-size: 13pt; break-after: avoid; }
  p { margin: 0 0 6pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 6pt; border-bottom: 1px solid ${LIGHT_PALETTE.hairline}; text-align: start; vertical-align: top; }
  .muted { color: ${LIGHT_PALETTE.muted}; font-size: 9pt; }
  .notice { padding: 6pt 8pt; border: 1px solid ${LIGHT_PALETTE.outline}; border-radius: 6pt; }
`;

interface PrintDocument {
  /** The document's metadata title. `body` supplies the visible heading. */
  title: string;
  body: Html;
  language: Language;
  /** CSS added after the defaults. It is not escaped, so it must hold no user text. */
  styles?: string;
}

/** Returns a complete HTML document for `DocumentPrinter`. */
export function createPrintDocument({ title, body, language, styles = '' }: PrintDocument): string {
  const styleSheet: Html = { markup: `<style>${PRINT_STYLES}${styles}</style>` };
  return html`<!doctype html>
    <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleSheet}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
