import type { LaneKind } from '@pedalane/core';

export interface LaneTables {
  /** One row an OSM way, at full detail. `id` is `w7`, then `w7.1` after a gap in the extract. */
  laneSegments: { id: string; kind: LaneKind; name: string | null; geometry: string };
  /** Segments of one kind joined end to end, for wide viewports. `id` is that of one of them. */
  laneChains: { id: string; kind: LaneKind; lengthM: number; geometry: string };
}
