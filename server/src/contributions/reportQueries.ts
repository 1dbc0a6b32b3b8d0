import type { Point, Report } from '@pedalane/core';
import type { Insertable, Selectable, Updateable } from 'kysely';
import keyBy from 'lodash/keyBy.js';

import type { Database, Tables } from '../database/connection';
import { getPoint } from '../points/getPoint';
import { findPointsByIds } from '../points/queries';
import { createContributionNotFoundError } from './errors';

type ReportsTable = Tables['reports'];
type ReportRow = Selectable<ReportsTable>;

export async function listUserReports(database: Database, userId: string): Promise<Report[]> {
  const rows = await database
    .selectFrom('reports')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  return attachPoints(database, rows);
}

/** Inside a transaction, locks the report. */
export async function findReport(database: Database, id: string): Promise<Report | undefined> {
  const row = await database
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .$if(database.isTransaction, (query) => query.forUpdate())
    .executeTakeFirst();
  return row && attachPoint(database, row);
}

/** Like `findReport`, but throws 404. */
export async function getReport(database: Database, id: string): Promise<Report> {
  const report = await findReport(database, id);
  if (!report) throw createContributionNotFoundError(id);
  return report;
}

export async function insertReport(
  database: Database,
  values: Insertable<ReportsTable>,
): Promise<Report> {
  const row = await database
    .insertInto('reports')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  return attachPoint(database, row);
}

export async function updateReport(
  database: Database,
  id: string,
  values: Updateable<ReportsTable>,
): Promise<Report> {
  const row = await database
    .updateTable('reports')
    .set(values)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return attachPoint(database, row);
}

export async function deleteReport(database: Database, id: string): Promise<void> {
  await database.deleteFrom('reports').where('id', '=', id).execute();
}

export async function attachPoints(database: Database, rows: ReportRow[]): Promise<Report[]> {
  const pointIds = rows.map(({ pointId }) => pointId);
  const pointsById = keyBy(await findPointsByIds(database, pointIds), 'id');
  return rows.map((row) => {
    const point = pointsById[row.pointId];
    if (!point) throw new Error(`Point ${row.pointId} of report ${row.id} does not exist`);
    return convertToReport(row, point);
  });
}

async function attachPoint(database: Database, row: ReportRow): Promise<Report> {
  return convertToReport(row, await getPoint(database, row.pointId));
}

function convertToReport(row: ReportRow, point: Point): Report {
  return {
    ...row,
    point,
    createdAt: row.createdAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}
