import type { ModerationThreadsQuery, PageQuery, Report, Submission, Thread } from '@pedalane/core';

import { attachPoints } from '../contributions/reportQueries';
import { convertToSubmission } from '../contributions/submissionQueries';
import type { Database } from '../database/connection';
import { attachMessages } from '../threads/queries';
import { countRows, selectPageRows } from './pagination';

/** Returns a page of each kind, unsorted. The oldest of both together are a page of the queue. */
export async function listUndecidedContributions(
  database: Database,
  pageQuery: PageQuery,
): Promise<{ contributions: (Submission | Report)[]; totalCount: number }> {
  const submissions = database.selectFrom('submissions').where('status', '=', 'pending');
  const reports = database.selectFrom('reports').where('status', '=', 'open');
  const [submissionRows, reportRows, submissionCount, reportCount] = await Promise.all([
    selectPageRows(submissions.selectAll(), 'createdAt', pageQuery),
    selectPageRows(reports.selectAll(), 'createdAt', pageQuery),
    countRows(submissions),
    countRows(reports),
  ]);
  return {
    contributions: [
      ...submissionRows.map(convertToSubmission),
      ...(await attachPoints(database, reportRows)),
    ],
    totalCount: submissionCount + reportCount,
  };
}

export async function listThreadsByStatus(
  database: Database,
  { status, ...pageQuery }: ModerationThreadsQuery,
): Promise<{ threads: Thread[]; totalCount: number }> {
  const threads = database.selectFrom('threads').where('status', '=', status);
  const direction = status === 'open' ? 'asc' : 'desc';
  const [rows, totalCount] = await Promise.all([
    selectPageRows(threads.selectAll(), 'lastMessageAt', pageQuery, direction),
    countRows(threads),
  ]);
  return { threads: await attachMessages(database, rows), totalCount };
}

export async function findThread(database: Database, id: string): Promise<Thread | undefined> {
  const rows = await database.selectFrom('threads').selectAll().where('id', '=', id).execute();
  const [thread] = await attachMessages(database, rows);
  return thread;
}

/** Display names by user id. A guest, whose id is null, has none. */
export type AuthorNames = Map<string | null, string>;

export async function findAuthorNames(
  database: Database,
  items: { userId: string | null }[],
): Promise<AuthorNames> {
  const userIds = items.flatMap(({ userId }) => userId ?? []);
  const rows = await database
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(userIds))))
    .execute();
  return new Map(rows.map(({ id, displayName }) => [id, displayName]));
}

/** Takes the lock of `lockUser`, so that a decision cannot deadlock with an account deletion. */
export async function lockAuthor(
  transaction: Database,
  table: 'submissions' | 'reports',
  id: string,
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', transaction.selectFrom(table).select('userId').where('id', '=', id))
    .forUpdate()
    .execute();
}
