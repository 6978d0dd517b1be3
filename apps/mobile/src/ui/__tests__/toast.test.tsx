import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastProvider, useToast } from '../toast';

function UndoToast() {
  const showToast = useToast();
  useEffect(() => showToast('Removed', { label: 'Undo', onPress: jest.fn() }), [showToast]);
  return null;
}

function showUndoToast(isScreenReaderEnabled: boolean) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  render(
    <ToastProvider>
      <UndoToast />
    </ToastProvider>
  );
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  screen.unmount();
  jest.useRealTimers();
});

test('a toast hides after 6 seconds', async () => {
  showUndoToast(false);
  await advanceTime(6000);
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test("with a screen reader, a toast's action stays for 30 seconds", async () => {
  showUndoToast(true);
  await advanceTime(29_000);
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.queryByLabelText('Undo')).toBeNull();
});
