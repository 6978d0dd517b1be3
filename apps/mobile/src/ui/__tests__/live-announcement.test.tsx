import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from '../AppText';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
// TalkBack reads a live region by itself.
const getExpectedCalls = (text: string) => (Platform.OS === 'ios' ? [[text]] : []);

beforeEach(() => announce.mockClear());

test('an alert is announced when it appears', () => {
  render(
    <AppText role="alert" aria-live="polite">
      Wrong code
    </AppText>
  );
  expect(announce.mock.calls).toEqual(getExpectedCalls('Wrong code'));
});

test('other live text is announced only when it changes', () => {
  const { rerender } = render(<AppText aria-live="polite">Sending</AppText>);
  rerender(<AppText aria-live="polite">Sent</AppText>);
  expect(announce.mock.calls).toEqual(getExpectedCalls('Sent'));
});
