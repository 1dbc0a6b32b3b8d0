import { convertToPosition, decodePolyline, measureLine } from '@pedalane/core';

import { createRouteLines, ROUTE_Z_INDEX } from '@/components/route/routeLines';
import type { Colors } from '@/constants/colors';
import type { MapLine } from '@/lib/device/mapView';
import type { RankedRoute } from '@/lib/planner/rankRoutes';

export const SELECTED_LINE_WIDTH = 6;
const OTHER_LINE_WIDTH = 4;

/** Returns the lines of one option: coloured by lane kind when it is selected, otherwise grey. */
export function createOptionLines(
  { option, sections }: RankedRoute,
  isSelected: boolean,
  colors: Colors,
): MapLine[] {
  const coords = decodePolyline(option.polyline);
  if (isSelected) {
    return createRouteLines({
      line: measureLine(coords),
      sections,
      width: SELECTED_LINE_WIDTH,
      colors,
    });
  }
  return [
    {
      key: option.polyline,
      positions: coords.map(convertToPosition),
      color: colors.inactiveRoute,
      width: OTHER_LINE_WIDTH,
      zIndex: ROUTE_Z_INDEX - 1,
    },
  ];
}
