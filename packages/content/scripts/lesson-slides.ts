import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { VideoCategory } from '@steadykin/domain/videos';
import type { Lesson, Slide } from '@steadykin/domain/videos/lessons';

export const SLIDE_SIZE = { width: 960, height: 540 };

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const GLYPHS = require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`) as Record<
  string,
  number
>;

const CATEGORY_COLORS: Record<VideoCategory, { strong: string; soft: string; ground: string }> = {
  communication: { strong: '#006B7A', soft: '#B5E0E8', ground: '#E6F5F7' },
  social: { strong: '#7A5200', soft: '#FBDF9F', ground: '#FFF6E0' },
  daily_living: { strong: '#1B6B45', soft: '#BBE5CC', ground: '#E9F7EF' },
  emotional: { strong: '#434B8F', soft: '#CDD1F0', ground: '#EEF0FB' },
};

const PEOPLE_COLORS = [
  { skin: '#8D5A3B', hair: '#2B1B14' },
  { skin: '#F0C29B', hair: '#7A4423' },
  { skin: '#C68A5E', hair: '#1F1A1C' },
] as const;

const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { width: 960px; height: 540px; padding: 36px 48px 40px; display: flex; flex-direction: column;
    gap: 24px; overflow: hidden; background: var(--ground); color: #171D1E; font: 42px/1.2 Text; }
  h1 { font-size: 52px; color: var(--strong); }
  i { font: normal 1em/1 Icons; }
  main { flex: 1; display: flex; align-items: center; justify-content: center; gap: 20px; }
  .card { flex: 1; max-width: 340px; height: 340px; padding: 32px 12px 0; border-radius: 32px;
    background: #FFF; text-align: center; font-size: 40px; }
  .disc { display: grid; place-items: center; width: 170px; height: 170px; margin: 0 auto 20px;
    border-radius: 50%; background: var(--soft); color: var(--strong); font-size: 112px; }
  .arrow { margin: 0 -12px; color: var(--strong); font-size: 48px; }
  .quote { flex: 1; height: 340px; padding: 32px; border-radius: 32px; background: #FFF; color: #4A575A; }
  .quote.preferred { background: var(--strong); color: #FFF; font-size: 48px; }
  .quote p { margin-bottom: 24px; font-size: 36px; }
  .bubbles { flex: 1; display: flex; flex-direction: column; gap: 28px; }
  .bubble { padding: 22px 30px; border-radius: 36px 36px 36px 4px; align-self: flex-start;
    background: var(--strong); color: #FFF; }
  .bubble.child { border-radius: 36px 36px 4px; align-self: flex-end; background: #FFF; color: inherit; }
  .scene { display: flex; align-items: flex-end; justify-content: center; }
  .scene .disc { width: 300px; height: 300px; margin: 0 8px 70px; background: #FFF; font-size: 200px; }
  .person { flex: none; align-self: flex-end; }
  .ground { position: absolute; z-index: -1; inset: 440px -160px -220px; border-radius: 50%; background: var(--soft); }`;

function createFontFace(family: string, modulePath: string): string {
  const data = readFileSync(require.resolve(modulePath), 'base64');
  return `@font-face { font-family: ${family}; font-weight: 100 900; src: url(data:font/ttf;base64,${data}); }`;
}

/** The page into whose body each slide is written. */
export function createSlideDocument(): string {
  const textFont = createFontFace(
    'Text',
    '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf'
  );
  const iconFont = createFontFace('Icons', `${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`);
  return `<!doctype html><meta charset="utf-8"><style>${textFont}${iconFont}${STYLES}</style>`;
}

function drawIcon(name: string): string {
  const codePoint = GLYPHS[name];
  if (!codePoint) throw new Error(`icon must be a Material Design icon name; received ${name}`);
  return `<i>${String.fromCodePoint(codePoint)}</i>`;
}

function drawPerson(age: 'adult' | 'child', lessonIndex: number): string {
  const { skin, hair } = PEOPLE_COLORS[lessonIndex % PEOPLE_COLORS.length] ?? PEOPLE_COLORS[0];
  const isAdult = age === 'adult';
  const shirt = isAdult ? 'var(--strong)' : '#E07A5F';
  const hasLongHair = isAdult === (lessonIndex % 2 === 0);
  return `<svg class="person" viewBox="0 0 120 230" height="${isAdult ? 370 : 260}">
    ${hasLongHair ? `<rect x="22" y="10" width="76" height="84" rx="34" fill="${hair}"/>` : ''}
    <path d="M46 160v58M74 160v58" stroke="#2D3250" stroke-width="22" stroke-linecap="round"/>
    <path d="M32 102 14 152M88 102l18 50" stroke="${skin}" stroke-width="15" stroke-linecap="round"/>
    <rect x="52" y="70" width="16" height="24" fill="${skin}"/>
    <path d="M20 118q4-32 30-32q10 10 20 0q26 0 30 32l-12 4v46H32v-46z" fill="${shirt}"/>
    <circle cx="60" cy="48" r="31" fill="${skin}"/>
    <path d="M27 48C22 2 98 2 93 48 82 42 74 34 70 27 60 38 42 42 27 48z" fill="${hair}"/>
    <g fill="#171D1E"><circle cx="49" cy="52" r="3"/><circle cx="71" cy="52" r="3"/></g>
    <path d="M52 64q8 7 16 0" fill="none" stroke="#171D1E" stroke-width="2.5" stroke-linecap="round"/>
  </svg>`;
}

function drawSlideContent(slide: Slide, lessonIndex: number): string {
  switch (slide.layout) {
    case 'comparison':
      return `<div class="quote"><p>${drawIcon('close')} Instead of</p>${slide.before}</div>
        <div class="quote preferred"><p>${drawIcon('check')} Try</p>${slide.after}</div>`;
    case 'dialogue':
      return `${drawPerson('adult', lessonIndex)}
        <div class="bubbles"><p class="bubble">${slide.adult}</p><p class="bubble child">${slide.child}</p></div>
        ${drawPerson('child', lessonIndex)}`;
    default:
      return slide.items
        .map(
          item =>
            `<div class="card"><div class="disc">${drawIcon(item.icon)}</div>${item.label}</div>`
        )
        .join(
          slide.layout === 'steps' ? `<div class="arrow">${drawIcon('arrow-right')}</div>` : ''
        );
  }
}

/** Returns the body markup of the poster, which has no text, and of each slide, title first. */
export function drawLesson(
  lesson: Lesson,
  lessonIndex: number
): { poster: string; slides: string[] } {
  const { strong, soft, ground } = CATEGORY_COLORS[lesson.category];
  const colors = `<style>:root { --strong: ${strong}; --soft: ${soft}; --ground: ${ground}; }</style>`;
  const poster = `${colors}<div class="ground"></div><main><div class="scene">
    ${drawPerson('adult', lessonIndex)}<div class="disc">${drawIcon(lesson.icon)}</div>
    ${drawPerson('child', lessonIndex)}</div></main>`;
  const slides = lesson.slides.map(
    slide =>
      `${colors}<h1>${slide.heading}</h1><main>${drawSlideContent(slide, lessonIndex)}</main>`
  );
  return { poster, slides: [`<h1>${lesson.title}</h1>${poster}`, ...slides] };
}
