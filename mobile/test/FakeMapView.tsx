import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/lib/device/mapView';

/** Renders each marker as a button with the marker's label. */
export function FakeMapView(props: MapViewProps): ReactNode {
  return (
    <View testID="map" {...{ mapProps: props }}>
      {props.markers?.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}

/** Returns the props of the map on the visible screen. */
export function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props.mapProps as MapViewProps;
}
