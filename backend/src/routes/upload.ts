import type { ApiError } from '@charity/rules/contract/errors';
import type { FastifyRequest } from 'fastify';
import { invalid } from '../core/refusals';

/** The one file of a multipart request, whole. */
export async function readUpload(request: FastifyRequest, maxBytes: number, tooLarge: () => ApiError) {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, parts: 10 } });
    if (part) return { bytes: await part.toBuffer(), name: part.filename, claimedType: part.mimetype };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw invalid('file', 'The upload did not arrive whole. Send it again, as the multipart field "file".');
  }
  throw invalid('file', 'Choose a file to upload.');
}
