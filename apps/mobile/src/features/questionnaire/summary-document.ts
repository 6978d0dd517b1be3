import type { Language } from '@steadykin/domain';
import type { QuestionnaireResult } from '@steadykin/domain/questionnaire';
import type { TFunction } from 'i18next';
import { createPrintDocument, html } from '../../ui/html';
import { getHeadline, getScoreText } from './result-text';

// Tight enough for twenty rows to fit one page of Letter or A4 in every language.
const ONE_PAGE_STYLES = `
  body { font-size: 9.5pt; line-height: 1.3; }
  th, td { padding: 2pt 6pt; }
  th { white-space: nowrap; }
  table { margin-bottom: 8pt; }
  .concern { font-weight: bold; }
`;

interface SummaryOptions {
  t: TFunction<'questionnaire'>;
  language: Language;
  formattedDate: string;
}

export function createSummaryDocument(
  result: QuestionnaireResult,
  { t, language, formattedDate }: SummaryOptions
): string {
  const rows = result.items.map((item, index) => {
    const isConcern = result.answers[index] === item.concernAnswer;
    return html`<tr class="${isConcern && 'concern'}">
      <td>${index + 1}</td>
      <td>${item.text}</td>
      <td>${t(result.answers[index] ? 'summary.yes' : 'summary.no')}</td>
      <td>${isConcern && '●'}</td>
    </tr>`;
  });
  const title = t('summary.documentTitle');
  const body = html`
    <h1>${title}</h1>
    <p>${t('summary.childName')} ______________________________ · ${formattedDate}</p>
    <h2>${getHeadline(result, t)}</h2>
    <p>${getScoreText(result, t)} · ${t('summary.bands')}</p>
    ${result.hasSkillLoss && html`<p class="notice concern">${t('summary.skillLoss')}</p>`}
    <p class="notice">${t('disclaimer')}</p>
    <table>
      <tr>
        <th></th>
        <th>${t('summary.question')}</th>
        <th>${t('summary.answer')}</th>
        <th>${t('summary.followUp')}</th>
      </tr>
      ${rows}
    </table>
    <p class="muted">${t('source')}</p>
  `;
  return createPrintDocument({ title, body, language, styles: ONE_PAGE_STYLES });
}
