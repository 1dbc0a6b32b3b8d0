import { sliceLine, type LaneSection, type MeasuredLine } from '@pedalane/core';

import type { Colors } from '@/constants/colors';
import type { MapLine } from '@/lib/device/mapView';
import { simplifySections } from '@/lib/route/laneSections';

/** Each section is a native view. */
const MAX_SECTION_COUNT = 40;
const CASING_WIDTH = 2;

/** Of the casing. The coloured sections lie one above it. */
export const ROUTE_Z_INDEX = 10;

interface RouteLineOptions {
  line: MeasuredLine;
  /** Undefined when the lane share is unavailable; the route then has one colour. */
  sections: LaneSection[] | undefined;
  width: number;
  colors: Colors;
}

/** Returns a route on its casing, coloured by lane kind. Memoize the result: see `MapLine`. */
export function createRouteLines({ line, sections, width, colors }: RouteLineOptions): MapLine[] {
  const positions = sliceLine(line, 0, line.lengthM);
  const casing: MapLine = {
    key: 'route-casing',
    positions,
    color: colors.routeCasing,
    width: width + 2 * CASING_WIDTH,
    zIndex: ROUTE_Z_INDEX,
  };
  const zIndex = ROUTE_Z_INDEX + 1;
  // The accent is close to the colour of a cycle path, and would suggest one.
  if (!sections) return [casing, { key: 'route', positions, color: colors.text, width, zIndex }];

  const sectionLines = simplifySections(sections, MAX_SECTION_COUNT).map(
    ({ kind, startM, endM }, index): MapLine => ({
      key: `route-${kind}-${index}`,
      positions: sliceLine(line, startM, endM),
      color: colors.lane[kind],
      width,
      zIndex,
    }),
  );
  return [casing, ...sectionLines];
}
