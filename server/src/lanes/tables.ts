import type { LaneKind } from '@pedalane/core';

export interface LaneTables {
  /** One row an OSM way, at full detail. */
  laneSegments: { id: string; kind: LaneKind; name: string | null; geometry: string };
}
