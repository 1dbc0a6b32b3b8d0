import type { Submission } from '@pedalane/core';
import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Database, Tables } from '../database/connection';
import { createContributionNotFoundError } from './errors';

type SubmissionsTable = Tables['submissions'];

export function convertToSubmission(row: Selectable<SubmissionsTable>): Submission {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}

export async function listUserSubmissions(
  database: Database,
  userId: string,
): Promise<Submission[]> {
  const rows = await database
    .selectFrom('submissions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(convertToSubmission);
}

/** Inside a transaction, locks the submission. */
export async function findSubmission(
  database: Database,
  id: string,
): Promise<Submission | undefined> {
  const row = await database
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .$if(database.isTransaction, (query) => query.forUpdate())
    .executeTakeFirst();
  return row && convertToSubmission(row);
}

/** Like `findSubmission`, but throws 404. */
export async function getSubmission(database: Database, id: string): Promise<Submission> {
  const submission = await findSubmission(database, id);
  if (!submission) throw createContributionNotFoundError(id);
  return submission;
}

export async function countPendingSubmissions(database: Database, userId: string): Promise<number> {
  const { rowCount } = await database
    .selectFrom('submissions')
    .select((eb) => eb.fn.countAll().as('rowCount'))
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return Number(rowCount);
}

export function insertSubmission(
  database: Database,
  values: Insertable<SubmissionsTable>,
): Promise<Submission> {
  return database
    .insertInto('submissions')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(convertToSubmission);
}

export function updateSubmission(
  database: Database,
  id: string,
  values: Updateable<SubmissionsTable>,
): Promise<Submission> {
  return database
    .updateTable('submissions')
    .set(values)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(convertToSubmission);
}

export async function deleteSubmission(database: Database, id: string): Promise<void> {
  await database.deleteFrom('submissions').where('id', '=', id).execute();
}
