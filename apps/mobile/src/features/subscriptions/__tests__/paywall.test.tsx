import { screen } from '@testing-library/react-native';
import { pressControl, renderScreen } from '../../../../../../test/app/component';

const routes = {
  'GET /subscription': { isPremium: false, state: null, plan: null, expiresAt: null },
};

function createBilling(status: string) {
  return {
    getPlans: async () => [{ plan: 'monthly', priceMinor: 799, currency: 'USD' }],
    purchasePlan: async () => ({ status }),
    getStatus: async () => undefined,
  };
}

test('without billing the Paywall says that plans are not on sale', async () => {
  await renderScreen('premium', { routes });
  await screen.findByText(/Plans are not on sale/);
  expect(screen.queryByLabelText('Subscribe')).toBeNull();
});

test('nothing is sold while the subscription status is unknown', async () => {
  await renderScreen('premium', { services: { billing: createBilling('purchased') } });
  await screen.findByText("This didn't load");
  expect(screen.queryByLabelText('Subscribe')).toBeNull();
});

test.each([
  ['declined', /turned down the payment/],
  ['timed_out', /took too long/],
])('a purchase that is %s shows an error and sends no receipt', async (status, message) => {
  const { api } = await renderScreen('premium', {
    routes,
    services: { billing: createBilling(status) },
  });
  await pressControl('Subscribe');
  await screen.findByText(message);
  expect(api.requests.map(request => request.route)).not.toContain('POST /subscription');
});

test('the message limit is explained beside a way to urgent help', async () => {
  await renderScreen('premium?reason=message_limit');
  await screen.findByText("You've used today's 20 free messages");
  expect(screen.getByLabelText('Get urgent help')).toBeOnTheScreen();
});
