import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { animateToRegion } from 'react-native-maps';
import { pressControl, renderScreen } from '../../../../../../test/app/component';
import { GoogleMapView, MAP_LOAD_TIMEOUT_MS } from '../../../platform/maps/GoogleMapView';

const SAVED_AREA = { lat: 35.78, lng: -78.64, areaName: 'Raleigh, NC' };
const CLINIC = {
  id: 'clinic',
  name: 'Oak Clinic',
  type: 'service',
  lat: 35.8,
  lng: -78.64,
  isApproximate: false,
  addressText: '1 Elm St, Raleigh',
  phone: '+1 919 555 0100 ext. 12',
  website: null,
  description: '',
};
const SCHOOL = { ...CLINIC, id: 'school', name: 'Pine School', type: 'school', lat: 35.73 };

// The geolocation mock denies the location permission on iOS; this does so on Android.
beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});

function openResources(items, services = {}) {
  return renderScreen('resources', {
    user: SAVED_AREA,
    services,
    routes: {
      'GET /resources': request => ({
        items: typeof items === 'function' ? items(request.params) : items,
        nextCursor: null,
      }),
      'GET /saved-resources': { items: [], nextCursor: null },
      'GET /programmes': { items: [], nextCursor: null },
    },
  });
}

async function openReleaseMap(items) {
  await openResources(items, { MapView: GoogleMapView });
  await pressControl('Map');
  await screen.findAllByTestId('native-marker');
}

test('the release map gets the region of the search and a marker for each resource', async () => {
  await openReleaseMap([CLINIC, SCHOOL]);
  expect(screen.getByTestId('native-map').props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: 35.78, longitude: -78.64, latitudeDelta: expect.closeTo(0.2, 2) },
  });
  expect(screen.getAllByTestId('native-marker').map(marker => marker.props.coordinate)).toEqual([
    { latitude: 35.8, longitude: -78.64 },
    { latitude: 35.73, longitude: -78.64 },
  ]);
});

test('a cluster of nearby pins zooms the release map in on them', async () => {
  await openReleaseMap([CLINIC, { ...SCHOOL, lat: 35.802 }]);
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  fireEvent.press(screen.getByTestId('native-marker'));
  const [region] = animateToRegion.mock.lastCall;
  expect(region.latitude).toBeCloseTo(35.801, 3);
  expect(region.longitudeDelta).toBeLessThan(0.1);
});

test('a cluster of pins at one point lists them', async () => {
  await openReleaseMap([CLINIC, { ...SCHOOL, lat: CLINIC.lat }]);
  fireEvent.press(screen.getByTestId('native-marker'));
  expect(await screen.findByText('Pine School')).toBeOnTheScreen();
});

test('a map that never loads gives way to the list', async () => {
  await openResources([CLINIC], { MapView: GoogleMapView });
  await screen.findByText('Oak Clinic');
  jest.useFakeTimers();
  await pressControl('Map');
  await act(() => jest.advanceTimersByTimeAsync(MAP_LOAD_TIMEOUT_MS));
  jest.useRealTimers();
  expect(await screen.findByText('Oak Clinic')).toBeOnTheScreen();
});

test('a build without a Maps key offers only the list', async () => {
  await openResources([CLINIC]);
  await screen.findByText('Oak Clinic');
  expect(screen.queryByLabelText('Map')).toBeNull();
});

test("the device's location overrides the saved area", async () => {
  const location = {
    getCurrentLocation: async () => ({ status: 'found', lat: 42.35349, lng: -71.13291 }),
  };
  await openResources(({ lat, lng }) => (lat === 42.353 && lng === -71.133 ? [SCHOOL] : []), {
    location,
  });
  expect(await screen.findByText('Pine School')).toBeOnTheScreen();
});

test('an empty radius offers a wider one', async () => {
  await openResources(({ radiusKm }) => (radiusKm === 25 ? [SCHOOL] : []));
  await pressControl('Search within 25 km');
  expect(await screen.findByText('Pine School')).toBeOnTheScreen();
});

test('Call dials the number and pauses before its extension', async () => {
  await openResources([CLINIC]);
  await pressControl('Call, Oak Clinic');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+19195550100,12');
});

test("Directions to an approximate pin send the address to the phone's maps app", async () => {
  await openResources([{ ...CLINIC, isApproximate: true }]);
  await pressControl('Directions, Oak Clinic');
  const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  expect(Linking.openURL).toHaveBeenCalledWith(`${prefix}1%20Elm%20St%2C%20Raleigh`);
});
