import type { ExamAttempt, StartExamRequest } from '@steadykin/domain/rbt-study';
import { inArray } from 'drizzle-orm';
import type { TestServer, TestUser } from '../../../../../../test/server/test-server';
import { questions } from '../tables';

export async function startExam(
  user: TestUser,
  request: Partial<StartExamRequest> = {}
): Promise<ExamAttempt> {
  return (await user.api.post('/exams', { mode: 'mock', ...request })).data;
}

export async function readAnswerKeys(server: TestServer, attempt: ExamAttempt): Promise<number[]> {
  const rows = await server.db
    .select()
    .from(questions)
    .where(inArray(questions.id, attempt.questionIds));
  return attempt.questionIds.map(id => rows.find(row => row.id === id)!.correctIndex);
}

export function sendAnswer(
  user: TestUser,
  attempt: ExamAttempt,
  questionIndex: number,
  optionIndex: unknown,
  answeredAt?: string
) {
  return user.api.put(`/exams/${attempt.id}/answers/${questionIndex}`, { optionIndex, answeredAt });
}

export function getMinuteOf(attempt: ExamAttempt, minute: number): string {
  return new Date(Date.parse(attempt.startedAt) + minute * 60_000).toISOString();
}
