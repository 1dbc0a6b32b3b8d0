import type {
  PageQuery,
  Point,
  QueueResponse,
  Report,
  ReportQueueItem,
  Submission,
  SubmissionQueueItem,
} from '@pedalane/core';
import sortBy from 'lodash/sortBy.js';

import { getReport } from '../contributions/reportQueries';
import { getSubmission } from '../contributions/submissionQueries';
import type { Database } from '../database/connection';
import { slicePage } from './pagination';
import { findPointsNearContributions } from './pointQueries';
import { findAuthorNames, listUndecidedContributions, type AuthorNames } from './queries';

interface RelatedRows {
  authorNames: AuthorNames;
  nearbyPointsByItemId: Map<string, Point[]>;
}

export async function getQueuePage(
  database: Database,
  pageQuery: PageQuery,
): Promise<QueueResponse> {
  const { contributions, totalCount } = await listUndecidedContributions(database, pageQuery);
  const sortedContributions = sortBy(contributions, ['createdAt', 'id']);
  const page = slicePage(sortedContributions, pageQuery.limit, ({ createdAt }) => createdAt);
  const relatedRows = await findRelatedRows(database, page.items);
  const items = page.items.map((contribution) =>
    'draft' in contribution
      ? buildSubmissionItem(contribution, relatedRows)
      : buildReportItem(contribution, relatedRows),
  );
  return { items, totalCount, nextCursor: page.nextCursor };
}

export async function getSubmissionItem(
  database: Database,
  id: string,
): Promise<SubmissionQueueItem> {
  const submission = await getSubmission(database, id);
  return buildSubmissionItem(submission, await findRelatedRows(database, [submission]));
}

export async function getReportItem(database: Database, id: string): Promise<ReportQueueItem> {
  const report = await getReport(database, id);
  return buildReportItem(report, await findRelatedRows(database, [report]));
}

async function findRelatedRows(
  database: Database,
  contributions: (Submission | Report)[],
): Promise<RelatedRows> {
  const [authorNames, nearbyPointsByItemId] = await Promise.all([
    findAuthorNames(database, contributions),
    findPointsNearContributions(database, contributions),
  ]);
  return { authorNames, nearbyPointsByItemId };
}

function buildSubmissionItem(
  submission: Submission,
  { authorNames, nearbyPointsByItemId }: RelatedRows,
): SubmissionQueueItem {
  return {
    ...submission,
    authorName: authorNames.get(submission.userId) ?? '',
    nearbyPoints: nearbyPointsByItemId.get(submission.id) ?? [],
  };
}

function buildReportItem(
  report: Report,
  { authorNames, nearbyPointsByItemId }: RelatedRows,
): ReportQueueItem {
  const points = nearbyPointsByItemId.get(report.id) ?? [];
  return {
    ...report,
    type: 'report',
    authorName: authorNames.get(report.userId) ?? '',
    nearbyPoints: points.filter(({ id }) => id !== report.pointId),
  };
}
