import { existsSync } from 'node:fs';
import type { Settings } from '../core/settings';
import { StartupError } from '../core/startupError';
import { writeBackup } from '../db/backup';
import { connectDatabase, embeddedDirectory } from '../db/open';
import { restoreBackup } from '../db/restore';

const placeOf = (settings: Settings) => (settings.databaseUrl ? 'PostgreSQL' : embeddedDirectory(settings));

export async function backUp(settings: Settings, path: string): Promise<void> {
  if (!settings.databaseUrl && !existsSync(embeddedDirectory(settings))) {
    throw new StartupError(`There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  // A signal's own way of ending skips the handler that removes the unfinished file.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));
  const database = await connectDatabase(settings);
  const rowCount = await writeBackup(database.db, path).finally(() => database.close());
  console.log(`Backed up ${rowCount} rows from ${placeOf(settings)} to ${path}.`);
}

export async function restore(settings: Settings, path: string): Promise<void> {
  if (!existsSync(path)) throw new StartupError(`${path} does not exist.`);
  const database = await connectDatabase(settings);
  const rowCount = await restoreBackup(database.db, path).finally(() => database.close());
  console.log(`Restored ${rowCount} rows from ${path} into ${placeOf(settings)}.`);
}
