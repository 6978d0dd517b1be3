import {
  EXAM_DOMAINS,
  MOCK_COUNT_BY_DOMAIN,
  MOCK_QUESTION_COUNT,
  PRACTICE_QUESTION_COUNT,
  rankTasksByWeakness,
  type ExamMode,
  type StartExamRequest,
} from '@steadykin/domain/rbt-study';
import { and, eq, getTableColumns, inArray, like, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { listTaskResults } from './history';
import { toSnapshot, type QuestionSnapshot } from './snapshots';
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
export async function drawMockQuestions(
  db: Database,
  learner: Learner
): Promise<QuestionSnapshot[]> {
  const domainCounts = sql.join(
    EXAM_DOMAINS.map(domain => sql`(${domain}, ${MOCK_COUNT_BY_DOMAIN[domain]}::int)`),
    sql`, `
  );
  const rows = await db
    .select()
    .from(questions)
    .where(
      sql`${questions.id} = any(array(
        select ranked.id from (
          select ${questions.id}, left(${questions.taskCode}, 1) as domain, row_number() over (
            partition by left(${questions.taskCode}, 1) collate "C" order by ${questionHistory.lastDrawnAt} nulls first, random()
          ) as rank
          from ${questions} left join ${questionHistory} on ${matchHistory(learner.id)}
          where ${matchAvailable(learner, 'mock')}
        ) as ranked
        join (values ${domainCounts}) as quota(domain, question_count) using (domain)
        where rank <= question_count))`
    )
    .orderBy(sql`random()`);
  if (rows.length < MOCK_QUESTION_COUNT) {
    throw new ApiError(
      409,
      'not_enough_questions',
      `A mock needs ${MOCK_QUESTION_COUNT} questions; ${rows.length} are available`
    );
  }
  return rows.map(toSnapshot);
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
): Promise<QuestionSnapshot[]> {
  const rows = await db
    .select(getTableColumns(questions))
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
  if (rows.length === 0) {
    throw new ApiError(
      409,
      'not_enough_questions',
      `No practice question matches focus ${focus}, domain ${domain} and taskCode ${taskCode}`
    );
  }
  return rows.map(toSnapshot);
}
