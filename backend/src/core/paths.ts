import { fileURLToPath } from 'node:url';

// The packaged bundle sits at the same depth as this file, so these hold in a checkout and when installed.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('backend/migrations');
export const WEB_BUILD_DIRS = { app: fromRoot('mobile/dist'), admin: fromRoot('admin/dist') };
