import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { formatDistanceLabel } from '@/lib/format/distance';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';
import type { RideState } from '@/lib/ride/rideState';
import { getDestinationGapM } from '@/lib/ride/selectors';

const DISC_SIZE = 52;
/** On a small screen, enough of the map stays visible to show where the parking is. */
const MIN_MAP_HEIGHT = 180;

interface ArrivalSheetProps extends PropsWithChildren {
  state: RideState;
  onDone: () => void;
  onCoveredHeightChange: (height: number) => void;
}

export function ArrivalSheet({
  state,
  onDone,
  onCoveredHeightChange,
  children,
}: ArrivalSheetProps): ReactNode {
  const units = useDistanceUnits();
  const gapM = getDestinationGapM(state);
  const title = t(gapM === null ? 'ride.arrived' : 'ride.routeEnded');
  const destination = state.destination.label;
  useAnnouncement(title);

  return (
    <Sheet
      footer={<AppButton label={t('ride.done')} size="large" onPress={onDone} />}
      topClearance={MIN_MAP_HEIGHT}
      onCoveredHeightChange={onCoveredHeightChange}
    >
      <View style={styles.header}>
        <IconDisc icon="flag-checkered" size={DISC_SIZE} />
        <View style={styles.texts}>
          <AppText role="heading" variant="figure">
            {title}
          </AppText>
          <AppText color="secondaryText">
            {gapM === null
              ? destination
              : t('ride.destinationAway', {
                  destination,
                  distance: formatDistanceLabel(gapM, units),
                })}
          </AppText>
        </View>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    marginBottom: spacing.sm,
  },
  texts: { flex: 1 },
});
