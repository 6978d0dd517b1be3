import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { pressControl, renderScreen, typeText } from '../../../../../../test/app/component';

const setDeviceRegion = regionCode =>
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en', regionCode }]);

beforeEach(() => setDeviceRegion('US'));

test("signed out and offline, one tap dials the number of the device's region", async () => {
  setDeviceRegion('AU');
  await renderScreen('welcome', { user: null });
  await pressControl('Help now');
  await pressControl('Call 000');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:000');
});

test('changing the country changes the numbers', async () => {
  await renderScreen('help-now', { user: null });
  await pressControl(/^Country/);
  await typeText('Search', 'new z');
  await pressControl('New Zealand');
  expect(screen.getByLabelText('Call 111')).toBeOnTheScreen();
});

test('a country with no numbers points to the local emergency number', async () => {
  setDeviceRegion('KE');
  await renderScreen('help-now', { user: null });
  expect(screen.getByText(/Call your local emergency number/)).toBeOnTheScreen();
});

test("the server's numbers replace the bundled ones", async () => {
  const items = [
    { country: 'US', kind: 'emergency', number: '555', contactMethod: 'call', review: null },
  ];
  await renderScreen('help-now', {
    routes: { 'GET /crisis-numbers': { items, nextCursor: null } },
  });
  expect(await screen.findByLabelText('Call 555')).toBeOnTheScreen();
});

test('where services have separate numbers, the missing-child card dials the police', async () => {
  setDeviceRegion('BR');
  await renderScreen('help-now', { user: null });
  await pressControl('Missing child');
  await pressControl('Police: call 190');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:190');
});
