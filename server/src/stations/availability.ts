import sumBy from 'lodash/sumBy.js';

import type { StatusRow } from './gbfsSchemas';

/** Feeds write 0, 86400 or the year 1 for "never". GBFS itself dates from 2015. */
const MIN_REPORT_TIME_MS = Date.UTC(2015, 0);
/** Leaves room for a feed that writes local time as UTC. */
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60_000;

export interface Availability {
  bikesAvailable: number;
  docksAvailable: number | null;
  reportedAt: Date;
}

/** Returns what a rider can use at the station, or null if `row` holds no real report. */
export function computeAvailability(
  row: StatusRow,
  nonBikeTypeIds: Set<string>,
  currentTime: Date,
): Availability | null {
  const reportedAt = row.last_reported;
  const bikeCount = countBikes(row, nonBikeTypeIds);
  if (bikeCount === null || !reportedAt || isPlaceholderTime(reportedAt, currentTime)) return null;

  return {
    bikesAvailable: row.is_installed && row.is_renting ? bikeCount : 0,
    docksAvailable: row.is_installed && row.is_returning ? (row.num_docks_available ?? null) : 0,
    reportedAt,
  };
}

/** Feeds disagree on whether the total includes scooters, so the counts by type take precedence. */
function countBikes(row: StatusRow, nonBikeTypeIds: Set<string>): number | null {
  if (nonBikeTypeIds.size === 0 || !row.vehicle_types_available?.length) {
    return row.num_bikes_available ?? row.num_vehicles_available ?? null;
  }
  return sumBy(row.vehicle_types_available, ({ vehicle_type_id: typeId, count }) =>
    nonBikeTypeIds.has(typeId) ? 0 : count,
  );
}

function isPlaceholderTime(reportedAt: Date, currentTime: Date): boolean {
  const timeMs = reportedAt.getTime();
  return timeMs < MIN_REPORT_TIME_MS || timeMs > currentTime.getTime() + MAX_CLOCK_SKEW_MS;
}
