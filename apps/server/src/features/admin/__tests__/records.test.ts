import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { MAX_UPLOAD_BYTES, RECORD_TYPES } from '@steadykin/domain/admin';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { products } from '../../commerce/tables';
import { createRecord, PRODUCT, QUESTION, readSampleVideo, uploadFile } from './fixtures';

const server = useTestServer();
let staff: TestUser;
let member: TestUser;
beforeAll(async () => {
  staff = await server.createUser({ isStaff: true, displayName: 'Robin' });
  member = await server.createUser();
});

const REVIEW = { reviewerName: 'Dr. Example', reviewedOn: '2026-01-05' };
const PAST = '2026-01-01T00:00:00.000Z';
const CRISIS_NUMBER = { country: 'IS', kind: 'parent_support', number: '555 0100' };

function createGuideValues(title: string) {
  const content = {
    en: {
      title,
      overview: 'Overview.',
      steps: [{ title: 'Step', text: 'Text.' }],
      whenToGetHelp: 'Ask a doctor.',
      examples: ['How do I start swimming lessons?'],
    },
  };
  return { slug: randomUUID(), topic: 'daily_living', isSafetyCritical: false, content };
}

async function createVideoValues(title: string) {
  const { data: upload } = await uploadFile(staff, 'video', readSampleVideo());
  return {
    title: { en: title },
    summary: null,
    category: 'social',
    durationSec: upload.durationSec,
    videoKey: upload.key,
    posterKey: null,
    captions: null,
    presenterName: null,
    presenterCredentials: null,
    isModelWritten: false,
    premium: false,
    publishedAt: new Date().toISOString(),
  };
}

async function readAsMember(url: string): Promise<string> {
  return JSON.stringify((await member.api.get(url)).data);
}

function updateRecord(type: string, record: { id: string; version: string }, values: object) {
  return staff.api.patch(`/admin/records/${type}/${record.id}`, {
    version: record.version,
    values,
  });
}

async function listTitles(type: string, params: object): Promise<string[]> {
  return (await staff.api.get(`/admin/records/${type}`, { params })).data.items.map(
    (item: { title: string }) => item.title
  );
}

// Questions and feeds reach members indirectly, and have their own tests.
describe.each<[string, (text: string) => object | Promise<object>, string]>([
  ['videos', createVideoValues, '/videos?limit=100'],
  [
    'tips',
    text => ({ text: { en: text }, audience: 'all', date: new Date().toISOString().slice(0, 10) }),
    '/tips/daily',
  ],
  ['guides', createGuideValues, '/guides'],
  [
    'news',
    title => ({
      title,
      summary: '',
      sourceName: 'Steadykin',
      url: 'https://example.com/a',
      publishedAt: PAST,
    }),
    '/news',
  ],
  ['flashcards', front => ({ taskCode: 'A.1', front, back: 'Back' }), '/flashcards'],
  ['path-steps', title => ({ title, body: 'Body' }), '/path-steps'],
  ['resources', name => ({ name, type: 'school', lat: 10, lng: 10 }), '/resources?lat=10&lng=10'],
  [
    'programmes',
    text => ({
      type: 'certification',
      country: 'US',
      name: { en: text },
      summary: { en: 'a' },
      eligibility: { en: 'b' },
      howToApply: { en: 'c' },
      website: 'https://example.com',
    }),
    '/programmes?country=US',
  ],
  ['crisis-numbers', name => ({ ...CRISIS_NUMBER, name }), '/crisis-numbers?country=IS'],
  ['products', text => ({ ...PRODUCT, name: { en: text } }), '/products'],
])('%s', (type, createValues, memberUrl) => {
  test('a member sees a published record', async () => {
    const text = randomUUID();
    await createRecord(staff, type, await createValues(text));
    expect(await readAsMember(memberUrl)).toContain(text);
  });

  test('a member does not see a deleted record', async () => {
    const text = randomUUID();
    const { id } = await createRecord(staff, type, await createValues(text));
    await staff.api.delete(`/admin/records/${type}/${id}`);
    expect(await readAsMember(memberUrl)).not.toContain(text);
  });
});

