import { ApiError } from '@charity/rules/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalid, refusal } from '../core/refusals';
import { isMissingReference, isUnavailable } from '../db/errors';

function asRefusal(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return invalid(field, (issue.message ?? 'Invalid input').replace(/^Invalid input/, `Invalid ${field}`));
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') return invalid('body', 'This is not valid JSON.');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = Math.floor(request.routeOptions.bodyLimit / 2 ** 20);
    return refusal(413, 'too_large', `This is too large: a request here holds ${megabytes} MB at most.`);
  }
  const status = error.statusCode ?? 500;
  if (status < 500) return refusal(status, status === 413 ? 'too_large' : 'bad_request', error.message);
  if (isUnavailable(error))
    return refusal(503, 'unavailable', 'The database is not answering. Try again shortly.');
  if (isMissingReference(error)) return refusal(404, 'not_found', 'This was deleted a moment ago.');
  return refusal(500, 'server_error', 'Something went wrong on the server.');
}

/** Every failure leaves as the contract's `errorReply`, and never with the server's own details. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, reply: body } = asRefusal(error, request);
  if (status >= 500) request.log.error({ req: request, err: error }, body.code);
  if (status === 503) void reply.header('retry-after', 5);
  // A handler may already have set the headers of the file that it meant to send.
  void reply.removeHeader('content-disposition').header('cache-control', 'no-store');
  void reply.status(status).type('application/json').send(body);
}
