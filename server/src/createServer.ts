import { registerAuthEndpoints } from './auth/endpoints';
import { registerContributionEndpoints } from './contributions/endpoints';
import { registerGeocodingEndpoints } from './geocoding/endpoints';
import { registerHealthEndpoints } from './health/endpoints';
import { createHttpServer } from './http/httpServer';
import type { Server, ServerDependencies, ServerOptions } from './http/types';
import { registerLaneEndpoints } from './lanes/endpoints';
import { registerModerationEndpoints } from './moderation/endpoints';
import { registerPointEndpoints } from './points/endpoints';
import { registerRoutingEndpoints } from './routing/endpoints';
import { registerThreadEndpoints } from './threads/endpoints';

export async function createServer(
  dependencies: ServerDependencies,
  options: ServerOptions,
): Promise<Server> {
  const server = await createHttpServer(options);
  registerHealthEndpoints(server, dependencies);
  registerRoutingEndpoints(server, dependencies);
  registerGeocodingEndpoints(server, dependencies);
  registerLaneEndpoints(server, dependencies);
  registerPointEndpoints(server, dependencies);
  registerAuthEndpoints(server, dependencies);
  registerContributionEndpoints(server, dependencies);
  registerThreadEndpoints(server, dependencies);
  registerModerationEndpoints(server, dependencies);
  return server;
}
