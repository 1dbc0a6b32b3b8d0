import type { Server, ServerDependencies } from '../http/types';

export function registerGeocodingEndpoints(
  _server: Server,
  _dependencies: ServerDependencies,
): void {}
