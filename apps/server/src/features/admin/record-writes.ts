import { getLocalDate, MOST_ADVANCED_TIME_ZONE } from '@steadykin/domain';
import {
  isReviewable,
  RECORD_SCHEMAS,
  selectChangedValues,
  type AdminRecord,
  type AuditAction,
  type CreateRecordRequest,
  type MoveStepRequest,
  type RecordType,
  type RecordValues,
  type ReviewRequest,
  type UpdateRecordRequest,
} from '@steadykin/domain/admin';
import { eq } from 'drizzle-orm';
import { ApiError, createNotFoundError, createValidationError } from '../../platform/api-error';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { getErrorCode, SQLSTATE_UNIQUE_VIOLATION } from '../../platform/database/errors';
import { pathSteps } from '../rbt-path/tables';
import type { StaffContext } from './audit';
import {
  getRow,
  getRowColumns,
  getVersion,
  selectValues,
  toAdminRecord,
  type RecordRow,
} from './record-rows';
import { RECORD_STORES } from './record-stores';
import { assertMediaUploaded, releaseMedia } from './uploads';

function parseValues(type: RecordType, values: RecordValues): RecordValues {
  const result = RECORD_SCHEMAS[type].safeParse(values);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

function throwWriteError(type: RecordType, error: unknown): never {
  const { uniqueField } = RECORD_STORES[type];
  if (!uniqueField || getErrorCode(error) !== SQLSTATE_UNIQUE_VIOLATION) throw error;
  throw new ApiError(409, 'already_exists', `${uniqueField} must be unique among ${type}`, {
    [uniqueField]: 'must be unique',
  });
}

function assertVersion(type: RecordType, row: RecordRow, version: string): void {
  if (getVersion(type, row) !== version)
    throw new ApiError(
      409,
      'edit_conflict',
      `version ${version} is not the current version of record ${row.id}`
    );
}

async function setColumns(
  db: Database,
  type: RecordType,
  id: string,
  columns: RecordValues
): Promise<RecordRow> {
  const { table } = RECORD_STORES[type];
  const rows = await db
    .update(table)
    .set(columns)
    .where(eq(table.id, id))
    .returning(getRowColumns(type))
    .catch(error => throwWriteError(type, error));
  return getSingleRow(rows) as RecordRow;
}

/** Writes edited values. A review applies to the text that was reviewed, so an edit clears it. */
export function saveChanges(
  db: Database,
  type: RecordType,
  id: string,
  changes: RecordValues
): Promise<RecordRow> {
  return setColumns(db, type, id, isReviewable(type) ? { ...changes, review: null } : changes);
}

async function finishChange(
  context: StaffContext,
  action: AuditAction,
  type: RecordType,
  row: RecordRow
): Promise<AdminRecord> {
  await RECORD_STORES[type].onChange?.(context.db);
  await context.writeAuditEntry({
    action,
    targetType: type,
    targetId: row.id,
    title: row.listTitle,
  });
  return toAdminRecord(context, type, row);
}

export async function createRecord(
  context: StaffContext,
  type: RecordType,
  request: CreateRecordRequest
): Promise<AdminRecord> {
  const { db } = context;
  const { table, generatedValues } = RECORD_STORES[type];
  const id = request.id ?? crypto.randomUUID();
  const values = parseValues(type, request.values);
  await assertMediaUploaded(db, values);
  const [row] = await db
    .insert(table)
    .values({ ...values, ...generatedValues, id })
    .onConflictDoNothing({ target: table.id })
    .returning(getRowColumns(type))
    .catch(error => throwWriteError(type, error));
  if (!row) return toAdminRecord(context, type, await getRow(db, type, id));
  return finishChange(context, 'create', type, row as RecordRow);
}

export async function updateRecord(
  context: StaffContext,
  type: RecordType,
  id: string,
  request: UpdateRecordRequest
): Promise<AdminRecord> {
  const { db } = context;
  const row = await getRow(db, type, id, { isLocked: true });
  const storedValues = selectValues(type, row);
  const values = parseValues(type, { ...storedValues, ...request.values });
  const changes = selectChangedValues(storedValues, values);
  // Checked before the version, so that a request whose response was lost can be sent again.
  if (Object.keys(changes).length === 0) return toAdminRecord(context, type, row);

  assertVersion(type, row, request.version);
  await assertMediaUploaded(db, changes);
  await releaseMedia(context, selectChangedValues(values, storedValues));
  return finishChange(context, 'update', type, await saveChanges(db, type, id, changes));
}

export async function deleteRecord(
  context: StaffContext,
  type: RecordType,
  id: string
): Promise<void> {
  const { table } = RECORD_STORES[type];
  const row = await getRow(context.db, type, id, { isLocked: true });
  await context.db.delete(table).where(eq(table.id, id));
  await releaseMedia(context, selectValues(type, row));
  await finishChange(context, 'delete', type, row);
}

export async function setReview(
  context: StaffContext,
  type: RecordType,
  id: string,
  { version, review }: ReviewRequest
): Promise<AdminRecord> {
  if (!isReviewable(type))
    throw new ApiError(
      400,
      'invalid_request',
      `type must be guides, questions or crisis-numbers; received ${type}`
    );
  if (review && review.reviewedOn > getLocalDate(context.getNow(), MOST_ADVANCED_TIME_ZONE))
    throw new ApiError(
      400,
      'review_in_future',
      `reviewedOn must not be in the future; received ${review.reviewedOn}`
    );
  assertVersion(type, await getRow(context.db, type, id, { isLocked: true }), version);
  const row = await setColumns(context.db, type, id, { review });
  return finishChange(context, review ? 'review' : 'clear_review', type, row);
}

/** Swaps a step with its neighbor and renumbers the path, which also repairs gaps and ties. */
export async function movePathStep(
  context: StaffContext,
  id: string,
  { direction }: MoveStepRequest
): Promise<void> {
  const { db } = context;
  // Locked in id order and sorted afterwards, so that concurrent moves cannot deadlock.
  const steps = await db.select().from(pathSteps).orderBy(pathSteps.id).for('no key update');
  steps.sort((left, right) => left.order - right.order);
  const index = steps.findIndex(step => step.id === id);
  const [step] = index < 0 ? [] : steps.splice(index, 1);
  if (!step) throw createNotFoundError('Path step', id);
  steps.splice(direction === 'up' ? Math.max(0, index - 1) : index + 1, 0, step);

  for (const [position, { id: stepId, order }] of steps.entries()) {
    if (order !== position + 1)
      await db
        .update(pathSteps)
        .set({ order: position + 1 })
        .where(eq(pathSteps.id, stepId));
  }
  await context.writeAuditEntry({
    action: 'move',
    targetType: 'path-steps',
    targetId: id,
    title: step.title,
  });
}
