import { readContentFile } from '@steadykin/content';
import { LANGUAGES, resolveLanguage, type Language } from '@steadykin/domain';
import { QUESTIONNAIRE_ITEM_COUNT, type QuestionnaireItem } from '@steadykin/domain/questionnaire';
import { z } from 'zod';

const definitionSchema = z.object({
  /** `milestoneMonths` is the age by which most children have the skill. Null marks a sign at any age. */
  items: z.record(
    z.string(),
    z.object({ concernAnswer: z.boolean(), milestoneMonths: z.number().nullable() })
  ),
  ageRanges: z.array(
    z.object({
      minMonths: z.number(),
      maxMonths: z.number(),
      itemIds: z.array(z.string()).length(QUESTIONNAIRE_ITEM_COUNT),
    })
  ),
});
const wordingSchema = z.record(z.string(), z.object({ text: z.string(), example: z.string() }));

export const questionnaireDefinition = readContentFile(
  'questionnaire/definition.json',
  definitionSchema
);

const wordingByLanguage = new Map<Language, z.infer<typeof wordingSchema>>(
  LANGUAGES.map(language => [
    language,
    readContentFile(`questionnaire/${language}.json`, wordingSchema),
  ])
);

export function getItemIds(ageMonths: number): string[] {
  const range = questionnaireDefinition.ageRanges.find(
    ({ minMonths, maxMonths }) => ageMonths >= minMonths && ageMonths <= maxMonths
  );
  if (!range) throw new RangeError(`ageMonths must be inside an age range; received ${ageMonths}`);
  return range.itemIds;
}

export function getItems(itemIds: string[], languageTag: string): QuestionnaireItem[] {
  const language = resolveLanguage(languageTag);
  return itemIds.map(id => {
    const item = questionnaireDefinition.items[id];
    const wording = wordingByLanguage.get(language)?.[id];
    if (!item || !wording)
      throw new Error(`Questionnaire item ${id} is not defined in language ${language}`);
    return { id, ...wording, concernAnswer: item.concernAnswer };
  });
}
