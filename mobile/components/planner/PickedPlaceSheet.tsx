import type { Position } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { useReverseLookup } from '@/lib/hooks/useReverseLookup';
import { useChooseWaypoint } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import type { Place, WaypointField } from '@/lib/planner/place';

const COORDINATE_DECIMAL_COUNT = 4;

interface PickedPlaceSheetProps {
  field: WaypointField;
  /** Null while the map moves. */
  position: Position | null;
  onCoveredHeightChange: (height: number) => void;
}

/** Its height must not depend on the address: the pin is centred in the map above it. */
export function PickedPlaceSheet({
  field,
  position,
  onCoveredHeightChange,
}: PickedPlaceSheetProps): ReactNode {
  const chooseWaypoint = useChooseWaypoint(field);
  const lookup = useReverseLookup(position);
  const place = position && !lookup.isPending ? createPlace(position, lookup.data) : null;

  const button = (
    <AppButton
      label={t(`planner.picker.confirm.${field}`)}
      isDisabled={!place}
      onPress={() => place && chooseWaypoint(place)}
    />
  );
  return (
    <Sheet footer={button} onCoveredHeightChange={onCoveredHeightChange}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="title"
          color={place ? 'text' : 'secondaryText'}
          numberOfLines={1}
        >
          {place?.label ?? t('planner.picker.findingAddress')}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {t('planner.picker.hint')}
        </AppText>
      </View>
    </Sheet>
  );
}

/** An address ends in its town, after the last comma. */
function createPlace({ lat, lng }: Position, address: string | null | undefined): Place {
  if (!address) {
    const secondaryLabel = [lat, lng]
      .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(', ');
    return { lat, lng, label: t('planner.picker.droppedPin'), secondaryLabel };
  }
  const [label = address, secondaryLabel] = address.split(/, (?=[^,]*$)/);
  return { lat, lng, label, secondaryLabel };
}

const styles = StyleSheet.create({ texts: { gap: 2, paddingBottom: spacing.sm } });
