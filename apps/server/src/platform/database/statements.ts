import type { Database } from './connection';

/** Builds a prepared statement once per database, since building SQL costs more than running it. */
export function cacheStatement<Statement>(
  prepareStatement: (db: Database) => Statement
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return db => {
    const statement = statements.get(db) ?? prepareStatement(db);
    statements.set(db, statement);
    return statement;
  };
}
