import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { FakeBilling } from '../../dev/app/payments/fake-billing';
import {
  createAccount,
  dropNextResponse,
  launchApp,
  openDeepLink,
  pressControl,
  queryDatabase,
  restartApp,
  SERVER_URL,
  typeText,
} from '../app/e2e';

async function addToCart(productName: string) {
  await pressControl(new RegExp(`^${productName}`));
  await pressControl('Add to cart');
}

async function fillCheckout(cardLabel: string) {
  await pressControl('Check out');
  await typeText('Full name', 'Sam Lee');
  await typeText('Street address', '12 Oak Street');
  await typeText('City', 'Raleigh');
  await typeText('State or province', 'NC');
  await typeText('ZIP or postal code', '27601');
  await pressControl(cardLabel);
}

async function openCheckoutWithOneItem(cardLabel: string) {
  const account = await createAccount();
  await launchApp({ account, path: 'store' });
  await addToCart('Visual timer');
  await pressControl('View cart');
  await fillCheckout(cardLabel);
  return account;
}

async function listOrderStates({ api }) {
  return (await api.get('/orders')).data.items.map(order => order.state);
}

test('acceptance check 10: two items paid with a test card make a paid order and a notification', async () => {
  const account = await createAccount();
  await launchApp({ account, path: 'store' });
  await addToCart('Visual timer');
  await pressControl('Back');
  await addToCart('First and then board');
  await pressControl('View cart');
  await fillCheckout('Card that pays');
  await pressControl('Pay $41.45');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(await listOrderStates(account)).toEqual(['paid']);
  await openDeepLink('notifications');
  expect(await screen.findAllByText(/^Order \d+ is confirmed$/)).not.toHaveLength(0);
});

test('a declined card keeps the cart and the address for another card', async () => {
  const account = await openCheckoutWithOneItem('Card that declines');
  await pressControl('Pay $28.95');
  await screen.findByText(/Your card was declined/);
  await pressControl('Card that pays');
  await pressControl('Pay $28.95');
  await screen.findByText('Paid');
  expect(await listOrderStates(account)).toEqual(['paid', 'failed']);
});

test('paying again after a lost response makes one order', async () => {
  const account = await openCheckoutWithOneItem('Card that pays');
  dropNextResponse('POST /api/orders');
  await pressControl('Pay $28.95');
  await screen.findByText(/We lost the connection/);
  await pressControl('Pay $28.95');
  await screen.findByText('Paid');
  expect(await listOrderStates(account)).toEqual(['paid']);
});

test('a restart after a lost response finds the order and empties the cart', async () => {
  await openCheckoutWithOneItem('Card that pays');
  dropNextResponse('POST /api/orders');
  await pressControl('Pay $28.95');
  await screen.findByText(/We lost the connection/);
  await restartApp('cart');
  await screen.findByText(/Your last order did reach us/);
  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

test('the cart survives a restart', async () => {
  await launchApp({ account: await createAccount(), path: 'store' });
  await addToCart('Visual timer');
  await restartApp('cart');
  expect(await screen.findByText('$28.95')).toBeOnTheScreen();
});

test('subscribing at the message limit returns to the chat with the draft intact', async () => {
  const account = await createAccount();
  await queryDatabase(
    `insert into message_usage values ($1, (now() at time zone 'utc')::date, now() + interval '1 hour', 20)`,
    [account.user.id]
  );
  await launchApp({ account, path: 'conversation' });
  await typeText('Ask anything', 'How can I help at bedtime?');
  await pressControl('Send');
  await pressControl('Subscribe');
  await screen.findByText('Premium is on. Thank you!');
  expect(await screen.findByDisplayValue('How can I help at bedtime?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Subscribe')).toBeNull();
});

test('a purchase whose receipt never reached the server is completed at the next start', async () => {
  const account = await createAccount();
  await launchApp({ account });
  await new FakeBilling(SERVER_URL).purchasePlan('monthly');
  await restartApp();
  await waitFor(async () => expect((await account.api.get('/me')).data.isPremium).toBe(true));
});

test('deleting the account removes it from the server and wipes the device', async () => {
  const account = await createAccount();
  await launchApp({ account, path: 'store' });
  await addToCart('Visual timer');
  await openDeepLink('profile/delete');
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByText('Your account was deleted.');

  expect(await queryDatabase('select from users where id = $1', [account.user.id])).toEqual([]);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  ).not.toContain(account.user.id);
  expect(keychain.size).toBe(0);
});
