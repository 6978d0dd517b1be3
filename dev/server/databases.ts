import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** The URL of database `name` on the server of DATABASE_URL, or else on localhost. */
function getDatabaseUrl(name: string): string {
  const url = new URL(
    process.env.DATABASE_URL ||
      `postgres://${process.env.PGUSER ?? userInfo().username}@localhost:5432`
  );
  url.pathname = name;
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${error.message || error.code}`
    );
  });
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(name: string): Promise<string> {
  const SQLSTATE_DUPLICATE_DATABASE = '42P04';
  await runAdminStatement(`create database ${pg.escapeIdentifier(name)}`).catch(
    (error: pg.DatabaseError) => {
      if (error.code !== SQLSTATE_DUPLICATE_DATABASE) throw error;
    }
  );
  return getDatabaseUrl(name);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(
  templateName = 'template0'
): Promise<TemporaryDatabase> {
  const name = `steadykin_tmp_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