describe('questions', () => {
  async function drawPublishedQuestion() {
    const question = await createRecord(staff, 'questions', QUESTION);
    const student = await server.createUser();
    const { data: attempt } = await student.api.post('/exams', {
      mode: 'practice',
      taskCode: 'A.1',
      questionCount: 50,
    });
    return { question, student, attempt };
  }

  test('a member draws a published question', async () => {
    const { question, attempt } = await drawPublishedQuestion();
    expect(attempt.questions).toContainEqual(
      expect.objectContaining({ id: question.id, stem: QUESTION.stem })
    );
  });

  test('deleting a question leaves an attempt whole', async () => {
    const { question, student, attempt } = await drawPublishedQuestion();
    await staff.api.delete(`/admin/records/questions/${question.id}`);
    expect((await student.api.get(`/exams/${attempt.id}`)).data.questions).toEqual(
      attempt.questions
    );
  });
});

describe('lists', () => {
  test.each(RECORD_TYPES)('%s can be listed in every order', async type => {
    for (const sort of ['newest', 'oldest', 'title', 'position'])
      expect((await staff.api.get(`/admin/records/${type}`, { params: { sort } })).status).toBe(
        200
      );
  });

  test.each(['newest', 'oldest', 'title'])('paging by %s returns each record once', async sort => {
    const ids: string[] = [];
    let cursor: string | undefined;
    do {
      const { data } = await staff.api.get('/admin/records/flashcards', {
        params: { sort, cursor, limit: 37 },
      });
      ids.push(...data.items.map((item: { id: string }) => item.id));
      cursor = data.nextCursor ?? undefined;
    } while (cursor);
    const { data } = await member.api.get('/flashcards');
    expect(ids.sort()).toEqual(data.items.map((card: { id: string }) => card.id).sort());
  });

  test('a search treats % as text', async () => {
    await createRecord(staff, 'path-steps', { title: 'Reach 100%_done', body: 'Body' });
    expect(await listTitles('path-steps', { q: '%_D' })).toEqual(['Reach 100%_done']);
  });

  test('moving a step down swaps it with the next one', async () => {
    const [first, second] = (await member.api.get('/path-steps')).data.items;
    await staff.api.post(`/admin/path-steps/${first.id}/move`, { direction: 'down' });
    expect((await member.api.get('/path-steps')).data.items.slice(0, 2)).toMatchObject([
      { id: second.id },
      { id: first.id },
    ]);
  });
});

