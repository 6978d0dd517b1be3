import {
  EXAM_DOMAINS,
  MOCK_COUNT_BY_DOMAIN,
  MOCK_QUESTION_COUNT,
  PRACTICE_QUESTION_COUNT,
  rankTasksByWeakness,
  type ExamMode,
  type StartExamRequest,
} from '@steadykin/domain/rbt-study';
import { and, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { listTaskResults } from './history';
import { takeSnapshots, type SnapshotRow } from './snapshots';
import { questionHistory, questions } from './tables';

const WEAKEST_TASK_COUNT = 5;

export interface Learner {
  id: string;
  isPremium: boolean;
}

export function matchHistory(userId: string): SQL | undefined {
  return and(eq(questionHistory.userId, userId), eq(questionHistory.questionId, questions.id));
}

function matchAvailable(learner: Learner, pool: ExamMode): SQL | undefined {
  return and(
    eq(questions.pool, pool),
    learner.isPremium ? undefined : eq(questions.premium, false)
  );
}

/** Within each domain, takes unseen questions first and then those drawn longest ago. */
export async function drawMockQuestions(db: Database, learner: Learner): Promise<SnapshotRow[]> {
  const quotas = EXAM_DOMAINS.map(
    domain => sql`(ascii(${domain}), ${MOCK_COUNT_BY_DOMAIN[domain]}::int)`
  );
  // One pass over the bank, then a top-N selection for each domain in place of a full sort.
  const rows = await takeSnapshots(
    db,
    sql`with candidates as materialized (
        select ${questions.id}, ascii(${questions.taskCode}) as domain_code, ${questionHistory.lastDrawnAt}
        from ${questions} left join ${questionHistory} on ${matchHistory(learner.id)}
        where ${matchAvailable(learner, 'mock')}
      )
      select drawn.id
      from (values ${sql.join(quotas, sql`, `)}) as quota(domain_code, question_count),
        lateral (
          select id from candidates where candidates.domain_code = quota.domain_code
          order by last_drawn_at nulls first, random() limit quota.question_count
        ) as drawn`
  );
  if (rows.length < MOCK_QUESTION_COUNT) {
    throw new ApiError(
      409,
      'not_enough_questions',
      `A mock needs ${MOCK_QUESTION_COUNT} questions; ${rows.length} are available`
    );
  }
  return rows;
}

async function matchFocus(
  db: Database,
  learner: Learner,
  focus: StartExamRequest['focus']
): Promise<SQL | undefined> {
  if (focus === 'missed') return eq(questionHistory.isLastCorrect, false);
  if (focus !== 'weakest') return undefined;
  const rankedTaskCodes = rankTasksByWeakness(await listTaskResults(db, learner.id));
  return inArray(questions.taskCode, rankedTaskCodes.slice(0, WEAKEST_TASK_COUNT));
}

export async function drawPracticeQuestions(
  db: Database,
  learner: Learner,
  { focus, domain, taskCode, questionCount = PRACTICE_QUESTION_COUNT }: StartExamRequest
): Promise<SnapshotRow[]> {
  const idQuery = db
    .select({ id: questions.id })
    .from(questions)
    .leftJoin(questionHistory, matchHistory(learner.id))
    .where(
      and(
        matchAvailable(learner, 'practice'),
        await matchFocus(db, learner, focus),
        domain ? like(questions.taskCode, `${domain}.%`) : undefined,
        taskCode ? eq(questions.taskCode, taskCode) : undefined
      )
    )
    .orderBy(
      sql`${questionHistory.lastAnsweredAt} nulls first`,
      sql`${questionHistory.lastDrawnAt} nulls first`,
      sql`random()`
    )
    .limit(questionCount);
  const rows = await takeSnapshots(db, idQuery.getSQL());
  if (rows.length === 0) {
    throw new ApiError(
      409,
      'not_enough_questions',
      `No practice question matches focus ${focus}, domain ${domain} and taskCode ${taskCode}`
    );
  }
  return rows;
}
