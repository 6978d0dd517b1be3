import type { ExamAttempt } from '@steadykin/domain/rbt-study';
import { loadSnapshots } from '@steadykin/server/src/features/rbt-study/snapshots';
import { examAttempts } from '@steadykin/server/src/features/rbt-study/tables';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Scene, SceneTools } from '../scene';

const user = { role: 'rbt_applicant' } as const;

/** Answers the first `correctCount` questions rightly and the rest wrongly, then submits. */
async function finishMock({ api, server }: SceneTools, correctCount: number): Promise<string> {
  const { db } = server.context;
  const { id, startedAt } = (await api.post<ExamAttempt>('/exams', { mode: 'mock' })).data;
  const [row] = await db.select().from(examAttempts).where(eq(examAttempts.id, id));
  const questions = await loadSnapshots(db, row?.snapshotHashes ?? []);
  await db
    .update(examAttempts)
    .set({
      answers: questions.map(({ correctIndex }, index) =>
        index < correctCount ? correctIndex : (correctIndex + 1) % 4
      ),
      answerTimes: questions.map(() => startedAt),
    })
    .where(eq(examAttempts.id, id));
  await api.post(`/exams/${id}/submit`);
  return id;
}

function openAfterTwoMocks(path: string): Scene['path'] {
  return async tools => {
    await finishMock(tools, 58);
    await finishMock(tools, 70);
    await tools.api.put('/study/plan', { examDate: DateTime.now().plus({ days: 19 }).toISODate() });
    return path;
  };
}

function openNewAttempt(request: object): Scene['path'] {
  return async ({ api }) =>
    `rbt/attempts/${(await api.post<ExamAttempt>('/exams', request)).data.id}`;
}

async function chooseFirstOption({ page }: SceneTools): Promise<void> {
  await page.getByRole('radio').first().click();
}

export const scenes: Scene[] = [
  { name: 'rbt-study-new', user, path: 'rbt' },
  { name: 'rbt-study-overview', user, path: openAfterTwoMocks('rbt') },
  {
    name: 'rbt-study-exam-date',
    user,
    path: 'rbt',
    interact: ({ pressControl }) => pressControl('rbt-study:plan.examDate'),
  },
  {
    name: 'rbt-study-flashcard',
    user,
    path: 'rbt/flashcards',
    interact: ({ pressControl }) => pressControl('rbt-study:cards.showAnswer'),
  },
  { name: 'rbt-study-practice-start', user, path: 'rbt/practice' },
  {
    name: 'rbt-study-practice-menu',
    user,
    path: 'rbt/practice',
    async interact({ page, getText, pressControl }) {
      await pressControl('rbt-study:practice.download');
      await page.getByText(getText('rbt-study:practice.stored'), { exact: true }).waitFor();
    },
  },
  {
    name: 'rbt-study-practice-feedback',
    user,
    path: openNewAttempt({ mode: 'practice', taskCode: 'A.1' }),
    interact: chooseFirstOption,
  },
  {
    name: 'rbt-study-practice-graph',
    user,
    path: openNewAttempt({ mode: 'practice', taskCode: 'A.7' }),
  },
  { name: 'rbt-study-mock-intro', user, path: openAfterTwoMocks('rbt/mock') },
  {
    name: 'rbt-study-mock-question',
    user,
    path: openNewAttempt({ mode: 'mock' }),
    interact: chooseFirstOption,
  },
  {
    name: 'rbt-study-mock-grid',
    user,
    path: openNewAttempt({ mode: 'mock' }),
    async interact(tools) {
      await chooseFirstOption(tools);
      await tools.pressControl('common:next');
      await tools.pressControl('rbt-study:mock.flag');
      await tools.pressControl('rbt-study:mock.allQuestions');
    },
  },
  {
    name: 'rbt-study-result',
    user,
    path: async tools => `rbt/attempts/${await finishMock(tools, 70)}`,
  },
  {
    name: 'rbt-study-review',
    user,
    path: async tools => `rbt/attempts/${await finishMock(tools, 40)}/review`,
  },
  { name: 'rbt-study-progress', user, path: openAfterTwoMocks('rbt/progress') },
  {
    name: 'rbt-study-tasks',
    user,
    path: openAfterTwoMocks('rbt/progress'),
    interact: ({ pressControl }) => pressControl('rbt-study:domains.D'),
  },
  { name: 'rbt-study-attempts', user, path: openAfterTwoMocks('rbt/attempts') },
];
