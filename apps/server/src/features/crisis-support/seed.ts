import { readContentFile } from '@steadykin/content';
import { crisisNumberInputSchema } from '@steadykin/domain/crisis-support';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import { crisisNumbers } from './tables';

export async function seedCrisisNumbers(transaction: Database): Promise<void> {
  const items = readContentFile('crisis-numbers.json', z.array(crisisNumberInputSchema)).map(
    item => ({ ...item, key: `${item.country} ${item.number}` })
  );
  const newItems = await claimUnseededItems(transaction, 'crisis_number', items);
  if (newItems.length > 0) await transaction.insert(crisisNumbers).values(newItems);
}
