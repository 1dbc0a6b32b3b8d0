import { memo, useMemo, type ReactNode } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapLine } from '@/lib/device/mapView';

import { convertToLatLng } from './latLng';

export const GoogleLine = memo(function GoogleLine({ line }: { line: MapLine }): ReactNode {
  const coordinates = useMemo(() => line.positions.map(convertToLatLng), [line.positions]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={line.zIndex}
      tappable={line.onPress !== undefined}
      onPress={(event) => {
        event.stopPropagation();
        line.onPress?.();
      }}
    />
  );
});
