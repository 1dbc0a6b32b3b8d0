import type { Server, ServerDependencies } from '../http/types';

export function registerLaneEndpoints(_server: Server, _dependencies: ServerDependencies): void {}
