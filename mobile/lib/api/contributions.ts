import type { Report, ReportsResponse, Submission, SubmissionsResponse } from '@pedalane/core';
import type { AxiosInstance } from 'axios';
import orderBy from 'lodash/orderBy';

export type Contribution = Submission | Report;

/** Returns the user's submissions and reports, newest first. */
export async function fetchContributions(
  client: AxiosInstance,
  signal?: AbortSignal,
): Promise<Contribution[]> {
  const [submissionsResponse, reportsResponse] = await Promise.all([
    client.get<SubmissionsResponse>('/submissions', { signal }),
    client.get<ReportsResponse>('/reports', { signal }),
  ]);
  const contributions = [...submissionsResponse.data.submissions, ...reportsResponse.data.reports];
  return orderBy(contributions, 'createdAt', 'desc');
}
