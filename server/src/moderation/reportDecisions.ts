import type { MergeRequest, RejectRequest, Report, ResolveRequest } from '@pedalane/core';

import { getReport, updateReport } from '../contributions/reportQueries';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../http/types';
import { getActivePoint } from '../points/getPoint';
import { moveFeedStation } from '../stations/moveFeedStation';
import { createSelfMergeError } from './errors';
import { assertDecidable } from './guards';
import { mergePointTexts } from './mergePointTexts';
import { applyPointUpdate, lockPoints } from './pointQueries';
import { lockAuthor } from './queries';

export function resolveReport(
  { database, clock }: ServerDependencies,
  id: string,
  { expectedVersion, pointUpdate = {} }: ResolveRequest,
): Promise<Report> {
  return database.transaction().execute(async (transaction) => {
    const report = await lockDecidableReport(transaction, id, expectedVersion);
    const decidedAt = clock.getCurrentTime();
    await applyPointUpdate(transaction, report.pointId, pointUpdate, decidedAt);
    return updateReport(transaction, id, { status: 'resolved', decidedAt });
  });
}

export function dismissReport(
  { database, clock }: ServerDependencies,
  id: string,
  { expectedVersion, reason: dismissReason }: RejectRequest,
): Promise<Report> {
  return database.transaction().execute(async (transaction) => {
    await lockDecidableReport(transaction, id, expectedVersion);
    const decidedAt = clock.getCurrentTime();
    return updateReport(transaction, id, { status: 'dismissed', dismissReason, decidedAt });
  });
}

/** Retires the reported point. Its texts fill the empty fields of the point `pointId`. */
export function mergeReportedPoint(
  { database, clock }: ServerDependencies,
  id: string,
  { expectedVersion, pointId, draft = {} }: MergeRequest,
): Promise<Report> {
  return database.transaction().execute(async (transaction) => {
    const { point: duplicate } = await lockDecidableReport(transaction, id, expectedVersion);
    await lockPoints(transaction, [pointId, duplicate.id]);
    const point = await getActivePoint(transaction, pointId);
    if (point.id === duplicate.id) throw createSelfMergeError(pointId);

    const decidedAt = clock.getCurrentTime();
    const texts = mergePointTexts([draft, point, duplicate]);
    await applyPointUpdate(transaction, pointId, { ...draft, ...texts }, decidedAt);
    await applyPointUpdate(transaction, duplicate.id, { status: 'retired' }, decidedAt);
    if (point.category === 'bikeShare') await moveFeedStation(transaction, duplicate.id, pointId);
    return updateReport(transaction, id, { status: 'resolved', decidedAt });
  });
}

async function lockDecidableReport(
  transaction: Database,
  id: string,
  expectedVersion: number,
): Promise<Report> {
  await lockAuthor(transaction, 'reports', id);
  const report = await getReport(transaction, id);
  assertDecidable(report, expectedVersion);
  return report;
}
