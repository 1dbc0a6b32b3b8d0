import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { CameraTarget, MapViewProps } from '@/lib/device/mapView';

import { moveCamera, readViewport } from './camera';

export function useMapCamera(map: MapLibreMap, props: MapViewProps): void {
  const { cameraTarget, padding: { top, bottom } = { top: 0, bottom: 0 } } = props;
  const hasInitialCamera = useRef(false);
  const targetAtLastGesture = useRef<CameraTarget>(null);

  useEffect(() => void map.setPadding({ top, bottom }), [map, top, bottom]);

  // As on a phone, a change of padding applies the target again, unless the rider has left it.
  useEffect(() => {
    if (cameraTarget === targetAtLastGesture.current) return;
    moveCamera(map, cameraTarget, hasInitialCamera.current);
    hasInitialCamera.current = true;
  }, [map, cameraTarget, top, bottom]);

  const reportViewport = useEffectEvent(() => {
    if (!map.isMoving()) props.onViewportChange?.(readViewport(map));
  });
  const reportGestureStart = useEffectEvent(() => {
    targetAtLastGesture.current = cameraTarget;
    props.onGestureStart?.();
  });

  useEffect(() => {
    reportViewport();
    const subscriptions = [
      map.on('movestart', ({ originalEvent }) => originalEvent && reportGestureStart()),
      // A movement also ends when the next one replaces it, just before that one starts.
      map.on('moveend', () => queueMicrotask(() => reportViewport())),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);
}
