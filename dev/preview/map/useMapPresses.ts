import maxBy from 'lodash/maxBy';
import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import type { MapLine, MapViewProps } from '@/lib/device/mapView';

import { convertFromLngLat } from './camera';
import { LINES_ID } from './mapStyle';

const LONG_PRESS_DURATION_MS = 500;
const LINE_HIT_SLOP = 10;

export function useMapPresses(map: MapLibreMap, props: MapViewProps): void {
  const reportPress = useEffectEvent((event: MapMouseEvent) => {
    const line = findPressedLine(event, props.lines ?? []);
    if (line) line.onPress?.();
    else props.onPress?.(convertFromLngLat(event.lngLat));
  });
  const reportLongPress = useEffectEvent((event: MapMouseEvent) => {
    props.onLongPress?.(convertFromLngLat(event.lngLat));
  });

  useEffect(() => {
    let timer: number | undefined;
    let isLongPress = false;
    const subscriptions = [
      map.on('mousedown', (event) => {
        isLongPress = false;
        if (event.originalEvent.button !== 0 || !isOnCanvas(event)) return;
        timer = window.setTimeout(() => {
          isLongPress = true;
          reportLongPress(event);
        }, LONG_PRESS_DURATION_MS);
      }),
      map.on('mouseup', () => clearTimeout(timer)),
      map.on('dragstart', () => clearTimeout(timer)),
      // A right click, or a long press on a touch screen.
      map.on('contextmenu', (event) => reportLongPress(event)),
      map.on('click', (event) => !isLongPress && isOnCanvas(event) && reportPress(event)),
    ];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [map]);
}

/** The map also receives the events of its markers. */
function isOnCanvas({ originalEvent, target: map }: MapMouseEvent): boolean {
  return originalEvent.target === map.getCanvas();
}

function findPressedLine(
  { point: { x, y }, target: map }: MapMouseEvent,
  lines: MapLine[],
): MapLine | undefined {
  const features = map.queryRenderedFeatures(
    [
      [x - LINE_HIT_SLOP, y - LINE_HIT_SLOP],
      [x + LINE_HIT_SLOP, y + LINE_HIT_SLOP],
    ],
    { layers: [LINES_ID] },
  );
  const pressedLines = lines.filter(
    ({ key, onPress }) => onPress && features.some(({ properties }) => properties.key === key),
  );
  return maxBy(pressedLines, (line) => line.zIndex);
}
