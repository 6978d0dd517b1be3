import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderScreen, TEST_USER } from '../../../../../test/app/component';

// Jest has no keyboard, so these tests check the props that a phone acts on.

function findAncestor(element, isMatch: (props) => boolean) {
  let ancestor = element.parent;
  while (ancestor && !isMatch(ancestor.props)) ancestor = ancestor.parent;
  return ancestor;
}

const isKeyboardAwareScrollView = props => props.bottomOffset !== undefined;
const isKeyboardAvoidingView = props => props.behavior === 'padding';

test('the sign-in code is in a scroll view that follows the keyboard', async () => {
  await renderScreen(`sign-in/${TEST_USER.id}?provider=email&address=jamie`, { user: null });
  const scrollView = findAncestor(screen.getByLabelText('6-digit code'), isKeyboardAwareScrollView);
  expect(scrollView.props.keyboardShouldPersistTaps).toBe('handled');
});

test('the sign-in code uses the number pad and autofills', async () => {
  await renderScreen(`sign-in/${TEST_USER.id}?provider=email&address=jamie`, { user: null });
  expect(screen.getByLabelText('6-digit code').props).toMatchObject({
    keyboardType: 'number-pad',
    textContentType: 'oneTimeCode',
    autoComplete: 'one-time-code',
  });
});

test('a focused field stays above a footer that rises with the keyboard', async () => {
  await renderScreen('onboarding', { user: { acceptedTerms: false } });
  fireEvent(screen.getByLabelText('Continue'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });
  const field = screen.getByLabelText('What should we call you?');
  expect(findAncestor(field, isKeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(200);
});

test('the chat composer rises with the keyboard', async () => {
  await renderScreen('conversation');
  const composer = screen.getByLabelText('Ask anything');
  expect(findAncestor(composer, isKeyboardAvoidingView).props.automaticOffset).toBe(true);
});

test('a field in a sheet rises with the keyboard', async () => {
  await renderScreen('help-now', { user: null });
  await pressControl(/^Country/);
  const field = await screen.findByPlaceholderText(/^Search/);
  expect(findAncestor(field, isKeyboardAvoidingView)).toBeTruthy();
});
