import type { Server, ServerDependencies } from '../http/types';

export function registerContributionEndpoints(
  _server: Server,
  _dependencies: ServerDependencies,
): void {}
