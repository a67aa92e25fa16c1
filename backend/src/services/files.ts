import { sha256 } from '../core/hash';
import { files } from '../db/schema/files';
import type { Db } from '../db/types';
import { randomUUID } from 'node:crypto';

interface NewFile {
  bytes: Buffer;
  contentType: string;
  createdAt: Date;
  ownerId?: string;
}

export async function storeFile(tx: Db, file: NewFile) {
  const stored = { id: randomUUID(), sha256: sha256(file.bytes), sizeBytes: file.bytes.length };
  await tx.insert(files).values({ ...file, ...stored });
  return stored;
}
