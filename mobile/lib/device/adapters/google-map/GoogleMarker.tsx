import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/lib/device/mapView';

import { convertFromLatLng, convertToLatLng } from './latLng';

/** Long enough for the view's first layout and draw. Tracking redraws a bitmap on every frame. */
const VIEW_TRACKING_DURATION_MS = 500;

const anchorFractions = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export const GoogleMarker = memo(function GoogleMarker({
  marker,
}: {
  marker: MapMarker;
}): ReactNode {
  const [isTrackingView, setIsTrackingView] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={convertToLatLng(marker.position)}
      anchor={anchorFractions[marker.anchor ?? 'center']}
      flat={marker.headingDeg !== undefined}
      rotation={marker.headingDeg}
      zIndex={marker.zIndex}
      tracksViewChanges={isTrackingView}
      draggable={marker.onDragEnd !== undefined}
      // Without this, the marker's press event bubbles to the map's onPress.
      stopPropagation
      onPress={() => marker.onPress?.()}
      onDragEnd={(event) => marker.onDragEnd?.(convertFromLatLng(event.nativeEvent.coordinate))}
    >
      <View collapsable={false} style={[styles.frame, { width: marker.size, height: marker.size }]}>
        {marker.view}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
