import { EXAM_DOMAINS } from '@steadykin/domain/rbt-study';
import { eq, inArray } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { subscriptions } from '../../subscriptions/tables';
import { examAttempts, questions } from '../tables';
import { getMinuteOf, readAnswerKeys, sendAnswer, startExam } from './exam-helpers';

const server = useTestServer();

async function startMock(fields: { isPremium?: boolean } = {}) {
  const user = await server.createUser(fields);
  const attempt = await startExam(user);
  return {
    user,
    attempt,
    keys: await readAnswerKeys(server, attempt),
    path: `/exams/${attempt.id}`,
  };
}

describe('starting', () => {
  test('draws 15, 9, 22, 16, 11 and 12 questions from the six domains', async () => {
    const { attempt } = await startMock();
    expect(
      EXAM_DOMAINS.map(
        domain => attempt.questions.filter(question => question.domain === domain).length
      )
    ).toEqual([15, 9, 22, 16, 11, 12]);
  });

  test('sets the deadline 90 minutes ahead', async () => {
    const { attempt } = await startMock();
    expect(attempt.endsAt).toBe(getMinuteOf(attempt, 90));
  });

  test.each([
    { isPremium: false, mockCount: 2 },
    { isPremium: true, mockCount: 4 },
  ])(
    'repeats no question in $mockCount mocks when isPremium is $isPremium',
    async ({ isPremium, mockCount }) => {
      const user = await server.createUser({ isPremium });
      const questionIds: string[] = [];
      for (let index = 0; index < mockCount; index++) {
        const attempt = await startExam(user);
        questionIds.push(...attempt.questionIds);
        await user.api.post(`/exams/${attempt.id}/submit`);
      }
      expect(new Set(questionIds).size).toBe(85 * mockCount);
    }
  );

  test('two devices that start at once get the same mock', async () => {
    const user = await server.createUser();
    const [first, second] = await Promise.all([startExam(user), startExam(user)]);
    expect(first.questionIds).toHaveLength(85);
    expect(second.id).toBe(first.id);
  });

  test('an overdue mock does not block a new one', async () => {
    const { user, attempt } = await startMock();
    server.setNow(getMinuteOf(attempt, 91));
    expect(await startExam(user)).toMatchObject({
      state: 'in_progress',
      startedAt: getMinuteOf(attempt, 91),
    });
  });
});

describe('disclosure', () => {
  test('a running mock discloses no key or result', async () => {
    const { user, attempt, keys, path } = await startMock();
    const responses = [
      await sendAnswer(user, attempt, 0, keys[0]),
      await user.api.get(path),
      await user.api.get('/exams'),
      await user.api.get('/study/progress'),
      await user.api.get('/me/export'),
    ];
    expect(JSON.stringify([attempt, ...responses.map(response => response.data)])).not.toMatch(
      /correctIndex|xplanation"|Explanations|correctCount|Correct":true/
    );
  });

  test("a free account's third mock repeats free questions", async () => {
    const user = await server.createUser();
    for (let index = 0; index < 2; index++)
      await user.api.post(`/exams/${(await startExam(user)).id}/submit`);
    const attempt = await startExam(user);
    expect(attempt.questions.filter(question => !question.premium)).toHaveLength(85);
  });

  test('premium questions are withheld once the subscription ends, and the score is kept', async () => {
    const { user, path } = await startMock({ isPremium: true });
    await user.api.post(`${path}/submit`);
    await server.db.delete(subscriptions).where(eq(subscriptions.userId, user.id));
    expect((await user.api.get(path)).data).toMatchObject({
      isLocked: true,
      questions: [],
      score: 0,
    });
  });

  test("another user's attempt answers 404", async () => {
    const { attempt, path } = await startMock();
    const stranger = await server.createUser();
    const responses = [
      await stranger.api.get(path),
      await sendAnswer(stranger, attempt, 0, 0),
      await stranger.api.post(`${path}/submit`),
    ];
    expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
  });
});

