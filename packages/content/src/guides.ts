import { LANGUAGES } from '@steadykin/domain';
import { guideInputSchema } from '@steadykin/domain/guides';
import { z } from 'zod';
import { readContentFile } from './files';

const catalogSchema = z.array(
  guideInputSchema.pick({
    slug: true,
    topic: true,
    isSafetyCritical: true,
    scheduleTemplateId: true,
  })
);
type CatalogEntry = z.infer<typeof catalogSchema>[number];

export function readGuideCatalog(): CatalogEntry[] {
  return readContentFile('guides/catalog.json', catalogSchema);
}

export function readGuide(entry: CatalogEntry): z.infer<typeof guideInputSchema> {
  const content = Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      readContentFile(`guides/${language}/${entry.slug}.json`, z.looseObject({})),
    ])
  );
  return guideInputSchema.parse({
    ...entry,
    isModelWritten: true,
    sources: content.en?.sources,
    content,
  });
}
