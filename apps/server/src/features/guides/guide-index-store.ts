import { createGuideIndex, type GuideIndex } from '@steadykin/assistant/guides';
import { deserializeClassifier, type SerializedClassifier } from '@steadykin/text-classifier';
import { sql } from 'drizzle-orm';
import { deduplicateReads } from '../../platform/database/batching';
import type { Database } from '../../platform/database/connection';
import { enqueueJob } from '../../platform/jobs';
import { forkWorkerProcess } from '../../worker-process';
import { guideIndexState, guides } from './tables';

export const TRAINING_JOB_NAME = 'train_guide_classifier';

async function updateIndexState(
  db: Database,
  fields: { classifier?: SerializedClassifier | null } = {}
): Promise<void> {
  await db
    .insert(guideIndexState)
    .values(fields)
    .onConflictDoUpdate({
      target: guideIndexState.id,
      set: { ...fields, revision: sql`${guideIndexState.revision} + 1` },
    });
}

/** Call in the transaction that changes a guide. Text search covers the change until training ends. */
export async function invalidateGuideIndex(transaction: Database): Promise<void> {
  await updateIndexState(transaction);
  await enqueueJob(transaction, TRAINING_JOB_NAME, {}, { jobKey: TRAINING_JOB_NAME });
}

function selectGuides(db: Database): Promise<(typeof guides.$inferSelect)[]> {
  return db.select().from(guides).orderBy(guides.slug);
}

/** Aborting `signal` fails the job, which the queue then retries. */
export async function retrainGuideClassifier(db: Database, signal: AbortSignal): Promise<void> {
  const records = await selectGuides(db);
  signal.throwIfAborted();
  const worker = forkWorkerProcess('train-guide-classifier');
  const killWorker = (): void => void worker.kill();
  signal.addEventListener('abort', killWorker);
  try {
    const result = await new Promise<{ classifier: SerializedClassifier | null }>(
      (resolve, reject) => {
        worker.once('message', resolve).on('error', reject);
        worker.once('close', status =>
          reject(new Error(`The training worker exited with status ${status}`))
        );
        worker.send(records);
      }
    );
    await updateIndexState(db, result);
  } finally {
    signal.removeEventListener('abort', killWorker);
  }
}

async function loadGuideIndex(db: Database): Promise<GuideIndex> {
  const [records, [state]] = await Promise.all([
    selectGuides(db),
    db.select().from(guideIndexState),
  ]);
  return createGuideIndex(
    records,
    state?.classifier ? deserializeClassifier(state.classifier) : undefined
  );
}

/** Returns a function that gives the current index, which it rebuilds when any process has changed a guide. */
export function createGuideIndexLoader(db: Database): () => Promise<GuideIndex> {
  const selectRevision = db
    .select({ revision: guideIndexState.revision })
    .from(guideIndexState)
    .prepare('select_guide_revision');
  const readRevision = deduplicateReads(() => selectRevision.execute());
  let cache: { revision: number | undefined; index: Promise<GuideIndex> } | undefined;

  return async () => {
    const revision = (await readRevision())[0]?.revision;
    if (!cache || cache.revision !== revision) {
      cache = { revision, index: loadGuideIndex(db) };
      cache.index.catch(() => (cache = undefined));
    }
    return cache.index;
  };
}
