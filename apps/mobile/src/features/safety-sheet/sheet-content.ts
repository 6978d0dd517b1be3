import type { Language } from '@steadykin/domain';
import type { ChildProfile } from '@steadykin/domain/child-profiles';
import type { SafetyContact, SafetySheet } from '@steadykin/domain/safety-sheet';
import type { TFunction } from 'i18next';
import { createPrintDocument, html } from '../../ui/html';
import type { IconName } from '../../ui/Icon';
import { LIGHT_PALETTE } from '../../ui/palette';

const SECTION_ICONS = {
  likelyLocations: 'map-marker-outline',
  communication: 'message-text-outline',
  sensitivities: 'alert-outline',
  calmingStrategies: 'heart-outline',
  medicalNeeds: 'medical-bag',
  interests: 'star-outline',
} as const satisfies Record<string, IconName>;

type SectionId = keyof typeof SECTION_ICONS;

/** What the screen and the printed page both show. */
export interface SheetContent {
  name: string;
  /** The nickname, age and appearance, where known. */
  summaryLines: string[];
  photoDataUri: string | null;
  contacts: SafetyContact[];
  /** The filled sections, most urgent first. */
  sections: { id: SectionId; icon: IconName; title: string; text: string }[];
}

export function createSheetContent(
  profile: ChildProfile,
  sheet: SafetySheet | undefined,
  ageText: string | undefined,
  t: TFunction<'safety-sheet'>
): SheetContent {
  const texts = { ...profile, likelyLocations: '', medicalNeeds: '', ...sheet };
  const name = sheet?.fullName || profile.nickname;
  const nicknameLine = name === profile.nickname ? '' : t('goesBy', { name: profile.nickname });
  return {
    name,
    summaryLines: [nicknameLine, ageText ?? '', sheet?.appearance ?? ''].filter(Boolean),
    photoDataUri: sheet?.photoDataUri ?? null,
    contacts: sheet?.contacts ?? [],
    sections: (Object.keys(SECTION_ICONS) as SectionId[])
      .filter(id => texts[id])
      .map(id => ({ id, icon: SECTION_ICONS[id], title: t(`sections.${id}`), text: texts[id] })),
  };
}

const STYLES = `
  body { padding: 0 1pt; font-size: 12pt; line-height: 1.3; overflow-wrap: anywhere; }
  .banner { padding: 6pt 12pt; border-radius: 6pt; background: ${LIGHT_PALETTE.primary}; color: ${LIGHT_PALETTE.onPrimary}; font-size: 15pt; font-weight: 700; }
  header { display: flex; gap: 14pt; margin: 12pt 0; }
  header img { width: 52mm; height: 58mm; flex: none; object-fit: contain; }
  h1 { font-size: 22pt; line-height: 1.15; color: inherit; }
  h2 { margin: 0 0 2pt; font-size: 12pt; color: ${LIGHT_PALETTE.primary}; }
  .contacts { padding: 6pt 10pt; border: 2pt solid ${LIGHT_PALETTE.urgent}; border-radius: 6pt; font-size: 13pt; }
  .contacts h2 { color: ${LIGHT_PALETTE.urgent}; }
  .sections { display: flex; flex-wrap: wrap; gap: 8pt; margin: 8pt 0; }
  section { flex: 1 1 45%; padding: 6pt 10pt; border: 1px solid ${LIGHT_PALETTE.outline}; border-radius: 6pt; font-size: 11pt; }
`;

// Above this much text the sheet needs smaller type to stay on one page.
const MAX_FULL_SIZE_TEXT_LENGTH = 900;
const COMPACT_STYLES = `
  body, section { font-size: 9.5pt; line-height: 1.25; }
  h1 { font-size: 16pt; }
  h2, .contacts { font-size: 10.5pt; }
`;

export function createSheetDocument(
  content: SheetContent,
  t: TFunction<'safety-sheet'>,
  language: Language
): string {
  const { name, summaryLines, photoDataUri, contacts, sections } = content;
  const body = html`<div class="banner">${t('title')}</div>
    <header>
      ${photoDataUri && html`<img src="${photoDataUri}" alt="" />`}
      <div>
        <h1>${name}</h1>
        ${summaryLines.map(line => html`<p dir="auto">${line}</p>`)}
        <p><b>${t('approach')}</b></p>
      </div>
    </header>
    ${
      contacts.length > 0 &&
      html`<div class="contacts">
        <h2>${t('contacts')}</h2>
        ${contacts.map(contact => html`<div><bdi>${contact.name}</bdi> · <b dir="ltr">${contact.phone}</b></div>`)}
      </div>`
    }
    <div class="sections">
      ${sections.map(
        ({ title, text }) =>
          html`<section>
            <h2>${title}</h2>
            <div dir="auto">${text}</div>
          </section>`
      )}
    </div>
    <p class="notice"><b>${t('searchAdvice')}</b></p>`;
  const textLength = [...summaryLines, ...sections.map(({ text }) => text)].join('').length;
  const styles = textLength > MAX_FULL_SIZE_TEXT_LENGTH ? STYLES + COMPACT_STYLES : STYLES;
  return createPrintDocument({ title: `${t('title')}: ${name}`, body, language, styles });
}
