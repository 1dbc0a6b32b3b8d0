import type { Server, ServerDependencies } from '../http/types';

export function registerHealthEndpoints(_server: Server, _dependencies: ServerDependencies): void {}
