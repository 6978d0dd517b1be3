import { screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  pressControl,
  renderScreen,
  typeText,
} from '../../../../../../test/app/component';

test('search keeps only the questions whose text matches', async () => {
  await renderScreen('help-center');
  await typeText('Search for help', 'PASSWORD');
  await waitFor(() => expect(screen.queryByText('How do I cancel Premium?')).toBeNull());
  expect(screen.getByText(/I lost my phone/)).toBeOnTheScreen();
});

test('a line break in the subject is explained, and the message is kept', async () => {
  await renderScreen('contact');
  await typeText('Subject', 'One\nTwo');
  await typeText('How can we help?', 'My order is late');
  await pressControl('Send message');
  await screen.findByText('Keep this on one line.');
  expect(screen.getByLabelText('How can we help?')).toHaveDisplayValue('My order is late');
});

test('feedback that is retried after a failure keeps its id', async () => {
  const { api } = await renderScreen('feedback');
  await pressControl('4 out of 5');
  await pressControl('Send feedback');
  await screen.findByText(/We can't reach Steadykin/);
  api.routes['POST /feedback'] = {};
  await pressControl('Send feedback');
  await screen.findByText('Thank you');
  const [first, second] = api.requests.filter(request => request.route === 'POST /feedback');
  expect(second.body).toEqual({ id: first.body.id, kind: 'suggestion', rating: 4, text: '' });
});

test('a sent message is not restored as a draft', async () => {
  await renderScreen('contact?subject=Order', { routes: { 'POST /feedback': {} } });
  await typeText('How can we help?', 'My order is late');
  await pressControl('Send message');
  await screen.findByText('We got your message');
  await closeApp();
  await renderScreen('contact?subject=Order');
  expect(await screen.findByLabelText('How can we help?')).toHaveDisplayValue('');
});
