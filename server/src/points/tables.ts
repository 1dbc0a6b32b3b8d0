import type { Point, PointDraft } from '@pedalane/core';
import type { Generated, GeneratedAlways } from 'kysely';

interface PointsTable extends PointDraft {
  id: Generated<string>;
  location: GeneratedAlways<string>;
  geohash: GeneratedAlways<string>;
  verified: Generated<boolean>;
  status: Generated<Point['status']>;
  source: Point['source'];
  createdBy: string | null;
  /** Set by a moderator's edit or retirement. Imports and feeds do not change such a row. */
  isModerated: Generated<boolean>;
  updatedAt: Generated<Date>;
}

interface StationStatusesTable {
  pointId: string;
  bikesAvailable: number;
  docksAvailable: number | null;
  reportedAt: Date;
}

export interface PointTables {
  points: PointsTable;
  stationStatuses: StationStatusesTable;
}
