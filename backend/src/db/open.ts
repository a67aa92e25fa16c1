import { join } from 'node:path';
import type { Settings } from '../core/settings';
import type { OpenDatabase } from './types';

/** Opens the database and migrates it. Only the driver in use is loaded. */
export async function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'dataDir'>,
): Promise<OpenDatabase> {
  if (settings.databaseUrl) return (await import('./postgres')).openPostgres(settings.databaseUrl);
  return (await import('./embedded')).openEmbedded(join(settings.dataDir, 'database'));
}
