import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  launchApp,
  pressControl,
  queryDatabase,
  restartApp,
  setAppState,
  setOnline,
} from '../app/e2e';

async function startMock() {
  const account = await createAccount({ role: 'rbt_applicant' });
  await launchApp({ account, path: 'rbt/mock' });
  await pressControl('Start the exam');
  await screen.findByText('Question 1 of 85');
  const [{ id }] = await queryDatabase('select id from exam_attempts where user_id = $1', [
    account.user.id,
  ]);
  return id as string;
}

async function readAttempt(id: string) {
  return (await queryDatabase('select * from exam_attempts where id = $1', [id]))[0];
}

async function pressRightOption(attemptId: string, questionIndex: number) {
  const { snapshot_hashes: hashes } = await readAttempt(attemptId);
  const [{ question }] = await queryDatabase(
    'select question from question_snapshots where hash = $1',
    [hashes[questionIndex]]
  );
  await pressControl(new RegExp(`^${'ABCD'[question.correctIndex]}\\. `));
}

async function setDeadline(attemptId: string, secondsFromNow: number) {
  await queryDatabase(
    'update exam_attempts set ends_at = now() + make_interval(secs => $2) where id = $1',
    [attemptId, secondsFromNow]
  );
}

async function markCardKnown() {
  await pressControl('Show answer');
  // The first presses fall inside the double-tap window and are ignored.
  await waitFor(async () => {
    if (screen.queryByLabelText('I know it')) await pressControl('I know it');
    expect(screen.getByText(/^1 of \d+ known$/)).toBeOnTheScreen();
  });
}

test('acceptance check 4: a mock survives backgrounding and a restart, then expires with a score', async () => {
  const id = await startMock();
  await pressRightOption(id, 0);
  await pressControl('Next');
  await setAppState('background');
  await setAppState('active');
  await restartApp('rbt');
  await pressControl(/^Mock exam, In progress/);
  await screen.findByText('Question 2 of 85');
  await pressRightOption(id, 1);
  await waitFor(async () => expect((await readAttempt(id)).answers[1]).not.toBeNull());

  await setAppState('background');
  await setDeadline(id, 2);
  await setAppState('active');
  expect(await screen.findByText(/^Time ran out/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 85 correct')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ethics: \d of 12$/)).toBeOnTheScreen();
  expect(await readAttempt(id)).toMatchObject({ state: 'expired', score: 2 });
});

test('an answer given offline survives a restart and counts after the deadline', async () => {
  const id = await startMock();
  await setOnline(false);
  await pressRightOption(id, 0);
  await restartApp(`rbt/attempts/${id}`);
  expect(await screen.findByRole('radio', { checked: true })).toBeOnTheScreen();
  await setDeadline(id, 0);
  await setOnline(true);
  expect(await screen.findByText(/^This result synced late/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 85 correct')).toBeOnTheScreen();
});

test('a submitted mock opens every question for review', async () => {
  await pressRightOption(await startMock(), 0);
  await pressControl('All questions');
  await pressControl('Finish exam');
  await pressControl('Submit my answers');
  await pressControl('Review every question');
  await pressControl('Question 1, correct');
  expect(await screen.findByText('Correct')).toBeOnTheScreen();
});

test('acceptance check 5: a known card is still known when the flashcards reopen', async () => {
  const account = await createAccount();
  await launchApp({ account, path: 'rbt/flashcards' });
  await markCardKnown();
  await waitFor(async () =>
    expect((await account.api.get('/flashcards/states')).data.items).toMatchObject([
      { known: true },
    ])
  );
  await restartApp('rbt/flashcards');
  await pressControl('Due and new');
  await pressControl('Known cards');
  expect(await screen.findByText('Known')).toBeOnTheScreen();
});

test('a card graded offline merges with one graded on another device', async () => {
  const account = await createAccount();
  await launchApp({ account, path: 'rbt/flashcards' });
  await screen.findByLabelText('Show answer');
  await setOnline(false);
  await markCardKnown();
  await restartApp('rbt/flashcards');
  await screen.findByText(/^1 of \d+ known$/);
  const otherCard = (await account.api.get('/flashcards')).data.items.at(-1);
  await account.api.post(`/flashcards/${otherCard.id}/reviews`, { known: true });
  await setOnline(true);
  expect(await screen.findByText(/^2 of \d+ known$/)).toBeOnTheScreen();
});

test('a downloaded practice set works offline after a restart', async () => {
  const account = await createAccount();
  await launchApp({ account, path: 'rbt/practice' });
  await pressControl(/^Download a set/);
  await screen.findByText('0 of 50 answered');
  await setOnline(false);
  await restartApp('rbt/practice');
  await pressControl(/^0 of 50 answered, /);
  await pressControl(/^A\. /);
  expect(await screen.findByText(/^(Correct|The right answer)$/)).toBeOnTheScreen();
  await setOnline(true);
  await waitFor(async () =>
    expect((await account.api.get('/study/progress')).data.tasks).toHaveLength(1)
  );
});
