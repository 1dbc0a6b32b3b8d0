import type { Server, ServerDependencies } from '../http/types';

export function registerThreadEndpoints(_server: Server, _dependencies: ServerDependencies): void {}
