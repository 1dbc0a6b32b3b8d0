import noop from 'lodash/noop';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/constants/layout';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { CameraTarget, MapViewProps } from '@/lib/device/mapView';

import { convertToCamera, moveCamera, readViewport } from './camera';
import { GoogleLine } from './GoogleLine';
import { GoogleMarker } from './GoogleMarker';
import { convertFromLatLng } from './latLng';
import { createMapStyle } from './mapStyle';

export function GoogleMapView({
  cameraTarget,
  padding: { top, bottom } = { top: 0, bottom: 0 },
  markers,
  lines,
  isInteractive = true,
  onViewportChange,
  onGestureStart,
  onPress,
  onLongPress,
}: MapViewProps): ReactNode {
  const { colors, colorScheme } = useAppTheme();
  const isAnimated = !useReducedMotion();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const mapRef = useRef<NativeMapView>(null);
  const targetAtLastGesture = useRef<CameraTarget>(null);
  const [initialCamera] = useState(() => convertToCamera(cameraTarget));
  // Android restores the map, and reports it ready again, each time that its screen is uncovered.
  const [readyCount, setReadyCount] = useState(0);

  // On Android, a restoration or a change of padding cancels an animation, so the camera moves again.
  useEffect(() => {
    if (readyCount > 0 && mapRef.current && cameraTarget !== targetAtLastGesture.current) {
      moveCamera(mapRef.current, cameraTarget, isAnimated);
    }
  }, [readyCount, cameraTarget, isAnimated, top, bottom]);

  function reportViewport(): void {
    // readViewport rejects when the map unmounts before it answers.
    if (mapRef.current && onViewportChange)
      readViewport(mapRef.current).then(onViewportChange, noop);
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={initialCamera}
      // Android can crash when it gets a padding before the map is ready.
      mapPadding={readyCount > 0 ? { top, bottom, left: spacing.sm, right: spacing.sm } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => {
        setReadyCount((count) => count + 1);
        reportViewport();
      }}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (!isGesture) return;
        targetAtLastGesture.current = cameraTarget;
        onGestureStart?.();
      }}
      onRegionChangeComplete={reportViewport}
      onPress={(event) => onPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
      // iOS ignores `poiClickEnabled`, and reports a tap on one of Google's labels only here.
      onPoiClick={(event) => onPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
      onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
    >
      {lines?.map((line) => (
        <GoogleLine key={line.key} line={line} />
      ))}
      {markers?.map((marker) => (
        <GoogleMarker key={`${colorScheme}:${marker.key}`} marker={marker} />
      ))}
    </NativeMapView>
  );
}
