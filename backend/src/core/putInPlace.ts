import { closeSync, fsyncSync, openSync, readdirSync, renameSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

function flush(path: string): void {
  const isDirectory = statSync(path).isDirectory();
  if (isDirectory && process.platform === 'win32') return;
  const descriptor = openSync(path, isDirectory ? 'r' : 'r+');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

function flushTree(path: string): void {
  if (statSync(path).isDirectory()) for (const name of readdirSync(path)) flushTree(join(path, name));
  flush(path);
}

/** Renames a finished file or folder so that, even after a power cut, `path` is either whole or absent. */
export function putInPlace(draft: string, path: string): void {
  flushTree(draft);
  renameSync(draft, path);
  flush(dirname(path));
}
