import type { Position } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapHeader } from '@/components/planner/MapHeader';
import { PickedPlaceSheet } from '@/components/planner/PickedPlaceSheet';
import { Icon } from '@/components/ui/Icon';
import { MapCanvas } from '@/components/ui/MapCanvas';
import { createRiderMarker } from '@/components/ui/mapMarkers';
import { useStoredValue } from '@/contexts/LocalStoreContext';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { CameraTarget, MapViewport } from '@/lib/device/mapView';
import { lastCameraEntry } from '@/lib/hooks/useMapCamera';
import { useRiderPosition } from '@/lib/hooks/useRiderPosition';
import { t } from '@/lib/i18n';
import type { WaypointField } from '@/lib/planner/place';

const STREET_ZOOM = 16;
const PIN_SIZE = 48;
/** The glyph's tip ends this far above its box. */
const PIN_TIP_OFFSET = 4;

type PlacePickerScreenProps = StaticScreenProps<{
  field: WaypointField;
  initialCenter: Position | null;
}>;

/** The rider moves the map under a fixed pin. A tap on the map brings that position under it. */
export function PlacePickerScreen({ route }: PlacePickerScreenProps): ReactNode {
  const { field, initialCenter } = route.params;
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const riderPosition = useRiderPosition();
  const lastViewedArea = useStoredValue(lastCameraEntry);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>(
    initialCenter ? { center: initialCenter, zoom: STREET_ZOOM } : lastViewedArea,
  );
  const [restingViewport, setRestingViewport] = useState<MapViewport | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = { top: insets.top, bottom: sheetHeight };

  return (
    <View style={styles.screen}>
      <MapCanvas
        cameraTarget={cameraTarget}
        padding={padding}
        markers={riderPosition ? [createRiderMarker(riderPosition, theme)] : []}
        onGestureStart={() => setRestingViewport(null)}
        onViewportChange={setRestingViewport}
        onPress={(center) => {
          setCameraTarget({ center, zoom: restingViewport?.zoom ?? STREET_ZOOM });
        }}
      />
      <View style={[styles.pinArea, padding]}>
        <View style={styles.upperHalf}>
          <Icon name="map-marker" size={PIN_SIZE} />
        </View>
      </View>
      <MapHeader
        action={
          riderPosition && {
            icon: 'crosshairs-gps',
            label: t('planner.picker.locate'),
            onPress: () => setCameraTarget({ center: riderPosition, zoom: STREET_ZOOM }),
          }
        }
      />
      <PickedPlaceSheet
        field={field}
        position={restingViewport?.center ?? null}
        onCoveredHeightChange={setSheetHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  pinArea: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  upperHalf: {
    top: PIN_TIP_OFFSET,
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
