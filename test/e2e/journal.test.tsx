import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { DateTime } from 'luxon';
import {
  createAccount,
  launchApp,
  pressControl,
  queryDatabase,
  restartApp,
  setOnline,
} from '../app/e2e';

function getPastDate(dayCount: number) {
  return DateTime.utc().minus({ days: dayCount }).toISODate();
}

async function createJournal(entries: object[] = []) {
  const account = await createAccount();
  const { data: child } = await account.api.post('/child-profiles', { nickname: 'Mia' });
  const url = `/child-profiles/${child.id}/journal-entries`;
  await Promise.all(entries.map(entry => account.api.post(url, { kind: 'meltdown', ...entry })));
  return { account, childId: child.id, url };
}

async function listStoredKinds(userId: string) {
  const rows = await queryDatabase(
    'select kind from journal_entries where user_id = $1 order by kind',
    [userId]
  );
  return rows.map(row => row.kind);
}

/** Confirms a date through the calendar's callback, because its month grid needs a layout. */
async function chooseDate(rowLabel: RegExp, date: string) {
  await pressControl(rowLabel);
  const [calendar] = screen.UNSAFE_getAllByProps({ mode: 'single' });
  await act(async () =>
    fireEvent(calendar, 'confirm', { date: DateTime.fromISO(date).toJSDate() })
  );
}

test('entries logged offline, with no child profile yet, sync after a restart', async () => {
  const account = await createAccount();
  await launchApp({ account, path: 'journal' });
  await screen.findByText('No moments yet');
  await setOnline(false);
  await pressControl('Log: Meltdown');
  await pressControl('Log: Win');
  await restartApp('journal');
  await screen.findByLabelText(/^Meltdown, Today/);
  await setOnline(true);
  await waitFor(async () =>
    expect(await listStoredKinds(account.user.id)).toEqual(['meltdown', 'win'])
  );
});

test('an entry logged offline and one from another device both survive', async () => {
  const { account, url } = await createJournal([{ kind: 'meal' }]);
  await launchApp({ account, path: 'journal' });
  await screen.findByLabelText(/^Meal, /);
  await setOnline(false);
  await pressControl('Log: Shutdown');
  await account.api.post(url, { kind: 'win' });
  await setOnline(true);
  await waitFor(async () =>
    expect(await listStoredKinds(account.user.id)).toEqual(['meal', 'shutdown', 'win'])
  );
  expect(await screen.findByLabelText(/^Win, /)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Shutdown, /)).toBeOnTheScreen();
});

test('the time-of-day chart and its sentence match the entries', async () => {
  const times = ['15:00', '15:10', '15:59', '16:00', '16:30', '16:59', '08:00', '11:00', '19:00'];
  const { account } = await createJournal(
    times.map((time, index) => ({ localDateTime: `${getPastDate(index + 2)}T${time}:00` }))
  );
  await launchApp({ account, path: 'journal/patterns' });
  expect(
    await screen.findByText(/^6 of 9 meltdowns were between 3\sPM and 5\sPM\.$/)
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^By time of day.*2\sPM: 0; 3\sPM: 3; 4\sPM: 3; 5\sPM: 0/)
  ).toBeOnTheScreen();
});

test('patterns count entries beyond the first page', async () => {
  const { account, childId } = await createJournal();
  await queryDatabase(
    `insert into journal_entries (user_id, child_id, kind, local_date_time)
     select $1, $2, 'meltdown', $3::timestamp from generate_series(1, 450)`,
    [account.user.id, childId, `${getPastDate(3)}T15:00:00`]
  );
  await launchApp({ account, path: 'journal/patterns' });
  expect(await screen.findByText(/^450 of 450 meltdowns were between/)).toBeOnTheScreen();
});

test('the PDF holds the entries of the chosen dates only', async () => {
  const { account } = await createJournal([
    { localDateTime: `${getPastDate(41)}T23:59:59`, note: 'Note before' },
    { localDateTime: `${getPastDate(40)}T00:00:00`, note: 'Note first' },
    { localDateTime: `${getPastDate(10)}T23:59:59`, note: 'Note last' },
    { localDateTime: `${getPastDate(9)}T00:00:00`, note: 'Note after' },
  ]);
  await launchApp({ account, path: 'journal/report' });
  await chooseDate(/^First day/, getPastDate(40));
  await chooseDate(/^Last day/, getPastDate(10));
  await pressControl('Share PDF');
  const [{ html }] = jest.mocked(printToFileAsync).mock.lastCall;
  expect(html.match(/Note \w+/g)).toEqual(['Note first', 'Note last']);
});
