import { readGuide, readGuideCatalog } from '@steadykin/content';
import { LANGUAGES } from '@steadykin/domain';
import { expect, test } from 'vitest';
import { computeReadingGrade } from '..';

const guides = readGuideCatalog().map(readGuide);
const slugs = guides.map(guide => guide.slug);
const findViolations = isValid => guides.filter(guide => !isValid(guide)).map(guide => guide.slug);

function getBody(text) {
  const steps = [...text.steps, ...text.alternativeSteps].map(step => `${step.title} ${step.text}`);
  return [text.overview, ...steps, text.atSchool, text.whenToGetHelp].join('\n');
}

test('dense prose scores above grade 8', () => {
  expect(
    computeReadingGrade(
      'Individualized interdisciplinary evaluation facilitates appropriate educational accommodation.'
    )
  ).toBeGreaterThan(8);
});

test('there are at least 80 guides', () => expect(guides.length).toBeGreaterThanOrEqual(80));

test('English guides read at grade 8 or lower', () => {
  expect(findViolations(guide => computeReadingGrade(getBody(guide.content.en)) <= 8)).toEqual([]);
});

test.each(['en', 'es'])('%s guides have 200 to 350 words', language => {
  const getWordCount = guide => getBody(guide.content[language]).split(/\s+/).length;
  expect(findViolations(guide => getWordCount(guide) >= 200 && getWordCount(guide) <= 350)).toEqual(
    []
  );
});

test.each(LANGUAGES)('%s guides have enough examples', language => {
  expect(
    findViolations(
      guide => guide.content[language].examples.length >= ({ en: 50, es: 30 }[language] ?? 15)
    )
  ).toEqual([]);
});

test.each(LANGUAGES)('%s guides have three follow-ups that lead to other guides', language => {
  const countValid = guide =>
    guide.content[language].followUps.filter(
      ({ guideSlug }) => guideSlug !== guide.slug && slugs.includes(guideSlug)
    ).length;
  expect(findViolations(guide => countValid(guide) === 3)).toEqual([]);
});

test('every guide cites a source', () =>
  expect(findViolations(guide => guide.sources.length > 0)).toEqual([]));
