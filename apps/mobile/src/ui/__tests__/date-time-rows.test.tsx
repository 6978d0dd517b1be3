import { act, fireEvent, screen } from '@testing-library/react-native';
import { Calendar, TimePicker } from 'react-native-paper-dates';
import { pressControl, renderScreen, typeText } from '../../../../../test/app/component';
import arabic from '../../i18n/locales/ar/journal.json';
import { deviceLayoutDirection } from '../../platform/layout-direction';
import { writeRecords } from '../../sync/record-storage';

const routes = {
  'GET /child-profiles': { items: [{ id: 'child', nickname: 'Mia' }], nextCursor: null },
  'GET /child-profiles/child/journal-entries': { items: [], nextCursor: null },
};

test('Done applies the time on the clock', async () => {
  await renderScreen('journal/entry', { routes });
  await pressControl(/^Time, /);
  fireEvent(screen.UNSAFE_getByType(TimePicker.type), 'change', { hours: 0, minutes: 5 });
  await pressControl('Done');
  expect(screen.getByLabelText(/^Time, 12:05\sAM/)).toBeOnTheScreen();
});

async function submitTypedTime(text: string) {
  await renderScreen('journal/entry', { routes });
  await pressControl(/^Time, /);
  await pressControl('Type the time');
  await typeText('Type the time', text);
  await pressControl('Done');
}

test('Done applies a typed time', async () => {
  await submitTypedTime('12:05 am');
  expect(screen.getByLabelText(/^Time, 12:05\sAM/)).toBeOnTheScreen();
});

test('an invalid typed time is explained at the field', async () => {
  await submitTypedTime('25:00');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a time like 9:30 PM.');
});

test('closing the time sheet keeps the previous time', async () => {
  await renderScreen('journal/entry', { routes });
  const { accessibilityLabel } = (await screen.findByLabelText(/^Time, /)).props;
  await pressControl(accessibilityLabel);
  fireEvent(screen.UNSAFE_getByType(TimePicker.type), 'change', { hours: 0, minutes: 5 });
  await pressControl('Close');
  expect(screen.getByLabelText(accessibilityLabel)).toBeOnTheScreen();
});

test('one press chooses a date in the right-to-left calendar', async () => {
  await writeRecords([['device/preferences', { language: 'ar' }]]);
  const layoutDirection = { ...deviceLayoutDirection, isRtl: () => true };
  await renderScreen('journal/entry', {
    routes,
    user: { language: 'ar' },
    services: { layoutDirection },
  });
  await pressControl(new RegExp(`^${arabic.editor.date}, `));
  // The month grid needs a layout, so the press is reported through the calendar's callback.
  const datePressed = new Date(2020, 2, 4);
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(Calendar.type), 'change', {
      datePressed,
      dates: [datePressed],
    })
  );
  expect(screen.getByLabelText(/, [4٤] مارس/)).toBeOnTheScreen();
});
