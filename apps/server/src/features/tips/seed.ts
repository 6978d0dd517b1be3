import { readContentFile } from '@steadykin/content';
import { LANGUAGES, type Language } from '@steadykin/domain';
import { tipAudienceSchema, tipInputSchema } from '@steadykin/domain/tips';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import { tips } from './tables';

const tipFileSchema = z.array(
  z.object({ key: z.string(), audience: tipAudienceSchema, text: z.string() })
);

function readTipFile(language: Language): z.infer<typeof tipFileSchema> {
  return readContentFile(`tips/${language}.json`, tipFileSchema);
}

export async function seedTips(transaction: Database): Promise<void> {
  const unseededTips = await claimUnseededItems(transaction, 'tip', readTipFile('en'));
  if (unseededTips.length === 0) return;
  const files = LANGUAGES.map(language => ({ language, entries: readTipFile(language) }));
  const rows = unseededTips.map(({ key, audience }) => {
    const text = Object.fromEntries(
      files.map(({ language, entries }) => [language, entries.find(tip => tip.key === key)?.text])
    );
    return tipInputSchema.parse({ text, audience, date: null });
  });
  await transaction.insert(tips).values(rows);
}
