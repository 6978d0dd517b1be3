import type { TaskResult } from '@steadykin/domain/rbt-study';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { questionHistory, questions } from './tables';

export interface GradedAnswer {
  questionId: string;
  isCorrect: boolean;
  answeredAt: string;
}

/** Selects from `questions` in order to skip a question that staff have deleted. */
export async function recordDraw(
  db: Database,
  userId: string,
  questionIds: string[],
  drawnAt: string
): Promise<void> {
  await db.execute(sql`
    insert into ${questionHistory} (user_id, question_id, last_drawn_at)
    select ${userId}, id, ${drawnAt} from ${questions} where id = any(${sql.param(questionIds)}) order by id
    on conflict (user_id, question_id) do update set last_drawn_at = excluded.last_drawn_at`);
}

/** Only the attempt that first graded a question can change its first-try result, as a late sync does. */
export async function recordGradedAnswers(
  db: Database,
  attempt: { id: string; userId: string },
  answers: GradedAnswer[]
): Promise<void> {
  await db.execute(sql`
    update ${questionHistory} set
      first_attempt_id = coalesce(first_attempt_id, ${attempt.id}),
      is_first_correct = case when first_attempt_id <> ${attempt.id} then is_first_correct else answer."isCorrect" end,
      is_last_correct = case when last_answered_at > answer."answeredAt" then is_last_correct else answer."isCorrect" end,
      last_answered_at = greatest(last_answered_at, answer."answeredAt")
    from json_to_recordset(${JSON.stringify(answers)}) as answer("questionId" uuid, "isCorrect" boolean, "answeredAt" timestamptz)
    where user_id = ${attempt.userId} and question_id = answer."questionId"`);
}

export function listTaskResults(db: Database, userId: string): Promise<TaskResult[]> {
  return db
    .select({
      taskCode: questions.taskCode,
      answerCount: count(),
      correctCount: count(sql`nullif(${questionHistory.isFirstCorrect}, false)`),
    })
    .from(questionHistory)
    .innerJoin(questions, eq(questions.id, questionHistory.questionId))
    .where(and(eq(questionHistory.userId, userId), isNotNull(questionHistory.isFirstCorrect)))
    .groupBy(questions.taskCode);
}
