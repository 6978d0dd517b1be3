import {
  listPhotoIds,
  MAX_SCHEDULE_COUNT,
  STEP_PHOTO_EDGE_PX,
  type SchedulePhotos,
  type VisualSchedule,
  type VisualScheduleInput,
} from '@steadykin/domain/visual-schedules';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { acquireLock } from '../../platform/database/locks';
import { createInlinePhoto } from '../../platform/media/photos';
import { visualSchedules } from './tables';

const scheduleColumns = {
  id: visualSchedules.id,
  title: visualSchedules.title,
  kind: visualSchedules.kind,
  steps: visualSchedules.steps,
};

function matchOwnedSchedule(userId: string, id: string): SQL | undefined {
  return and(eq(visualSchedules.id, id), eq(visualSchedules.userId, userId));
}

export function listSchedules(db: Database, userId: string): Promise<VisualSchedule[]> {
  return db
    .select(scheduleColumns)
    .from(visualSchedules)
    .where(eq(visualSchedules.userId, userId))
    .orderBy(visualSchedules.createdAt, visualSchedules.id);
}

export async function findSchedulePhotos(
  db: Database,
  userId: string,
  id: string
): Promise<SchedulePhotos | undefined> {
  const [row] = await db
    .select({ photos: visualSchedules.photos })
    .from(visualSchedules)
    .where(matchOwnedSchedule(userId, id));
  return row?.photos;
}

/** A photo id never changes its image, so a stored photo is kept and need not be sent again. */
async function mergePhotos(
  input: VisualScheduleInput,
  storedPhotos: SchedulePhotos = {}
): Promise<SchedulePhotos> {
  const photos: SchedulePhotos = {};
  for (const photoId of listPhotoIds(input.steps)) {
    const upload = input.photos[photoId];
    const photo =
      storedPhotos[photoId] ?? (upload && (await createInlinePhoto(upload, STEP_PHOTO_EDGE_PX)));
    if (photo) photos[photoId] = photo;
  }
  return photos;
}

/** Creates the schedule with this id, or replaces it. A step whose photo is missing keeps its symbol. */
export async function saveSchedule(
  db: Database,
  userId: string,
  id: string,
  input: VisualScheduleInput
): Promise<VisualSchedule> {
  const photos = await mergePhotos(input, await findSchedulePhotos(db, userId, id));
  const steps = input.steps.map(step =>
    step.photoId && !photos[step.photoId] ? { ...step, photoId: null } : step
  );
  const values = { ...input, steps, photos };

  return db.transaction(async transaction => {
    // Serializes the count check among one user's requests.
    await acquireLock(transaction, `schedules:${userId}`);
    const isOwned = eq(visualSchedules.userId, userId);
    const otherCount = await transaction.$count(
      visualSchedules,
      and(isOwned, ne(visualSchedules.id, id))
    );
    if (otherCount >= MAX_SCHEDULE_COUNT)
      throw new ApiError(
        409,
        'schedule_limit',
        `An account can have at most ${MAX_SCHEDULE_COUNT} visual schedules`
      );
    const [schedule] = await transaction
      .insert(visualSchedules)
      .values({ ...values, id, userId })
      .onConflictDoUpdate({ target: visualSchedules.id, set: values, setWhere: isOwned })
      .returning(scheduleColumns);
    if (!schedule) throw createNotFoundError('VisualSchedule', id);
    return schedule;
  });
}

export async function deleteSchedule(db: Database, userId: string, id: string): Promise<void> {
  const deletedRows = await db
    .delete(visualSchedules)
    .where(matchOwnedSchedule(userId, id))
    .returning({ id: visualSchedules.id });
  if (deletedRows.length === 0) throw createNotFoundError('VisualSchedule', id);
}
