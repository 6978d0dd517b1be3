import { readContentFile } from '@steadykin/content';
import { pathStepInputSchema } from '@steadykin/domain/rbt-path';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import { pathSteps } from './tables';

export async function seedPathSteps(transaction: Database): Promise<void> {
  const steps = readContentFile(
    'path-steps.json',
    z.array(pathStepInputSchema.extend({ key: z.string() }))
  );
  const newSteps = await claimUnseededItems(transaction, 'path_step', steps);
  if (newSteps.length > 0) await transaction.insert(pathSteps).values(newSteps);
}
