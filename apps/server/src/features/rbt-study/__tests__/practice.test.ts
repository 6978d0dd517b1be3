import { randomUUID } from 'node:crypto';
import { TASK_CODES, type ExamAttempt } from '@steadykin/domain/rbt-study';
import { expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { sendAnswer, startExam } from './exam-helpers';

const server = useTestServer();

function answerQuestion(user: TestUser, attempt: ExamAttempt, index: number, isCorrect: boolean) {
  return sendAnswer(
    user,
    attempt,
    index,
    (attempt.questions[index]!.correctIndex! + (isCorrect ? 0 : 1)) % 4
  );
}

async function getProgress(user: TestUser) {
  return (await user.api.get('/study/progress')).data;
}

test('a domain set has ten questions of that domain', async () => {
  const attempt = await startExam(await server.createUser(), { mode: 'practice', domain: 'C' });
  expect(attempt.questions.map(question => question.domain)).toEqual(Array(10).fill('C'));
});

test('no task filter gives a free account a premium question', async () => {
  const user = await server.createUser();
  const attempts = await Promise.all(
    TASK_CODES.map(taskCode => startExam(user, { mode: 'practice', taskCode, questionCount: 50 }))
  );
  expect(attempts.flatMap(attempt => attempt.questions.map(question => question.premium))).toEqual(
    Array(120).fill(false)
  );
});

test('starting twice with one id creates one set', async () => {
  const user = await server.createUser();
  const request = { mode: 'practice', id: randomUUID() } as const;
  await Promise.all([startExam(user, request), startExam(user, request)]);
  expect((await user.api.get('/exams')).data.items).toHaveLength(1);
});

test('the first answer in a set is final', async () => {
  const user = await server.createUser();
  const attempt = await startExam(user, { mode: 'practice' });
  await sendAnswer(user, attempt, 0, 1);
  expect((await sendAnswer(user, attempt, 0, 2)).data.answers[0]).toBe(1);
});

test('the missed set holds only questions last answered wrongly', async () => {
  const user = await server.createUser();
  const attempt = await startExam(user, { mode: 'practice' });
  await answerQuestion(user, attempt, 0, true);
  await answerQuestion(user, attempt, 1, false);
  expect((await startExam(user, { mode: 'practice', focus: 'missed' })).questionIds).toEqual([
    attempt.questionIds[1],
  ]);
});

test('the missed set is refused when nothing was missed', async () => {
  const user = await server.createUser();
  expect(
    (await user.api.post('/exams', { mode: 'practice', focus: 'missed' })).data.error.code
  ).toBe('not_enough_questions');
});

test('the weakest set includes a task that was answered wrongly', async () => {
  const user = await server.createUser();
  await answerQuestion(
    user,
    await startExam(user, { mode: 'practice', taskCode: 'F.8' }),
    0,
    false
  );
  const attempt = await startExam(user, { mode: 'practice', focus: 'weakest', questionCount: 50 });
  expect(attempt.questions.map(question => question.taskCode)).toContain('F.8');
});

test('a right retry clears the miss and leaves readiness unchanged', async () => {
  const user = await server.createUser();
  await answerQuestion(
    user,
    await startExam(user, { mode: 'practice', taskCode: 'A.1' }),
    0,
    false
  );
  await answerQuestion(user, await startExam(user, { mode: 'practice', focus: 'missed' }), 0, true);
  expect(await getProgress(user)).toMatchObject({
    missedCount: 0,
    tasks: [{ taskCode: 'A.1', answerCount: 1, correctCount: 0 }],
  });
});

test('an exam date spreads the 290 free questions over the days left', async () => {
  const user = await server.createUser();
  server.setNow('2027-01-12T12:00:00Z');
  await user.api.put('/study/plan', { examDate: '2027-01-22' });
  await answerQuestion(user, await startExam(user, { mode: 'practice' }), 0, true);
  expect(await getProgress(user)).toMatchObject({
    examDate: '2027-01-22',
    dailyGoal: 29,
    answeredTodayCount: 1,
  });
});

test('attempts page without a gap or repeat', async () => {
  const user = await server.createUser();
  const attempts = await Promise.all([1, 2, 3].map(() => startExam(user, { mode: 'practice' })));
  const firstPage = (await user.api.get('/exams?limit=2')).data;
  const secondPage = (await user.api.get('/exams', { params: { cursor: firstPage.nextCursor } }))
    .data;
  expect([...firstPage.items, ...secondPage.items].map(item => item.id).sort()).toEqual(
    attempts.map(attempt => attempt.id).sort()
  );
});
