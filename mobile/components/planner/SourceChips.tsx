import type { Position } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useCanUseCurrentLocation, useChooseWaypoint } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import type { WaypointField } from '@/lib/planner/place';

interface SourceChipsProps {
  field: WaypointField;
  /** Where "Choose on map" opens. */
  mapCenter: Position | null;
  isSavedSelected: boolean;
  onSavedPress: () => void;
}

/** The ways to fill a field without typing. */
export function SourceChips({
  field,
  mapCenter,
  isSavedSelected,
  onSavedPress,
}: SourceChipsProps): ReactNode {
  const navigation = useNavigation();
  const chooseWaypoint = useChooseWaypoint(field);
  const canUseCurrentLocation = useCanUseCurrentLocation();

  function openPicker(): void {
    Keyboard.dismiss();
    navigation.navigate('PlacePicker', { field, initialCenter: mapCenter });
  }

  return (
    <ChipRow>
      <Chip
        icon="crosshairs-gps"
        label={t('planner.currentLocation')}
        isDisabled={!canUseCurrentLocation}
        onPress={() => chooseWaypoint('currentLocation')}
      />
      <Chip icon="map-marker-radius" label={t('planner.search.chooseOnMap')} onPress={openPicker} />
      <Chip
        icon="bookmark"
        label={t('planner.saved.chip')}
        isSelected={isSavedSelected}
        onPress={onSavedPress}
      />
    </ChipRow>
  );
}
