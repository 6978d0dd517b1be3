import { LANGUAGES } from '@steadykin/domain';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { getItemIds, getItems, questionnaireDefinition } from '../items';

const AGES_MONTHS = Array.from({ length: 33 }, (_, index) => 16 + index);
const server = useTestServer();

function createRequest(concernIndexes: number[]) {
  const answers = getItems(getItemIds(24), 'en').map(
    (item, index) => item.concernAnswer === concernIndexes.includes(index)
  );
  return { childAgeMonths: 24, answers };
}

describe('the items', () => {
  test('are 20 distinct ones at every age', () => {
    expect(AGES_MONTHS.filter(age => new Set(getItemIds(age)).size !== 20)).toEqual([]);
  });

  test('give a low score to a child who has only the milestones of earlier ages', () => {
    const countUnreached = (age: number) =>
      getItemIds(age).filter(id => (questionnaireDefinition.items[id]!.milestoneMonths ?? 0) >= age)
        .length;
    expect(AGES_MONTHS.filter(age => countUnreached(age) > 2)).toEqual([]);
  });

  test('ask about loss of skills at every age', () => {
    expect(AGES_MONTHS.filter(age => !getItemIds(age).includes('skill_loss'))).toEqual([]);
  });

  test.each(LANGUAGES)('have a question and an example in %s', language => {
    const items = getItems(Object.keys(questionnaireDefinition.items), language);
    expect(items.filter(item => !/[?؟？]$/.test(item.text) || !item.example)).toEqual([]);
  });

  test("are served in the user's language", async () => {
    const { api } = await server.createUser({ language: 'es-MX' });
    expect((await api.get('/questionnaire?ageMonths=24')).data.items[0].text).toMatch(/^¿/);
  });

  test.each([15, 49])('are refused for %i months, with where to turn', async ageMonths => {
    const { api } = await server.createUser();
    const { data } = await api.get('/questionnaire', { params: { ageMonths } });
    expect(data.error.fields.ageMonths).toBe(
      `must be from 16 to 48 months; received ${ageMonths}. At other ages, ask the child's doctor`
    );
  });
});

describe('a result', () => {
  test('is scored by the server', async () => {
    const { api } = await server.createUser();
    const { data } = await api.post('/questionnaire/results', {
      ...createRequest([0, 1, 2, 3, 4, 5, 6, 7, 8]),
      score: 0,
    });
    expect(data).toMatchObject({ score: 9, band: 'high', hasSkillLoss: false });
  });

  test('flags a loss of skills in the low band', async () => {
    const { api } = await server.createUser();
    expect((await api.post('/questionnaire/results', createRequest([19]))).data).toMatchObject({
      band: 'low',
      hasSkillLoss: true,
    });
  });

  test('keeps the items that were answered', async () => {
    const { api } = await server.createUser();
    const { data: result } = await api.post('/questionnaire/results', createRequest([]));
    const originalItemIds = getItemIds(16);
    await server.context.pool.query(
      'update questionnaire_results set item_ids = $1 where id = $2',
      [originalItemIds, result.id]
    );
    expect((await api.get(`/questionnaire/results/${result.id}`)).data.items).toEqual(
      getItems(originalItemIds, 'en')
    );
  });

  test('needs 20 answers', async () => {
    const { api } = await server.createUser();
    expect(
      (await api.post('/questionnaire/results', { childAgeMonths: 24, answers: [true] })).status
    ).toBe(400);
  });

  test('is stored once when it is sent twice', async () => {
    const { api } = await server.createUser();
    const request = { id: crypto.randomUUID(), ...createRequest([]) };
    await Promise.all([
      api.post('/questionnaire/results', request),
      api.post('/questionnaire/results', request),
    ]);
    expect((await api.get('/questionnaire/results')).data.items).toHaveLength(1);
  });

  test('is listed after newer ones, across pages', async () => {
    const { api } = await server.createUser();
    const { data: olderResult } = await api.post('/questionnaire/results', createRequest([]));
    server.setNow(new Date(Date.now() + 60_000));
    await api.post('/questionnaire/results', createRequest([]));
    const { nextCursor } = (await api.get('/questionnaire/results?limit=1')).data;
    expect(
      (await api.get('/questionnaire/results', { params: { cursor: nextCursor } })).data.items
    ).toEqual([olderResult]);
  });

  test.each(['get', 'delete'] as const)('answers 404 to %s by another user', async method => {
    const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const { data } = await owner.api.post('/questionnaire/results', createRequest([]));
    expect((await otherUser.api[method](`/questionnaire/results/${data.id}`)).status).toBe(404);
  });
});
