import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line a request. It names the route's pattern: a URL holds search text and positions. */
export class RouteLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    _error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  }
}

/**
 * Describes an error without its message or properties. Those of PostgreSQL, Valhalla and SMTP
 * errors quote the values of the request.
 */
export function describeErrorForLog(error: Error & { code?: string }): object {
  return {
    type: error.constructor.name,
    code: error.code,
    stackFrames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1)
      .map((frame) => frame.trim()),
  };
}
