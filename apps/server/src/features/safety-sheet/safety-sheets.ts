import {
  SAFETY_PHOTO_EDGE_PX,
  type SafetySheet,
  type SafetySheetInput,
} from '@steadykin/domain/safety-sheet';
import { eq } from 'drizzle-orm';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { createInlinePhoto } from '../../platform/media/photos';
import { assertChildOwner } from '../child-profiles/child-profiles';
import { safetySheets } from './tables';

export function listSafetySheets(db: Database, userId: string): Promise<SafetySheet[]> {
  return db
    .select()
    .from(safetySheets)
    .where(eq(safetySheets.userId, userId))
    .orderBy(safetySheets.id);
}

export async function saveSafetySheet(
  db: Database,
  userId: string,
  childId: string,
  input: SafetySheetInput
): Promise<SafetySheet> {
  await assertChildOwner(db, userId, childId);
  const [storedSheet] = await db.select().from(safetySheets).where(eq(safetySheets.id, childId));
  const upload = input.photoDataUri;
  // Encoding the stored photo again would lower its quality with every edit.
  const photoDataUri =
    upload === null || upload === storedSheet?.photoDataUri
      ? upload
      : await createInlinePhoto(upload, SAFETY_PHOTO_EDGE_PX);
  const values = { ...input, photoDataUri };
  return getSingleRow(
    await db
      .insert(safetySheets)
      .values({ ...values, id: childId, userId })
      .onConflictDoUpdate({ target: safetySheets.id, set: values })
      .returning()
  );
}
