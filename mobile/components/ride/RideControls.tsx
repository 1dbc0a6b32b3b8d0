import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingButton } from '@/components/ui/IconButton';
import { GUTTER, spacing } from '@/constants/layout';
import { useLocalStore, useStoredValue } from '@/contexts/LocalStoreContext';
import { voiceMutedEntry } from '@/lib/hooks/useRideSession';
import { t } from '@/lib/i18n';

import { RIDE_TOUCH_TARGET } from './rideLayout';

/** Leaves Google's logo and the OpenStreetMap credit uncovered. */
const ATTRIBUTION_CLEARANCE = 36;

interface RideControlsProps {
  /** Undefined while the camera follows the rider. */
  onRecenter: (() => void) | undefined;
  onShowSteps: () => void;
}

/** Fills the space between the header and the trip panel, and lets touches through to the map. */
export function RideControls({ onRecenter, onShowSteps }: RideControlsProps): ReactNode {
  const store = useLocalStore();
  const isMuted = useStoredValue(voiceMutedEntry);

  return (
    <View style={styles.controls}>
      {onRecenter && (
        <FloatingButton
          icon="crosshairs-gps"
          label={t('ride.recenter')}
          size={RIDE_TOUCH_TARGET}
          onPress={onRecenter}
        />
      )}
      <View style={styles.row}>
        <FloatingButton
          icon="format-list-bulleted"
          label={t('ride.steps')}
          color="text"
          size={RIDE_TOUCH_TARGET}
          onPress={onShowSteps}
        />
        <FloatingButton
          icon={isMuted ? 'volume-off' : 'volume-high'}
          label={t(isMuted ? 'ride.unmute' : 'ride.mute')}
          color={isMuted ? 'danger' : 'text'}
          size={RIDE_TOUCH_TARGET}
          onPress={() => void store.updateValue(voiceMutedEntry, (value) => !value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginBottom: ATTRIBUTION_CLEARANCE,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  // A column would reach the warning banner on a small screen with large text.
  row: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
});
