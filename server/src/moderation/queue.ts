import {
  DUPLICATE_DISTANCE_M,
  type PageQuery,
  type QueueResponse,
  type Report,
  type ReportQueueItem,
  type Submission,
  type SubmissionQueueItem,
} from '@pedalane/core';
import sortBy from 'lodash/sortBy.js';

import { getReport } from '../contributions/reportQueries';
import { getSubmission } from '../contributions/submissionQueries';
import type { Database } from '../database/connection';
import { findNearbyPoints } from '../points/queries';
import { slicePage } from './pagination';
import { findAuthorNames, listUndecidedContributions, type AuthorNames } from './queries';

export async function getQueuePage(
  database: Database,
  pageQuery: PageQuery,
): Promise<QueueResponse> {
  const { contributions, totalCount } = await listUndecidedContributions(database, pageQuery);
  const sortedContributions = sortBy(contributions, ['createdAt', 'id']);
  const page = slicePage(sortedContributions, pageQuery.limit, ({ createdAt }) => createdAt);
  const authorNames = await findAuthorNames(database, page.items);
  const items = await Promise.all(
    page.items.map((contribution) =>
      'draft' in contribution
        ? buildSubmissionItem(database, contribution, authorNames)
        : buildReportItem(database, contribution, authorNames),
    ),
  );
  return { items, totalCount, nextCursor: page.nextCursor };
}

export async function getSubmissionItem(
  database: Database,
  id: string,
): Promise<SubmissionQueueItem> {
  const submission = await getSubmission(database, id);
  return buildSubmissionItem(database, submission, await findAuthorNames(database, [submission]));
}

export async function getReportItem(database: Database, id: string): Promise<ReportQueueItem> {
  const report = await getReport(database, id);
  return buildReportItem(database, report, await findAuthorNames(database, [report]));
}

async function buildSubmissionItem(
  database: Database,
  submission: Submission,
  authorNames: AuthorNames,
): Promise<SubmissionQueueItem> {
  return {
    ...submission,
    authorName: authorNames.get(submission.userId) ?? '',
    nearbyPoints: await findNearbyPoints(database, submission.draft, DUPLICATE_DISTANCE_M),
  };
}

async function buildReportItem(
  database: Database,
  report: Report,
  authorNames: AuthorNames,
): Promise<ReportQueueItem> {
  const points = await findNearbyPoints(database, report.point, DUPLICATE_DISTANCE_M);
  return {
    ...report,
    type: 'report',
    authorName: authorNames.get(report.userId) ?? '',
    nearbyPoints: points.filter(({ id }) => id !== report.pointId),
  };
}
