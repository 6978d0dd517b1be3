import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid } from 'react-native';
import { SvgMapView } from '../../dev/app/maps/SvgMapView';
import {
  createAccount,
  launchApp,
  pressControl,
  queryDatabase,
  restartApp,
  setOnline,
  typeText,
} from '../app/e2e';

const RALEIGH = { lat: 35.78, lng: -78.64, areaName: 'Raleigh, NC' };

// The geolocation mock denies the location permission on iOS; this does so on Android.
beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});

test('acceptance check 9: without location permission, the map centres its pins on the postcode', async () => {
  const account = await createAccount();
  const [{ name, lat, lng }] = (await account.api.get('/geocode?q=02134')).data.items;
  const { data: user } = await account.api.patch('/me', { lat, lng, areaName: name });
  await launchApp({ account: { ...account, user }, path: 'resources' });
  await pressControl('Map');
  await screen.findByText(/places found$/);

  const { region, markers } = screen.UNSAFE_getByType(SvgMapView).props;
  expect(region).toMatchObject({ lat: expect.closeTo(42.35, 1), lng: expect.closeTo(-71.13, 1) });
  expect(markers.length).toBeGreaterThan(1);
  for (const marker of markers) {
    expect(Math.abs(marker.lat - region.lat)).toBeLessThan(region.latDelta / 2);
    expect(Math.abs(marker.lng - region.lng)).toBeLessThan(region.lngDelta / 2);
  }
  await pressControl(/^Sample Speech Clinic/);
  expect(await screen.findByText(/12 Example Street, Boston/)).toBeOnTheScreen();
});

test('an area entered at the prompt is remembered after a restart', async () => {
  const account = await createAccount();
  // Waits for the geocoder's index, which is built on first use.
  await account.api.get('/geocode?q=27607');
  await launchApp({ account, path: 'resources' });
  await screen.findByText('Enter your area');
  await typeText('ZIP code, postcode or town', '27607');
  await pressControl('Find area');
  await screen.findByText('Sample Speech Clinic');
  await waitFor(async () =>
    expect((await account.api.get('/me')).data.areaName).toBe('Raleigh, NC 27607')
  );
  await restartApp('resources');
  expect(await screen.findByText('Raleigh, NC 27607')).toBeOnTheScreen();
});

test('a resource saved offline survives a restart and is sent on reconnection', async () => {
  const account = await createAccount(RALEIGH);
  await launchApp({ account, path: 'resources' });
  await screen.findByText('Sample Speech Clinic');
  await setOnline(false);
  await pressControl('Save Sample Speech Clinic');
  await restartApp('saved-resources');
  await screen.findByText('Sample Speech Clinic');
  await setOnline(true);
  await waitFor(async () =>
    expect((await account.api.get('/saved-resources')).data.items).toMatchObject([
      { name: 'Sample Speech Clinic' },
    ])
  );
});

test("a saved resource's details open offline after a restart", async () => {
  const account = await createAccount();
  const name = `Clinic ${randomUUID()}`;
  const [{ id }] = await queryDatabase(
    `insert into resources (name, type, lat, lng, description) values ($1, 'service', -40, 0, 'Feeding therapy') returning id`,
    [name]
  );
  await account.api.put(`/saved-resources/${id}`);
  await launchApp({ account, path: 'saved-resources' });
  await screen.findByText(name);
  await setOnline(false);
  await restartApp(`resources/${id}`);
  expect(await screen.findByText('Feeding therapy')).toBeOnTheScreen();
});

test("the country's programmes show where the radius is empty", async () => {
  await launchApp({
    account: await createAccount({ country: 'AU', lat: -25, lng: 130, areaName: 'Outback' }),
    path: 'resources',
  });
  await pressControl('Government programs');
  await pressControl(/^Carer Gateway/);
  expect(await screen.findByText('Anyone who gives unpaid care.')).toBeOnTheScreen();
});
