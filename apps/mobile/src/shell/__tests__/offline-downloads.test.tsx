import { screen, waitFor } from '@testing-library/react-native';
import { closeApp, renderScreen } from '../../../../../test/app/component';

const STEP = { id: 'step', order: 1, title: 'Apply online', body: 'Text', url: null, doneAt: null };
const CLINIC = {
  id: 'clinic',
  name: 'Oak Clinic',
  type: 'service',
  lat: 35.8,
  lng: -78.64,
  isApproximate: false,
  addressText: '',
  phone: null,
  website: null,
  description: '',
};

test.each([
  ['rbt/path', 'GET /path-steps', STEP, STEP.title],
  ['saved-resources', 'GET /saved-resources', CLINIC, CLINIC.name],
])('the first visit to %s needs no server', async (path, route, record, expectedText) => {
  const user = { role: 'rbt_applicant' } as const;
  const { api } = await renderScreen('', {
    user,
    routes: { [route]: { items: [record], nextCursor: null } },
  });
  await waitFor(() => expect(api.requests.map(request => request.route)).toContain(route));
  await closeApp();
  await renderScreen(path, { user });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
