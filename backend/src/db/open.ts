import { join } from 'node:path';
import type { Settings } from '../core/settings';
import { migrate } from './migrations';
import type { Db, OpenDatabase } from './types';

type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** Far longer than any request's query takes. Migrations, backups and restores have no limit. */
const QUERY_TIMEOUT_MS = 5000;

export const embeddedDirectory = ({ dataDir }: Location) => join(dataDir, 'database');

/** Leaves the schema as it is. Only the driver in use is loaded. `fill` is for a new embedded database. */
export async function connectDatabase(
  location: Location,
  fill?: (db: Db) => Promise<void>,
): Promise<OpenDatabase> {
  if (location.databaseUrl) return (await import('./postgres')).connectPostgres(location.databaseUrl);
  return (await import('./embedded')).connectEmbedded(embeddedDirectory(location), fill);
}

/** Connects and brings the schema up to date. */
export async function openDatabase(
  location: Location,
  fill?: (db: Db) => Promise<void>,
): Promise<OpenDatabase> {
  const database = await connectDatabase(location, fill);
  try {
    await migrate(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  if (!location.databaseUrl) return database;
  await database.close();
  return (await import('./postgres')).connectPostgres(location.databaseUrl, QUERY_TIMEOUT_MS);
}
