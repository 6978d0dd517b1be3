import type { Language } from '@steadykin/domain';
import {
  computeJournalPatterns,
  JOURNAL_KINDS,
  type DateRange,
  type JournalEntry,
  type JournalKind,
} from '@steadykin/domain/journal';
import { DateTime } from 'luxon';
import type { ChartPoint } from '../../ui/charts/chart-data';
import { createPrintDocument, html, type Html } from '../../ui/html';
import { LIGHT_PALETTE } from '../../ui/palette';
import {
  createPatternCharts,
  describeEntry,
  formatWallClock,
  type JournalTranslator,
} from './journal-text';

const MAX_AXIS_LABEL_COUNT = 5;

const STYLES = `
  .charts { display: flex; flex-wrap: wrap; gap: 8pt 4%; }
  .chart { width: 48%; break-inside: avoid; font-size: 10pt; }
  section { break-inside: avoid; }
  .columns { display: flex; align-items: flex-end; gap: 1pt; height: 70pt; margin-bottom: 14pt; padding: 0 8pt; border-bottom: 1px solid ${LIGHT_PALETTE.outline}; font-size: 7pt; text-align: center; }
  .column { position: relative; flex: 1; min-width: 0; }
  .axis-label { position: absolute; top: 100%; left: 50%; transform: translateX(-50%); white-space: nowrap; }
  .column .bar { max-width: 26pt; margin: 0 auto; }
  .bar { background: ${LIGHT_PALETTE.primary}; }
  .rows td { padding: 1pt 4pt; border: 0; vertical-align: middle; font-size: 9pt; }
  .entries { font-size: 10pt; }
  .entries td:not(:last-child) { white-space: nowrap; }
  .note { white-space: pre-wrap; overflow-wrap: anywhere; font-style: italic; }
`;

export interface JournalReport {
  nickname: string;
  range: DateRange;
  /** The entries within `range`, oldest first. */
  entries: JournalEntry[];
  includesNotes: boolean;
  isComplete: boolean;
}

function getMaxValue(data: ChartPoint[]): number {
  return Math.max(1, ...data.map(({ value }) => value));
}

function renderColumns(data: ChartPoint[]): Html {
  const maxValue = getMaxValue(data);
  const labelInterval = Math.ceil(data.length / MAX_AXIS_LABEL_COUNT);
  return html`<div class="columns">
    ${data.map(
      ({ label, value }, index) =>
        html`<div class="column">
          ${value > 0 && value}
          <div class="bar" style="height: ${(56 * value) / maxValue}pt"></div>
          ${index % labelInterval === 0 && html`<span class="axis-label">${label}</span>`}
        </div>`
    )}
  </div>`;
}

function renderRows(data: ChartPoint[]): Html {
  const maxValue = getMaxValue(data);
  return html`<table class="rows">
    ${data.map(
      ({ label, value }) =>
        html`<tr>
          <td>${label}</td>
          <td style="width: 40%">
            <div class="bar" style="height: 6pt; width: ${(100 * value) / maxValue}%"></div>
          </td>
          <td>${value}</td>
        </tr>`
    )}
  </table>`;
}

function renderKind(
  report: JournalReport,
  kind: JournalKind,
  t: JournalTranslator,
  language: Language
): Html | null {
  const patterns = computeJournalPatterns(report.entries, kind, report.range);
  if (patterns.totalCount === 0) return null;
  const charts = createPatternCharts(patterns, kind, t, language)
    .filter(({ data }) => data.length > 0)
    .map(
      ({ title, sentence, data, isHorizontal }) =>
        html`<div class="chart">
          <b>${title}</b>
          <p>${sentence}</p>
          ${isHorizontal ? renderRows(data) : renderColumns(data)}
        </div>`
    );
  return html`<section>
    <h2>${t(`kinds.${kind}`)} (${patterns.totalCount})</h2>
    ${patterns.hasEnoughEntries ? html`<div class="charts">${charts}</div>` : html`<p class="muted">${t('patterns.tooFew.title')}</p>`}
  </section>`;
}

export function createReportDocument(
  report: JournalReport,
  t: JournalTranslator,
  language: Language
): string {
  const title = t('report.documentTitle', { name: report.nickname });
  const from = formatWallClock(report.range.fromDate, language, DateTime.DATE_FULL);
  const to = formatWallClock(report.range.toDate, language, DateTime.DATE_FULL);
  const rows = report.entries.map(
    entry =>
      html`<tr>
        <td>${formatWallClock(entry.localDateTime, language, DateTime.DATETIME_MED)}</td>
        <td>${t(`kinds.${entry.kind}`)}</td>
        <td>
          ${describeEntry(entry, t).map(line => html`<div>${line}</div>`)}
          ${report.includesNotes && entry.note && html`<div class="note" dir="auto">${entry.note}</div>`}
        </td>
      </tr>`
  );
  const body = html`<h1>${title}</h1>
    <p>${t('report.range', { from, to })}</p>
    <p class="muted">${t('report.disclaimer')}</p>
    ${!report.isComplete && html`<p class="notice">${t('report.incomplete')}</p>`}
    ${JOURNAL_KINDS.map(kind => renderKind(report, kind, t, language))}
    <h2>${t('report.allEntries')}</h2>
    <table class="entries">
      <thead>
        <tr>
          <th>${t('editor.date')}</th>
          <th>${t('report.kind')}</th>
          <th>${t('report.details')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
  return createPrintDocument({ title, body, language, styles: STYLES });
}
