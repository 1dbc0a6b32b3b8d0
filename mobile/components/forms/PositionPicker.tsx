import { positionSchema, type Position } from '@pedalane/core';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FloatingButton } from '@/components/ui/IconButton';
import { MapCanvas } from '@/components/ui/MapCanvas';
import { createPinMarker } from '@/components/ui/mapMarkers';
import { spacing } from '@/constants/layout';
import { useLocalStore } from '@/contexts/LocalStoreContext';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import type { CameraTarget } from '@/lib/device/mapView';
import { lastCameraEntry } from '@/lib/hooks/useMapCamera';
import { useRiderPosition } from '@/lib/hooks/useRiderPosition';
import { t } from '@/lib/i18n';

import { FieldFrame } from './FieldFrame';

const MAP_HEIGHT = 200;
const PIN_ZOOM = 17;

/** The Formik fields `lat` and `lng`, as a pin that a drag or a tap on the map moves. */
export function PositionPicker(): ReactNode {
  const theme = useAppTheme();
  const styles = useStyles();
  const store = useLocalStore();
  const riderPosition = useRiderPosition();
  const { values, submitCount, setValues } = useFormikContext<Partial<Position>>();
  const position = positionSchema.safeParse(values).data;
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>(() =>
    position ? { center: position, zoom: PIN_ZOOM } : store.getValue(lastCameraEntry),
  );

  function movePin({ lat, lng }: Position): void {
    void setValues((currentValues) => ({ ...currentValues, lat, lng }));
  }

  const pin = position && createPinMarker(position, t('contributions.position.pin'), theme);

  return (
    <FieldFrame
      name="lat"
      label={t('contributions.fields.position')}
      hint={t(pin ? 'contributions.position.moveHint' : 'contributions.position.placeHint')}
      error={submitCount > 0 && !pin ? t('contributions.position.placeHint') : undefined}
    >
      <View style={styles.map}>
        <MapCanvas
          cameraTarget={cameraTarget}
          markers={pin ? [{ ...pin, onDragEnd: movePin }] : []}
          onPress={movePin}
        />
        {riderPosition && (
          <FloatingButton
            icon="crosshairs-gps"
            label={t('contributions.position.useMine')}
            onPress={() => {
              movePin(riderPosition);
              setCameraTarget({ center: riderPosition, zoom: PIN_ZOOM });
            }}
            style={styles.locateButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.map.land,
  },
  locateButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
