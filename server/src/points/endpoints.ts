import type { Server, ServerDependencies } from '../http/types';

export function registerPointEndpoints(_server: Server, _dependencies: ServerDependencies): void {}
