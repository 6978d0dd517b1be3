import { createTemporaryDatabase } from '../../dev/server/databases';
import { startServerOnDatabase } from './start-server';

/** Migrates and seeds one template database, which each test server then copies. */
export default async function createTemplateDatabase(project) {
  const database = await createTemporaryDatabase();
  try {
    await (await startServerOnDatabase(database.url)).close();
  } catch (error) {
    await database.drop();
    throw error;
  }
  project.provide('templateDatabaseName', database.name);
  return database.drop;
}
