import type { LaneSection, MeasuredLine } from '@pedalane/core';
import { useMemo } from 'react';

import { createRouteLines, ROUTE_Z_INDEX } from '@/components/route/routeLines';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { MapLine } from '@/lib/device/mapView';
import { createRiddenLineSlicer } from '@/lib/ride/riddenLine';

const LINE_WIDTH = 9;

/** The coloured route is built once, and the grey ridden part is drawn over it. */
export function useRideLines(
  line: MeasuredLine,
  sections: LaneSection[] | undefined,
  progressM: number,
): MapLine[] {
  const { colors } = useAppTheme();
  const routeLines = useMemo(
    () => createRouteLines({ line, sections, width: LINE_WIDTH, colors }),
    [line, sections, colors],
  );
  const sliceRiddenLine = useMemo(() => createRiddenLineSlicer(line), [line]);

  return useMemo(() => {
    const riddenLines = sliceRiddenLine(progressM).map((positions, index): MapLine => ({
      key: `ridden-${index}`,
      positions,
      color: colors.inactiveRoute,
      width: LINE_WIDTH,
      zIndex: ROUTE_Z_INDEX + 2,
    }));
    return [...routeLines, ...riddenLines];
  }, [routeLines, sliceRiddenLine, progressM, colors]);
}
