import type { Language } from '@steadykin/domain';
import type { TFunction } from 'i18next';
import { createPrintDocument, html } from '../../ui/html';
import { LIGHT_PALETTE } from '../../ui/palette';
import type { ScheduleWithPhotos } from './endpoints';
import { createSymbolSvg } from './symbols';
import { getStepMarker } from './templates';

// Inline blocks, because WebKit splits flex and grid rows across pages.
const STYLES = `
  .cards { font-size: 0; }
  .card { display: inline-block; width: 31%; min-height: 68mm; margin: 1.15%; padding: 3mm; vertical-align: top; text-align: center; border: 1.5pt dashed ${LIGHT_PALETTE.outline}; border-radius: 4mm; break-inside: avoid; font-size: 13pt; font-weight: 700; line-height: 1.2; }
  .card img, .card svg { display: block; width: 100%; height: 42mm; margin: 1mm 0; object-fit: contain; }
  .marker { color: ${LIGHT_PALETTE.primary}; }
  .first_then .card { width: 47.5%; min-height: 115mm; font-size: 22pt; }
  .first_then .card img, .first_then .card svg { height: 76mm; }
`;

/** One card to cut out for each step. */
export function createCardsDocument(
  { title, kind, steps, photos }: ScheduleWithPhotos,
  t: TFunction<'visual-schedules'>,
  language: Language
): string {
  const cards = steps.map((step, index) => {
    const photoUri = step.photoId && photos[step.photoId];
    return html`<div class="card">
      <div class="marker">${getStepMarker(kind, index, t)}</div>
      ${photoUri ? html`<img src="${photoUri}" alt="" />` : { markup: createSymbolSvg(step.symbol) }}
      <div dir="auto">${step.label}</div>
      ${step.durationMin !== null && html`<div class="muted">${t('timerLength', { minutes: step.durationMin })}</div>`}
    </div>`;
  });
  const body = html`<h1>${title}</h1>
    <div class="cards ${kind}">${cards}</div>`;
  return createPrintDocument({ title, body, language, styles: STYLES });
}
