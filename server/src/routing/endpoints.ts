import type { Server, ServerDependencies } from '../http/types';

export function registerRoutingEndpoints(
  _server: Server,
  _dependencies: ServerDependencies,
): void {}
