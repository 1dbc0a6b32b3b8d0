import type { Server, ServerDependencies } from '../http/types';

export function registerAuthEndpoints(_server: Server, _dependencies: ServerDependencies): void {}
