import { screen } from '@testing-library/react-native';
import { pressControl, renderScreen, typeText } from '../../../../../../test/app/component';

test.each([
  ['15', /^These questions start at 16 months.*Ask your child's doctor/],
  ['49', /^These questions stop at 48 months.*Ask your child's doctor/],
  ['2', 'Did you mean years? That is 24 months, plus the months since their birthday.'],
  ['2.5', 'Enter a whole number of months, like 24.'],
])('the age %s is explained instead of starting', async (ageText, expectedText) => {
  await renderScreen('questionnaire');
  await typeText("Your child's age in months", ageText);
  await pressControl('Start');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
