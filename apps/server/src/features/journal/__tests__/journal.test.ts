import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { summarizeJournalPatterns } from '../pattern-summary';

const server = useTestServer();
const ENTRY = { kind: 'meltdown', localDateTime: '2026-03-08T02:30:00' };

async function createJournal(profileFields: object = {}) {
  const { api } = await server.createUser({ timeZone: 'America/New_York' });
  const { data: child } = await api.post('/child-profiles', { nickname: 'Mia', ...profileFields });
  return { api, childId: child.id, url: `/child-profiles/${child.id}/journal-entries` };
}

describe('a journal entry', () => {
  test("defaults to the current time in the user's time zone", async () => {
    const { api, url } = await createJournal();
    server.setNow(new Date('2026-07-01T02:15:00Z'));
    const { data } = await api.post(url, { kind: 'meltdown', note: 'At the store' });
    expect(data.localDateTime).toBe('2026-06-30T22:15:00');
  });

  test('keeps its hour after the user changes time zone', async () => {
    const { api, url } = await createJournal();
    await api.post(url, ENTRY);
    await api.patch('/me', { timeZone: 'Asia/Tokyo' });
    expect((await api.get(url)).data.items).toMatchObject([ENTRY]);
  });

  test('is stored once when its create is replayed', async () => {
    const { api, url } = await createJournal();
    const entry = { ...ENTRY, id: randomUUID() };
    await Promise.all([api.post(url, entry), api.post(url, entry)]);
    expect((await api.get(url)).data.items).toHaveLength(1);
  });

  test.each([
    ['localDateTime', '2099-01-01T00:00:00'],
    ['localDateTime', '2026-02-30T00:00:00'],
    ['localDateTime', '2026-02-01T00:00:00Z'],
    ['durationMin', -5],
    ['note', 'a'.repeat(1001)],
  ])('with an invalid %s is rejected at that field', async (field, value) => {
    const { api, url } = await createJournal();
    const { data } = await api.post(url, { ...ENTRY, [field]: value });
    expect(Object.keys(data.error.fields)).toEqual([field]);
  });

  test("cannot be replaced through another user's child", async () => {
    const [owner, other] = await Promise.all([createJournal(), createJournal()]);
    const { data: entry } = await owner.api.post(owner.url, ENTRY);
    expect((await other.api.put(`${other.url}/${entry.id}`, ENTRY)).status).toBe(404);
  });

  test('cannot be deleted by another user', async () => {
    const [owner, other] = await Promise.all([createJournal(), createJournal()]);
    const { data: entry } = await owner.api.post(owner.url, ENTRY);
    expect((await other.api.delete(`${owner.url}/${entry.id}`)).status).toBe(404);
  });
});

describe('a journal', () => {
  test.each(['get', 'post'])('answers 404 to %s from another user', async method => {
    const [{ url }, other] = await Promise.all([createJournal(), server.createUser()]);
    const data = method === 'post' ? ENTRY : undefined;
    expect((await other.api.request({ method, url, data })).status).toBe(404);
  });

  test('pages through entries that share one time without loss', async () => {
    const { api, url } = await createJournal();
    await Promise.all([1, 2, 3].map(() => api.post(url, ENTRY)));
    const { data: first } = await api.get(url, { params: { limit: 2 } });
    const { data: second } = await api.get(url, { params: { limit: 2, cursor: first.nextCursor } });
    const ids = [...first.items, ...second.items].map(entry => entry.id);
    expect([ids.length, new Set(ids).size]).toEqual([3, 3]);
  });
});

describe('the pattern summary', () => {
  async function summarizeEntries(entryCount: number, profileFields: object) {
    const { api, url, childId } = await createJournal(profileFields);
    server.setNow(new Date('2026-03-20T12:00:00Z'));
    const entry = { ...ENTRY, triggers: ['change_of_plan'], note: 'A private note' };
    await Promise.all(Array.from({ length: entryCount }, () => api.post(url, entry)));
    return summarizeJournalPatterns(server.context, childId);
  }

  test('holds counts and no note', async () => {
    expect(await summarizeEntries(5, { sharesPatternsWithAssistant: true })).toBe(
      '5 meltdowns were logged in the last 12 weeks; 5 were between 2:00 and 4:00; "change of plan" came before 5. ' +
        "These are counts from the user's journal and do not show a cause."
    );
  });

  test('is undefined without permission', async () => {
    expect(await summarizeEntries(5, {})).toBeUndefined();
  });

  test('is undefined when the profile is not shared', async () => {
    const flags = { isSharedWithAssistant: false, sharesPatternsWithAssistant: true };
    expect(await summarizeEntries(5, flags)).toBeUndefined();
  });

  test('is undefined for too few entries', async () => {
    expect(await summarizeEntries(4, { sharesPatternsWithAssistant: true })).toBeUndefined();
  });
});
