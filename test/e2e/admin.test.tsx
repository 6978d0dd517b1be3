import { randomUUID } from 'node:crypto';
import type { Documents } from '@steadykin/mobile/src/platform/documents';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createAccount, launchApp, pressControl, restartApp, typeText } from '../app/e2e';

async function launchAsStaff(path: string, documents?: Documents) {
  const account = await createAccount({ isStaff: true });
  await launchApp({ account, path, services: documents && { documents } });
  return account;
}

/** A document picker that always returns one file. */
function createDocumentsStub(content: string, sizeBytes = content.length): Documents {
  return {
    pickDocument: async () => ({ uri: 'file:///document', name: 'document.csv', sizeBytes }),
    readText: async () => content,
    uploadDocument: jest.fn(async (_uri, { url, headers }) => {
      const { status, data } = await axios.post(url, content, { headers, responseType: 'text' });
      return { status, body: data };
    }),
  };
}

async function createRecord(type: string, values: object) {
  const { api } = await createAccount({ isStaff: true });
  const { data: record } = await api.post(`/admin/records/${type}`, { values });
  const url = `/admin/records/${type}/${record.id}`;
  return { api, record, url, readRecord: async () => (await api.get(url)).data };
}

test('acceptance check 12: submitted feedback appears in the admin feedback list', async () => {
  const text = `Please add more lessons ${randomUUID()}`;
  await launchApp({ account: await createAccount(), path: 'feedback' });
  await pressControl('4 out of 5');
  await typeText(/^What should we add/, text);
  await pressControl('Send feedback');
  await screen.findByText('Thank you');

  await launchAsStaff('admin');
  await pressControl(/^Feedback, /);
  await typeText('Search', text);
  await screen.findByText(text);
  await waitFor(() =>
    expect(screen.getAllByLabelText(/^Rated/).map(rating => rating.props['aria-label'])).toEqual([
      'Rated 4 of 5',
    ])
  );
});

test('a product published in two languages shows its price to a Spanish member', async () => {
  const name = `Reloj ${randomUUID()}`;
  const { api } = await launchAsStaff('admin/new/products');
  await typeText('Name', 'Sand timer');
  await typeText('Description', 'Runs for five minutes.');
  await pressControl('Español');
  await typeText('Name', name);
  await pressControl(/^Category/);
  await pressControl('Toys');
  await typeText('Price, with tax', '12.50');
  await typeText('In stock', '3');
  await pressControl('Publish');
  await screen.findByText('Saved');

  const member = await createAccount({ language: 'es' });
  const { data } = await member.api.get('/products?category=toys');
  expect(data.items).toContainEqual(expect.objectContaining({ name, priceMinor: 1250 }));
  await api.delete(
    `/admin/records/products/${data.items.find(product => product.name === name).id}`
  );
});

test('a stock count typed with a thousands separator is saved in full', async () => {
  const { record, readRecord } = await createRecord('products', {
    name: { en: 'Sand timer' },
    description: { en: 'Runs for five minutes.' },
    category: 'toys',
    priceMinor: 1250,
    currency: 'USD',
    stock: 3,
    imageKey: null,
    isPublished: false,
  });
  await launchAsStaff(`admin/records/products/${record.id}`);
  await typeText('In stock', '1,000');
  await pressControl(/^Save/);
  await screen.findByText('Saved');
  expect((await readRecord()).values.stock).toBe(1000);
});

test('an error in another language opens that language and keeps the form', async () => {
  await launchAsStaff('admin/new/tips');
  await pressControl('Français');
  await typeText('Text', 'a'.repeat(281));
  await pressControl('English');
  await typeText('Text', 'Name the next step.');
  await pressControl('Publish');
  expect(await screen.findByText('Use at most 280 characters.')).toBeOnTheScreen();
  await pressControl('English');
  expect(screen.getByDisplayValue('Name the next step.')).toBeOnTheScreen();
});

test('the second of two editors is told, and both edits are saved', async () => {
  const { api, record, url, readRecord } = await createRecord('resources', {
    name: 'Clinic',
    type: 'service',
    lat: -70,
    lng: 20,
  });
  await launchAsStaff(url.slice(1));
  await typeText('Name', 'Second editor');
  await api.patch(url, { version: record.version, values: { description: 'First editor' } });
  await pressControl('Save');
  await screen.findByText('Someone else just edited this');
  await pressControl('Keep editing');
  await pressControl('Save');
  await screen.findByText('Saved');
  expect((await readRecord()).values).toMatchObject({
    name: 'Second editor',
    description: 'First editor',
  });
});

test('a recorded review shows in the preview', async () => {
  const { url } = await createRecord('crisis-numbers', {
    country: 'AQ',
    kind: 'parent_support',
    number: '555 0100',
  });
  await launchAsStaff(url.slice(1));
  await pressControl('Record a review');
  await typeText("Reviewer's name and credentials", 'Dr. Example');
  await pressControl('Save the review');
  await screen.findByText(/^Reviewed by Dr. Example/);
  await pressControl('Preview');
  expect(
    await screen.findAllByText(/^Reviewed by Dr. Example/, { includeHiddenElements: true })
  ).toHaveLength(2);
});

test('a sheet is matched by hand, previewed and imported', async () => {
  const name = randomUUID();
  const { api } = await launchAsStaff(
    'admin/import/tips',
    createDocumentsStub(`Advice,Date\n${name},2001-01-01\nNo valid date,soon`)
  );
  await pressControl('Choose a file');
  await pressControl(/^Text, /);
  await pressControl('Advice');
  await pressControl('Preview');
  await screen.findByText('Row 3');
  await pressControl('Import rows (1)');
  await screen.findByText('The import is done.');
  expect((await api.get('/admin/records/tips', { params: { q: name } })).data.items).toHaveLength(
    1
  );
});

test('a video over 2 GB is refused without an upload', async () => {
  const documents = createDocumentsStub('', 2 * 1024 ** 3 + 1);
  await launchAsStaff('admin/new/videos', documents);
  await pressControl('Choose a video');
  expect(await screen.findByText(/^That video is over 2 GB/)).toBeOnTheScreen();
  expect(documents.uploadDocument).not.toHaveBeenCalled();
});

test('a caption file that is not UTF-8 is refused', async () => {
  const captions = '1\n00:00:01,000 --> 00:00:02,000\nEl ni\uFFFDo';
  await launchAsStaff('admin/new/videos', createDocumentsStub(captions));
  await pressControl('Choose a caption file');
  expect(await screen.findByText(/saved as UTF-8/)).toBeOnTheScreen();
});

test('a search of the reports queue leaves only the matching post', async () => {
  const [author, reporter] = await Promise.all([createAccount(), createAccount()]);
  const [matchingBody, otherBody] = [`First ${randomUUID()}`, `Second ${randomUUID()}`];
  for (const body of [matchingBody, otherBody]) {
    const { data: post } = await author.api.post('/posts', { topic: 'general', body });
    await reporter.api.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  }
  await launchAsStaff('admin/reports');
  await typeText('Search', matchingBody);
  await waitFor(() =>
    expect(screen.getAllByText(/^(First|Second) /).map(text => text.props.children)).toEqual([
      matchingBody,
    ])
  );
});

test('a member who opens an admin link stays outside Admin', async () => {
  await launchApp({ account: await createAccount(), path: 'admin/feedback' });
  expect(screen.queryByText('Handled')).toBeNull();
});

test('an unpublished record survives a restart', async () => {
  await launchAsStaff('admin/new/flashcards');
  await typeText('Front', 'Half written');
  await restartApp('admin/new/flashcards');
  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
});