describe('answering', () => {
  test('68 concurrent right answers are all saved and score 80', async () => {
    const { user, attempt, keys, path } = await startMock();
    await Promise.all(keys.slice(0, 68).map((key, index) => sendAnswer(user, attempt, index, key)));
    expect((await user.api.post(`${path}/submit`)).data).toMatchObject({
      state: 'submitted',
      score: 80,
    });
  });

  test('the result explains every option', async () => {
    const { user, path } = await startMock();
    const { data } = await user.api.post(`${path}/submit`);
    expect(
      data.questions.flatMap(
        (question: { optionExplanations: string[] }) => question.optionExplanations
      )
    ).toHaveLength(340);
  });

  test.each([
    [0, 4],
    [0, -1],
    [0, 1.5],
    [0, null],
    [85, 0],
    [-1, 0],
  ])('question %s with option %s is refused', async (questionIndex, optionIndex) => {
    const { user, attempt } = await startMock();
    expect((await sendAnswer(user, attempt, questionIndex!, optionIndex)).status).toBe(400);
  });

  test('an older answer from a second device does not replace a newer one', async () => {
    const { user, attempt } = await startMock();
    server.setNow(getMinuteOf(attempt, 30));
    await sendAnswer(user, attempt, 0, 2, getMinuteOf(attempt, 20));
    expect((await sendAnswer(user, attempt, 0, 1, getMinuteOf(attempt, 10))).data.answers[0]).toBe(
      2
    );
  });

  test('an answer dated in the future can still be changed', async () => {
    const { user, attempt } = await startMock();
    await sendAnswer(user, attempt, 0, 2, '2099-01-01T00:00:00.000Z');
    expect((await sendAnswer(user, attempt, 0, 1)).data.answers[0]).toBe(1);
  });

  test('a second submit returns the first result', async () => {
    const { user, attempt, keys, path } = await startMock();
    await sendAnswer(user, attempt, 0, keys[0]);
    const { serverTime, ...firstResult } = (await user.api.post(`${path}/submit`)).data;
    server.setNow(getMinuteOf(attempt, 200));
    expect((await user.api.post(`${path}/submit`)).data).toMatchObject(firstResult);
  });

  test('an answer after the submit is refused', async () => {
    const { user, attempt, keys, path } = await startMock();
    await user.api.post(`${path}/submit`);
    expect((await sendAnswer(user, attempt, 0, keys[0], attempt.startedAt)).data.error.code).toBe(
      'exam_closed'
    );
  });
});

describe('the deadline', () => {
  test('the job expires and scores an abandoned attempt', async () => {
    const { user, attempt, keys } = await startMock();
    await sendAnswer(user, attempt, 0, keys[0]);
    server.setNow(getMinuteOf(attempt, 90));
    await server.runJob('expire_exam_attempts');
    const [row] = await server.db
      .select()
      .from(examAttempts)
      .where(eq(examAttempts.id, attempt.id));
    expect(row).toMatchObject({ state: 'expired', score: 1, finishedAt: attempt.endsAt });
  });

  test.each([undefined, 91])('an answer given after it (minute %s) is refused', async minute => {
    const { user, attempt, keys } = await startMock();
    server.setNow(getMinuteOf(attempt, 95));
    expect(
      (
        await sendAnswer(
          user,
          attempt,
          0,
          keys[0],
          minute ? getMinuteOf(attempt, minute) : undefined
        )
      ).status
    ).toBe(409);
  });

  test('an in-time answer that arrives late is counted once', async () => {
    const { user, attempt, keys, path } = await startMock();
    server.setNow(getMinuteOf(attempt, 300));
    await user.api.get(path, { params: { keys: 'omit' } });
    await sendAnswer(user, attempt, 0, keys[0], getMinuteOf(attempt, 89));
    await sendAnswer(user, attempt, 0, keys[0], getMinuteOf(attempt, 89));
    expect((await user.api.get(path)).data).toMatchObject({
      state: 'expired',
      score: 1,
      lateAnswerCount: 1,
    });
  });

  test('a late answer is refused once the keys have been shown', async () => {
    const { user, attempt, keys, path } = await startMock();
    server.setNow(getMinuteOf(attempt, 300));
    await user.api.get(path);
    expect((await sendAnswer(user, attempt, 0, keys[0], getMinuteOf(attempt, 89))).status).toBe(
      409
    );
  });
});

describe('a phone clock changed while offline', () => {
  /** The answer arrives at minute 300 and reports `clockMinute`, but was given at `actualMinute`. */
  async function getLateScore(clockMinute: number, actualMinute: number): Promise<number> {
    const { user, attempt, keys, path } = await startMock();
    server.setNow(getMinuteOf(attempt, 300));
    await user.api.put(`${path}/answers/0`, {
      optionIndex: keys[0],
      answeredAt: getMinuteOf(attempt, clockMinute),
      ageMs: (300 - actualMinute) * 60_000,
    });
    return (await user.api.get(path)).data.score;
  }

  test('set back, it does not make a late answer count', async () => {
    expect(await getLateScore(40, 100)).toBe(0);
  });

  test('set ahead, it does not lose an in-time answer', async () => {
    expect(await getLateScore(160, 40)).toBe(1);
  });

  test('a slow request is not mistaken for one', async () => {
    expect(await getLateScore(89.9, 90.2)).toBe(1);
  });
});

describe('staff edits', () => {
  const editedServer = useTestServer();

  test('editing or deleting a question changes no attempt already begun', async () => {
    const user = await editedServer.createUser();
    const attempt = await startExam(user);
    const keys = await readAnswerKeys(editedServer, attempt);
    await editedServer.db
      .update(questions)
      .set({ stem: 'Edited', correctIndex: (keys[0]! + 1) % 4 })
      .where(eq(questions.id, attempt.questionIds[0]!));
    await editedServer.db
      .delete(questions)
      .where(inArray(questions.id, attempt.questionIds.slice(1)));
    await sendAnswer(user, attempt, 0, keys[0]);
    await sendAnswer(user, attempt, 1, keys[1]);
    expect((await user.api.post(`/exams/${attempt.id}/submit`)).data).toMatchObject({
      score: 2,
      questions: attempt.questions,
    });
  });
});
