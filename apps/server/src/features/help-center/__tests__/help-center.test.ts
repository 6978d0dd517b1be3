import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@steadykin/domain';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';

const server = useTestServer();
const CONTACT_MESSAGE = {
  kind: 'contact',
  replyAddress: 'sam@example.com',
  subject: 'Order',
  text: 'Where is it?',
};

test('a rating is stored with its text', async () => {
  const { api } = await server.createUser();
  const response = await api.post('/feedback', {
    kind: 'suggestion',
    rating: 4,
    text: 'More lessons',
  });
  expect(response.data).toMatchObject({ rating: 4, text: 'More lessons', handledAt: null });
});

test.each([0, 6, 2.5])('a rating of %s is refused', async rating => {
  const { api } = await server.createUser();
  expect((await api.post('/feedback', { kind: 'suggestion', rating, text: '' })).status).toBe(400);
});

test('a contact message that is sent twice is mailed to the team once', async () => {
  const { api } = await server.createUser();
  const message = { ...CONTACT_MESSAGE, id: randomUUID() };
  await api.post('/feedback', message);
  await api.post('/feedback', message);
  await server.runQueuedJobs('mail_contact_message');
  expect(server.sentMail).toMatchObject([
    {
      to: 'team@example.com',
      replyTo: 'sam@example.com',
      text: expect.stringContaining('Where is it?'),
    },
  ]);
});

test.each(['subject', 'replyAddress'])('a line break in %s is refused', async field => {
  const { api } = await server.createUser();
  const response = await api.post('/feedback', {
    ...CONTACT_MESSAGE,
    [field]: 'a@example.com\nb@example.com',
  });
  expect(response.data.error.fields).toHaveProperty(field);
});

test.each(['terms', 'privacy'])(
  '/%s is a public page that says how to delete an account',
  async name => {
    expect(await (await fetch(`${server.url}/${name}`)).text()).toContain('Delete my account');
  }
);

test("a public page follows the browser's language and direction", async () => {
  const response = await fetch(`${server.url}/privacy`, {
    headers: { 'Accept-Language': 'ar-EG,ar;q=0.9' },
  });
  expect(await response.text()).toContain('<html lang="ar" dir="rtl">');
});

test.each(['terms', 'privacy'])('%s has the same paragraphs in every language', async name => {
  const outlines = await Promise.all(
    LANGUAGES.map(async language => {
      const { data } = await server.anonymousApi.get(`/legal/${name}`, { params: { language } });
      return data.sections
        .map(
          (section: { id: string; paragraphs: string[] }) =>
            `${section.id}:${section.paragraphs.length}`
        )
        .join();
    })
  );
  expect(new Set(outlines).size).toBe(1);
});
