import type { Server, ServerDependencies } from '../http/types';

export function registerModerationEndpoints(
  _server: Server,
  _dependencies: ServerDependencies,
): void {}
