import { readFileSync } from 'node:fs';
import { readGuide, readGuideCatalog } from '@steadykin/content';
import { resolveLanguage } from '@steadykin/domain';
import { z } from 'zod';
import { CONFIDENT_MATCH_PROBABILITY, createGuideIndex, trainGuideClassifier } from '../src/guides';

const questionSchema = z.object({
  text: z.string(),
  guideSlug: z.string(),
  lang: z.string().default('en'),
});

function formatShare(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}% (${count} of ${totalCount})`;
}

const paths = process.argv.slice(2);
if (paths.length === 0) throw new Error('Usage: npm run eval:guides -- FILE…');

const guides = readGuideCatalog().map(entry => ({ ...readGuide(entry), id: entry.slug }));
const index = createGuideIndex(guides, trainGuideClassifier(guides));

for (const path of paths) {
  const results = readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map(line => {
      const { text, guideSlug, lang } = questionSchema.parse(JSON.parse(line));
      const matches = index.matchGuides(text, resolveLanguage(lang));
      return {
        rank: matches.findIndex(match => match.guide.slug === guideSlug),
        isConfident: (matches[0]?.probability ?? 0) >= CONFIDENT_MATCH_PROBABILITY,
      };
    });
  const answered = results.filter(result => result.isConfident);
  console.log(path);
  console.log(
    `  first: ${formatShare(results.filter(({ rank }) => rank === 0).length, results.length)}`
  );
  console.log(
    `  in the first three: ${formatShare(results.filter(({ rank }) => rank >= 0).length, results.length)}`
  );
  console.log(`  answered without asking: ${formatShare(answered.length, results.length)}`);
  console.log(
    `  right when answered: ${formatShare(answered.filter(({ rank }) => rank === 0).length, answered.length)}`
  );
}
