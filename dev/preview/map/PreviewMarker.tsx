import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/lib/device/mapView';

import { convertFromLngLat } from './camera';

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export function PreviewMarker({ map, marker }: PreviewMarkerProps): ReactNode {
  const { position, size, anchor, headingDeg, zIndex = 0, onPress, onDragEnd } = marker;
  const [instance] = useState(() => new Marker({ element: document.createElement('div'), anchor }));
  const pointerEvents = onPress || onDragEnd ? 'inherit' : 'none';

  useEffect(() => {
    instance
      .setLngLat(position)
      .setRotation(headingDeg)
      .setRotationAlignment(headingDeg === undefined ? 'viewport' : 'map');
    Object.assign(instance.getElement().style, { zIndex, pointerEvents });
  }, [instance, position, headingDeg, zIndex, pointerEvents]);

  useEffect(() => {
    instance.addTo(map);
    return () => void instance.remove();
  }, [instance, map]);

  useEffect(() => {
    instance.setDraggable(onDragEnd !== undefined);
    const subscription = instance.on('dragend', () =>
      onDragEnd?.(convertFromLngLat(instance.getLngLat())),
    );
    return () => subscription.unsubscribe();
  }, [instance, onDragEnd]);

  return createPortal(
    <div
      role="button"
      aria-label={marker.accessibilityLabel}
      style={{ display: 'grid', placeItems: 'center', width: size, height: size }}
      onClick={() => onPress?.()}
    >
      {marker.view}
    </div>,
    instance.getElement(),
  );
}
