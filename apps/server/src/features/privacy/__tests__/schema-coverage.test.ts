import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../../../../test/server/test-server';
import { listForeignKeys, listOwnedTables, OWNER_COLUMN_NAMES } from '../schema-catalog';

/** Tables whose rows belong to no account. Add one only if it holds no user's data. */
const SHARED_TABLES = [
  'audit_entries',
  'crisis_numbers',
  'deleted_accounts',
  'flashcards',
  'guide_index_state',
  'guides',
  'imported_news_entries',
  'news_feeds',
  'news_items',
  'path_steps',
  'products',
  'programmes',
  'question_snapshots',
  'questions',
  'rate_limits',
  'resources',
  'seeded_records',
  'socket_io_attachments',
  'staff_uploads',
  'tips',
  'videos',
];

/** Tables with user data and no foreign key, which deletion reaches by other means. */
const UNLINKED_TABLES = [
  // Deleted by address.
  'sign_in_challenges',
  // Derived from public posts and comments, and deleted with their text.
  'translations',
];

/** References whose row outlives the account without naming it. */
const ANONYMIZED_REFERENCES = [
  'audit_entries.actor_id',
  'comments.author_id',
  'orders.user_id',
  'posts.author_id',
  'reports.reporter_id',
];

/** References to a user who does not own the row. */
const NON_OWNER_REFERENCES = ['audit_entries.actor_id', 'blocks.blocked_user_id'];

const server = useTestServer();

async function listTableNames(): Promise<string[]> {
  const { rows } = await server.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`
  );
  return rows.map(row => row.name);
}

async function listUserReferences() {
  const foreignKeys = await listForeignKeys(server.db);
  return foreignKeys
    .filter(key => key.parentTableName === 'users')
    .map(key => ({ ...key, name: `${key.tableName}.${key.columnName}` }));
}

test('every table is exported or declared to hold no account data', async () => {
  const { api } = await server.createUser();
  const exportedNames = Object.keys((await api.get('/me/export')).data);
  const unclassified = (await listTableNames()).filter(
    name =>
      !exportedNames.includes(toCamelCase(name)) &&
      ![...SHARED_TABLES, ...UNLINKED_TABLES].includes(name)
  );
  expect(unclassified).toEqual([]);
});

test('no shared table is exported', async () => {
  const ownedTables = listOwnedTables(await listForeignKeys(server.db), randomUUID());
  expect(
    ownedTables.map(table => table.tableName).filter(name => SHARED_TABLES.includes(name))
  ).toEqual([]);
});

test('every reference to a user cascades or is declared anonymized', async () => {
  const retained = (await listUserReferences()).filter(key => !key.isCascading);
  expect(retained.map(key => key.name)).toEqual(ANONYMIZED_REFERENCES);
});

test('every reference to a user is an owner column or declared not to be', async () => {
  const others = (await listUserReferences()).filter(
    key => !OWNER_COLUMN_NAMES.includes(key.columnName)
  );
  expect(others.map(key => key.name)).toEqual(NON_OWNER_REFERENCES);
});

test('every owner column has a foreign key to users', async () => {
  const { rows } = await server.db.execute<{ name: string }>(sql`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and column_name in ${OWNER_COLUMN_NAMES}`);
  const referenceNames = (await listUserReferences()).map(key => key.name);
  expect(rows.map(row => row.name).filter(name => !referenceNames.includes(name))).toEqual([]);
});

test('a new table and its child are exported and deleted without being registered', async () => {
  const { id, api } = await server.createUser();
  await server.db.execute(sql`
    create table notebooks (id uuid primary key, user_id uuid references users on delete cascade);
    create table notebook_pages (notebook_id uuid references notebooks on delete cascade, page_text text)`);
  try {
    await server.db.execute(sql`insert into notebooks values (${id}, ${id})`);
    await server.db.execute(sql`insert into notebook_pages values (${id}, 'private')`);
    expect((await api.get('/me/export')).data.notebookPages).toEqual([
      { notebookId: id, pageText: 'private' },
    ]);
    await api.delete('/me');
    expect((await server.db.execute(sql`select from notebook_pages`)).rowCount).toBe(0);
  } finally {
    await server.db.execute(sql`drop table notebook_pages, notebooks`);
  }
});
