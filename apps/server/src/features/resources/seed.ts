import { listContentFiles, readContentFile } from '@steadykin/content';
import { programmeInputSchema } from '@steadykin/domain/resources';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import { programmes } from './tables';

const programmeFileSchema = z.array(programmeInputSchema.extend({ key: z.string() }));

export async function seedProgrammes(transaction: Database): Promise<void> {
  const items = listContentFiles('programmes').flatMap(path =>
    readContentFile(path, programmeFileSchema)
  );
  const unseededItems = await claimUnseededItems(transaction, 'programme', items);
  if (unseededItems.length > 0) await transaction.insert(programmes).values(unseededItems);
}
