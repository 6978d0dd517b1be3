import { screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { PermissionsAndroid } from 'react-native';
import { createAccount, launchApp, press, restartApp, setOnline, typeText } from '../app/e2e';

// The geolocation mock denies the location permission on iOS; this does so on Android.
beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});

async function submitAge(account, ageText: string) {
  await launchApp({ account, path: 'questionnaire' });
  await typeText("Your child's age in months", ageText);
  await press('Start');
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
    await press(answer ? 'Yes' : 'No');
    await press(index < 19 ? 'Next' : 'See result');
  }
  expect(
    await screen.findByRole('heading', { name: 'High: ask for an evaluation soon' })
  ).toBeOnTheScreen();
  expect(screen.getByText(/^This is a screening aid, not a diagnosis/)).toBeOnTheScreen();
  await press('Find help nearby');
  expect(await screen.findByText('Enter your area')).toBeOnTheScreen();
});

test('an unfinished questionnaire resumes with its answers after a restart', async () => {
  await submitAge(await createAccount(), '٢٤');
  await press('No');
  await press('Next');
  await restartApp('questionnaire');
  await press('Continue');
  await screen.findByText('Question 2 of 20');
  await press('Previous');
  expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
});

test('the shared summary holds every question and the loss of skills', async () => {
  const account = await createAccount();
  const result = await createSkillLossResult(account);
  await launchApp({ account, path: `questionnaire/results/${result.id}` });
  await press('Summary for the doctor');
  await press('Share as PDF');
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
  await press(/^Low: see a doctor/);
  expect(await screen.findByLabelText('Summary for the doctor')).toBeOnTheScreen();
});

test('a deleted result leaves the list of past results', async () => {
  const account = await createAccount();
  await createSkillLossResult(account);
  await launchApp({ account, path: 'questionnaire' });
  await press(/^Low: see a doctor/);
  await press('Delete this result');
  await press('Delete');
  expect(await screen.findByText('Your results will be kept here.')).toBeOnTheScreen();
});
