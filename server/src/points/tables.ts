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
  /** The OSM id, such as `n7`. A store's is `n7/store`, since its object may give two points. */
  osmKey: string | null;
  isInExtract: Generated<boolean>;
  updatedAt: Generated<Date>;
}

/** Links a GBFS station to its point. The row outlives the listing, so that the id is stable. */
interface FeedStationsTable {
  pointId: string;
  feedUrl: string;
  stationId: string;
  isListed: boolean;
}

interface StationStatusesTable {
  pointId: string;
  bikesAvailable: number;
  docksAvailable: number | null;
  reportedAt: Date;
}

export interface PointTables {
  points: PointsTable;
  feedStations: FeedStationsTable;
  stationStatuses: StationStatusesTable;
}
