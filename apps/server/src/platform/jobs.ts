import { sql } from 'drizzle-orm';
import {
  Logger as JobLogger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { z } from 'zod';
import type { Database } from './database/connection';
import type { Logger } from './logger';

const JOB_CONCURRENCY = 3;

export interface Job {
  name: string;
  /** Cron expression in UTC, for a job that also runs on a schedule. */
  schedule?: string;
  run(payload: unknown): Promise<void>;
}

export function defineJob<Payload>(job: {
  name: string;
  payload: z.ZodType<Payload>;
  run(payload: Payload): Promise<void>;
}): Job {
  return { name: job.name, run: payload => job.run(job.payload.parse(payload)) };
}

export interface EnqueueOptions {
  /** Replaces a pending job that has the same key. */
  jobKey?: string;
}

/** Pass the open transaction, so that the job exists only if the transaction commits. */
export async function enqueueJob(
  db: Database,
  name: string,
  payload: object = {},
  options: EnqueueOptions = {}
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json, job_key => ${options.jobKey ?? null}
  )`);
}

/** graphile-worker's messages quote task errors, so only their level and task name are logged. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level, _message, meta) => {
    if (level === 'error')
      logger.error({ job: scope.taskIdentifier, error: meta?.error }, 'job failed');
  });
}

export function createTaskList(jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map(job => [job.name, (payload: unknown) => job.run(payload)]));
}

export function startJobRunner(pool: pg.Pool, jobs: Job[], logger: Logger): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(logger),
    taskList: createTaskList(jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []))
    ),
  });
}
