import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import {
  FakeApiError,
  openDeepLink,
  pressControl,
  renderScreen,
  reportNetworkState,
  typeText,
} from '../../../../../../test/app/component';
import { createJournalEntry } from '../journal-entry';

const CHILD = { id: 'child', nickname: 'Mia' };
const ENTRIES_URL = '/child-profiles/child/journal-entries';

function openJournal(path: string, items: object[] = []) {
  return renderScreen(path, {
    routes: {
      'GET /child-profiles': { items: [CHILD], nextCursor: null },
      [`GET ${ENTRIES_URL}`]: { items, nextCursor: null },
    },
  });
}

test('a double tap logs one entry, without waiting for the server', async () => {
  await openJournal('journal');
  await screen.findByText('No moments yet');
  const tile = screen.getByLabelText('Log: Meltdown');
  const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  fireEvent.press(tile);
  fireEvent.press(tile);
  frozenClock.mockRestore();
  expect(screen.getAllByLabelText(/^Meltdown, Today/)).toHaveLength(1);
});

test.each([
  ['How long, in minutes?', '-5', 'This must be 0 or more.'],
  ['Note', 'a'.repeat(1001), 'Use at most 1000 characters.'],
])('invalid input in "%s" is explained at the field', async (label, text, expectedError) => {
  await openJournal('journal/entry');
  await typeText(label, text);
  await pressControl('Save');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('a future date is explained at the field', async () => {
  await openJournal('journal/entry');
  await pressControl(/^Date, /);
  const [calendar] = screen.UNSAFE_getAllByProps({ mode: 'single' });
  await act(async () => fireEvent(calendar, 'confirm', { date: new Date(2098, 0, 1) }));
  expect(await screen.findByText(/^That time hasn't come yet/)).toBeOnTheScreen();
});

test('a deleted entry returns on Undo', async () => {
  await openJournal('journal', [createJournalEntry(CHILD.id, 'win')]);
  await pressControl(/^Win, Today/);
  await pressControl('Delete this moment');
  await screen.findByText('No moments yet');
  await pressControl('Undo');
  expect(await screen.findByLabelText(/^Win, Today/)).toBeOnTheScreen();
});

test('an edit that the server refuses stays visible with its text', async () => {
  const entry = createJournalEntry(CHILD.id, 'win');
  const { api } = await openJournal('journal', [entry]);
  api.routes[`PUT ${ENTRIES_URL}/${entry.id}`] = () => {
    throw new FakeApiError(400, 'entry_in_future');
  };
  await pressControl(/^Win, Today/);
  await typeText('Note', 'Tried a pear');
  await pressControl('Save');
  await screen.findByText(/is saved only on this phone/);
  expect(screen.getByText('Tried a pear')).toBeOnTheScreen();
});

test('patterns say when there are too few entries', async () => {
  await openJournal('journal/patterns', [createJournalEntry(CHILD.id, 'meltdown')]);
  expect(await screen.findByText(/^You logged 1 of this kind/)).toBeOnTheScreen();
});

test('the report omits notes when they are switched off', async () => {
  await openJournal('journal/report', [
    { ...createJournalEntry(CHILD.id, 'meal'), note: 'Private' },
  ]);
  await pressControl('Include my notes');
  await pressControl('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(jest.mocked(printAsync).mock.lastCall[0].html).not.toContain('Private');
});

test('an entry logged before the first profile load goes to the existing child', async () => {
  const { api } = await renderScreen('journal');
  await pressControl('Log: Win');
  await screen.findByLabelText(/^Win, Today/);
  api.routes['GET /child-profiles'] = { items: [CHILD], nextCursor: null };
  await reportNetworkState(false);
  await reportNetworkState(true);
  const findFirstWrite = () => api.requests.find(({ route }) => route.startsWith('PUT /child-'));
  await waitFor(() => expect(findFirstWrite()?.route).toContain(ENTRIES_URL));
});

test('sign-out warns about an entry that awaits the first profile load', async () => {
  await renderScreen('journal');
  await pressControl('Log: Win');
  await openDeepLink('profile');
  await pressControl('Sign out');
  expect(await screen.findByText(/^Some of your changes have not been sent/)).toBeOnTheScreen();
});

test("an entry moved to a sibling leaves the first child's journal", async () => {
  await renderScreen('journal', {
    routes: {
      'GET /child-profiles': {
        items: [CHILD, { id: 'sibling', nickname: 'Leo' }],
        nextCursor: null,
      },
      [`GET ${ENTRIES_URL}`]: { items: [createJournalEntry(CHILD.id, 'win')], nextCursor: null },
    },
  });
  await pressControl(/^Win, Today/);
  await pressControl('Leo');
  await pressControl('Save');
  await screen.findByText('No moments yet');
  await pressControl('Leo');
  expect(await screen.findByLabelText(/^Win, Today/)).toBeOnTheScreen();
});
