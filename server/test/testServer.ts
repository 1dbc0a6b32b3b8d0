import { systemClock } from '../src/clock';
import { createServer } from '../src/createServer';
import type { Server, ServerDependencies, ServerOptions } from '../src/http/types';

/** Creates the server for `server.inject`. A dependency that the test omits throws when it is used. */
export function createTestServer(
  dependencies: Partial<ServerDependencies>,
  options: Partial<ServerOptions> = {},
): Promise<Server> {
  return createServer(
    {
      database: createMissingDependency('database'),
      mailer: createMissingDependency('mailer'),
      routingEngine: createMissingDependency('routingEngine'),
      clock: systemClock,
      ...dependencies,
    },
    { rateLimitPerMinute: 1_000_000, ...options },
  );
}

function createMissingDependency<Name extends keyof ServerDependencies>(
  name: Name,
): ServerDependencies[Name] {
  return new Proxy({} as ServerDependencies[Name], {
    get: () => {
      throw new Error(`createTestServer was called without the dependency "${name}"`);
    },
  });
}
