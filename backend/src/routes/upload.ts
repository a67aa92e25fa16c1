import { MAX_PROOF_BYTES, proofTooLarge } from '@charity/rules/contract/proofFiles';
import { redaction, type Redaction } from '@charity/rules/proofs/redaction';
import type { FastifyRequest } from 'fastify';
import { invalid } from '../core/refusals';
import type { Upload } from '../services/proofs/proofFiles';

async function readParts(request: FastifyRequest) {
  let file: Upload | undefined;
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: { fileSize: MAX_PROOF_BYTES, files: 1, parts: 10 } })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else file = { bytes: await part.toBuffer(), name: part.filename, claimedType: part.mimetype };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw proofTooLarge();
    throw invalid('file', 'The upload did not arrive whole. Send it again, as the multipart field "file".');
  }
  return { file, fields };
}

function readRedaction(sent: unknown): Redaction {
  let value = sent;
  try {
    // A field that is labelled as JSON arrives parsed.
    if (typeof sent === 'string') value = JSON.parse(sent);
  } catch {
    throw invalid('redaction', 'This is not valid JSON.');
  }
  const { data, error } = redaction.safeParse(value);
  if (data) return data;
  throw invalid('redaction', error.issues[0]?.message ?? error.message);
}

/** The one file of a multipart request, whole, with what to hide in it. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { file, fields } = await readParts(request);
  if (!file) throw invalid('file', 'Choose a file to upload.');
  // Passing over a misspelt name would store what the sender meant to hide.
  if ([...fields.keys()].some((name) => name !== 'redaction')) {
    throw invalid('redaction', 'The only fields of an upload are "file" and "redaction".');
  }
  return fields.size > 0 ? { ...file, redaction: readRedaction(fields.get('redaction')) } : file;
}
