import type { FastifyRequest } from 'fastify';
import { describeError, stackFrames } from '../core/describeError';
import type { Settings } from '../core/settings';

export interface LogStream {
  write(line: string): void;
}

/** JSON lines that name a route's pattern, never its URL, headers or body: a search may hold an address. */
export function loggerOptions(settings: Settings, stream?: LogStream) {
  return {
    level: settings.logLevel,
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error: Error) => ({ type: error.name, message: describeError(error), stack: stackFrames(error) }),
    },
  };
}
