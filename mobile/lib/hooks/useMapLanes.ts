import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchLanes } from '@/lib/api/lanes';
import { buildLaneLines, MIN_LANE_ZOOM_LEVEL, type LaneLine } from '@/lib/map/laneLines';
import type { MapArea } from '@/lib/map/mapArea';

const NO_LINES: LaneLine[] = [];

/** Returns the lanes to draw. The last ones stay while a request is pending or has failed. */
export function useMapLanes(area: MapArea | undefined, isEnabled: boolean): LaneLine[] {
  const client = useHttpClient();
  const isVisible = isEnabled && area !== undefined && area.zoomLevel >= MIN_LANE_ZOOM_LEVEL;
  const { data } = useQuery({
    queryKey: ['lanes', 'area', area],
    queryFn: isVisible
      ? async ({ signal }) => {
          const { lanes } = await fetchLanes(client, area.box, signal);
          return buildLaneLines(lanes, area.zoomLevel);
        }
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  const [lines, setLines] = useState(NO_LINES);
  if (data && data !== lines) setLines(data);
  return isVisible ? lines : NO_LINES;
}
