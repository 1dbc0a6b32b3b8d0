import { registerPrivateEndpoints } from '../auth/authentication';
import type { Server, ServerDependencies } from '../http/types';
import { registerReportEndpoints } from './reportEndpoints';
import { registerSubmissionEndpoints } from './submissionEndpoints';

export function registerContributionEndpoints(
  server: Server,
  dependencies: ServerDependencies,
): void {
  registerPrivateEndpoints(server, dependencies, 'user', registerSubmissionEndpoints);
  registerPrivateEndpoints(server, dependencies, 'user', registerReportEndpoints);
}
