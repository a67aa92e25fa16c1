import { ApiError } from '@charity/rules/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalid, refusal } from '../core/refusals';

function asRefusal(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return invalid(field, issue.message ?? 'This is not valid.');
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return refusal(413, 'too_large', 'This is too large to send.');
  if (status < 500) return refusal(status, 'bad_request', error.message);
  return refusal(500, 'server_error', 'Something went wrong on the server.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, reply: body } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error }, body.code);
  void reply.status(status).type('application/json').send(body);
}
