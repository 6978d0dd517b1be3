import { screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { PermissionsAndroid } from 'react-native';
import {
  createAccount,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../app/e2e';

// The geolocation mock denies the location permission on iOS; this does so on Android.
beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});

async function submitAge(account, ageText: string) {
  await launchApp({ account, path: 'questionnaire' });
  await typeText("Your child's age in months", ageText);
  await pressControl('Start');
}

async function listItems(account) {
  return (await account.api.get('/questionnaire?ageMonths=24')).data.items;
}

/** Stores a result whose only concern is a loss of skills. */
async function createSkillLossResult(account) {
  const answers = (await listItems(account)).map(
    item => item.id === 'skill_loss' || !item.concernAnswer
  );
  return (await account.api.post('/questionnaire/results', { childAgeMonths: 24, answers })).data;
}

test('acceptance check 6: nine concerns at 24 months show the high band, the disclaimer and a resources link', async () => {
  const account = await createAccount();
  await submitAge(account, '24');
  for (const [index, item] of (await listItems(account)).entries()) {
    await screen.findByText(item.text);
    const answer = index < 9 ? item.concernAnswer : !item.concernAnswer;
    await pressControl(answer ? 'Yes' : 'No');
    await pressControl(index < 19 ? 'Next' : 'See result');
  }
  expect(
    await screen.findByRole('heading', { name: 'High: ask for an evaluation soon' })
  ).toBeOnTheScreen();
  expect(screen.getByText(/^This is a screening aid, not a diagnosis/)).toBeOnTheScreen();
  await pressControl('Find help nearby');
  expect(await screen.findByText('Enter your area')).toBeOnTheScreen();
});

test('an unfinished questionnaire resumes with its answers after a restart', async () => {
  await submitAge(await createAccount(), '٢٤');
  await pressControl('No');
  await pressControl('Next');
  await restartApp('questionnaire');
  await pressControl('Continue');
  await screen.findByText('Question 2 of 20');
  await pressControl('Previous');
  expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
});

test('the shared summary holds every question and the loss of skills', async () => {
  const account = await createAccount();
  const result = await createSkillLossResult(account);
  await launchApp({ account, path: `questionnaire/results/${result.id}` });
  await pressControl('Summary for the doctor');
  await pressControl('Share as PDF');
  const [{ html }] = printToFileAsync.mock.lastCall;
  expect(result.items.filter(item => !html.includes(item.text.split(/['"]/)[0]))).toEqual([]);
  expect(html).toContain('The caregiver reports a loss of words or social skills.');
});

test('a past result opens offline after a restart', async () => {
  const account = await createAccount();
  await createSkillLossResult(account);
  await launchApp({ account, path: 'questionnaire' });
  await screen.findByText(/^Low: see a doctor/);
  await setOnline(false);
  await restartApp('questionnaire');
  await pressControl(/^Low: see a doctor/);
  expect(await screen.findByLabelText('Summary for the doctor')).toBeOnTheScreen();
});

test('a deleted result leaves the list of past results', async () => {
  const account = await createAccount();
  await createSkillLossResult(account);
  await launchApp({ account, path: 'questionnaire' });
  await pressControl(/^Low: see a doctor/);
  await pressControl('Delete this result');
  await pressControl('Delete');
  expect(await screen.findByText('Your results will be kept here.')).toBeOnTheScreen();
});
