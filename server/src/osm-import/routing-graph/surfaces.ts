import type { GraphWay } from './graphWays';

/** Valhalla rides these at 100%, 80% and 60% of the cycling speed. */
type Surface = 'paved' | 'compacted' | 'dirt';
type TaggedWay = Pick<GraphWay, 'tags' | 'laneKind'>;

const ROUGH_SURFACE_PATTERN = /cobblestone|^(gravel|pebblestone|unpaved|grass_paver)$/;
const LOOSE_SURFACE_PATTERN = /^(dirt|earth|ground|grass|mud|sand|rock|woodchips)$/;

export function classifySurface(way: TaggedWay): Surface {
  const { surface } = way.tags;
  if (surface === undefined) return inferSurface(way);
  if (LOOSE_SURFACE_PATTERN.test(surface)) return 'dirt';
  return ROUGH_SURFACE_PATTERN.test(surface) ? 'compacted' : 'paved';
}

function inferSurface({ tags, laneKind }: TaggedWay): Surface {
  const { highway, tracktype, bicycle } = tags;
  if (laneKind === 'path' || tracktype === 'grade1') return 'paved';
  if (tracktype === 'grade4' || tracktype === 'grade5') return 'dirt';
  // A path about which nothing else is known is most often a walkers' trail.
  if (highway === 'path') return laneKind || bicycle ? 'compacted' : 'dirt';
  return highway === 'track' ? 'compacted' : 'paved';
}