describe('editing', () => {
  test('an invalid value is reported at its field', async () => {
    const { data } = await staff.api.post('/admin/records/products', {
      values: { ...PRODUCT, name: { en: 'Timer', es: 'x' } },
    });
    expect(Object.keys(data.error.fields)).toEqual(['name.es']);
  });

  test('a duplicate slug is reported at its field', async () => {
    const { values } = await createRecord(staff, 'guides', createGuideValues('Swimming'));
    const { data } = await staff.api.post('/admin/records/guides', { values });
    expect(data.error).toMatchObject({
      code: 'already_exists',
      fields: { slug: expect.any(String) },
    });
  });

  test('a repeated create makes one record', async () => {
    const body = {
      id: randomUUID(),
      values: { taskCode: 'A.1', front: randomUUID(), back: 'Back' },
    };
    await Promise.all([
      staff.api.post('/admin/records/flashcards', body),
      staff.api.post('/admin/records/flashcards', body),
    ]);
    expect(await listTitles('flashcards', { q: body.values.front })).toHaveLength(1);
  });

  test('of two concurrent edits of one version, one is refused', async () => {
    const record = await createRecord(staff, 'products', PRODUCT);
    const responses = await Promise.all(
      [1, 2].map(priceMinor => updateRecord('products', record, { priceMinor }))
    );
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test('an edit keeps the stock that a sale changed', async () => {
    const record = await createRecord(staff, 'products', PRODUCT);
    await server.db.update(products).set({ stock: 2 }).where(eq(products.id, record.id));
    expect((await updateRecord('products', record, { priceMinor: 999 })).data.values).toMatchObject(
      { priceMinor: 999, stock: 2 }
    );
  });

  test('an edit is listed in the audit log', async () => {
    await updateRecord('products', await createRecord(staff, 'products', PRODUCT), {
      name: { en: 'Audited timer' },
    });
    const { data } = await staff.api.get('/admin/audit', { params: { q: 'audited' } });
    expect(data.items).toMatchObject([
      { actorName: 'Robin', action: 'update', targetType: 'products' },
    ]);
  });
});

describe('professional reviews', () => {
  async function createReviewedRecord(type: string, values: object, review = REVIEW) {
    const { id, version } = await createRecord(staff, type, values);
    return (await staff.api.put(`/admin/records/${type}/${id}/review`, { version, review })).data;
  }

  test('a member sees who reviewed a crisis number', async () => {
    await createReviewedRecord('crisis-numbers', CRISIS_NUMBER);
    expect(await readAsMember('/crisis-numbers?country=IS')).toContain('Dr. Example');
  });

  test.each([
    ['questions', QUESTION, { correctIndex: 1 }],
    ['guides', createGuideValues('Swimming'), { topic: 'safety' }],
    ['crisis-numbers', CRISIS_NUMBER, { number: '555 0101' }],
  ])('an edit of %s clears the review', async (type, values, changes) => {
    const record = await createReviewedRecord(type, values);
    expect(record.review).toEqual(REVIEW);
    expect((await updateRecord(type, record, changes)).data.review).toBeNull();
  });

  test('saving without a change keeps the review', async () => {
    const record = await createReviewedRecord('questions', QUESTION);
    expect((await updateRecord('questions', record, record.values)).data.review).toEqual(REVIEW);
  });

  test('a review cannot be dated in the future', async () => {
    const { error } = await createReviewedRecord('questions', QUESTION, {
      ...REVIEW,
      reviewedOn: '2099-01-01',
    });
    expect(error.code).toBe('review_in_future');
  });
});

describe('uploads', () => {
  /** Sends the headers and one byte, and leaves the request open. */
  function startUpload(
    kind: string,
    headers: Record<string, string | number>
  ): Promise<number | undefined> {
    return new Promise((resolve, reject) => {
      const upload = request(
        `${server.url}/api/admin/uploads/${kind}`,
        { method: 'POST', headers: { Authorization: `Bearer ${staff.token}`, ...headers } },
        response => {
          resolve(response.statusCode);
          upload.destroy();
        }
      );
      upload.on('error', reject).write('x');
    });
  }

  async function uploadImage(): Promise<string> {
    const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    return (
      await staff.api.post('/admin/uploads/image', {
        dataUri: `data:image/png;base64,${png.toString('base64')}`,
      })
    ).data.key;
  }

  test.each(['video', 'sheet'] as const)(
    'a %s past its limit is refused before its body arrives',
    async kind => {
      expect(await startUpload(kind, { 'Content-Length': MAX_UPLOAD_BYTES[kind] + 1 })).toBe(413);
    }
  );

  test('an upload of unknown length is refused', async () => {
    expect(await startUpload('video', { 'Transfer-Encoding': 'chunked' })).toBe(411);
  });

  test("a video's duration is read from the file", async () => {
    expect((await uploadFile(staff, 'video', readSampleVideo())).data.durationSec).toBeGreaterThan(
      10
    );
  });

  test('a file that is not a video is refused', async () => {
    expect((await uploadFile(staff, 'video', 'plain text')).data.error.code).toBe('invalid_video');
  });

  test('a record cannot adopt a file that staff did not upload', async () => {
    const imageKey = await server.context.media.saveFile(Buffer.from('photo'), 'jpg');
    const { data } = await staff.api.post('/admin/records/products', {
      values: { ...PRODUCT, imageKey },
    });
    expect(data.error.code).toBe('upload_expired');
  });

  test('cleanup deletes a replaced image and keeps the current one', async () => {
    const keys = [await uploadImage(), await uploadImage()];
    await updateRecord(
      'products',
      await createRecord(staff, 'products', { ...PRODUCT, imageKey: keys[0] }),
      { imageKey: keys[1] }
    );
    server.setNow(new Date(Date.now() + 25 * 60 * 60 * 1000));
    await server.runJob('delete_unused_uploads');
    expect(keys.map(key => existsSync(server.context.media.getFilePath(key)))).toEqual([
      false,
      true,
    ]);
  });
});
