import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { formatDistanceLabel } from '@/lib/format/distance';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import type { RunningRide } from '@/lib/hooks/useRideSession';
import { t } from '@/lib/i18n';
import type { RideState } from '@/lib/ride/rideState';
import {
  getDistanceToStartM,
  getUpcomingManeuver,
  hasWeakSignal,
  isRerouting,
} from '@/lib/ride/selectors';

import { LocationBanner } from './LocationBanner';
import { ManeuverBanner } from './ManeuverBanner';
import { RIDE_SCREEN_MARGIN } from './rideLayout';
import { StatusPill } from './StatusPill';
import { WarningBanner } from './WarningBanner';

interface RideHeaderProps {
  ride: RunningRide;
  onHeightChange: (height: number) => void;
}

/** One banner with what matters most now, above the status of the signal and of re-routing. */
export function RideHeader({ ride, onHeightChange }: RideHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { access = 'precise' } = ride;
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      {access === 'precise' ? (
        <>
          <GuidanceBanner {...ride} />
          <RideStatus state={ride.state} />
        </>
      ) : (
        <LocationBanner access={access} />
      )}
    </View>
  );
}

function GuidanceBanner({ state, session }: RunningRide): ReactNode {
  const units = useDistanceUnits();
  const rerouteProps = { isRerouting: isRerouting(state), onReroute: session.requestReroute };

  if (state.deviation) {
    const startDistanceM = getDistanceToStartM(state);
    const messages = [
      t('ride.routeAway', { distance: formatDistanceLabel(state.deviation.distanceM, units) }),
    ];
    if (startDistanceM !== null)
      messages.push(t('ride.startAway', { distance: formatDistanceLabel(startDistanceM, units) }));
    return (
      <WarningBanner
        icon="alert"
        title={t('ride.offRoute')}
        messages={messages}
        {...rerouteProps}
      />
    );
  }
  if (state.progress.isWrongWay) {
    return (
      <WarningBanner
        icon="arrow-u-down-left"
        title={t('ride.turnRound')}
        messages={[t('ride.wrongWay')]}
        {...rerouteProps}
      />
    );
  }
  const maneuver = getUpcomingManeuver(state);
  return maneuver && <ManeuverBanner {...maneuver} />;
}

function RideStatus({ state }: { state: RideState }): ReactNode {
  const { failure } = state.rerouting;
  const isWeak = hasWeakSignal(state);
  return (
    <>
      {failure && (
        <StatusPill
          icon={failure === 'noConnection' ? 'wifi-off' : 'map-marker-off-outline'}
          label={t(`ride.rerouteFailure.${failure}`)}
        />
      )}
      {isWeak && <StatusPill icon="crosshairs-question" label={t('ride.weakSignal')} />}
      {!isWeak && !state.fix && (
        <StatusPill icon="crosshairs" tone="neutral" label={t('ride.locating')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: RIDE_SCREEN_MARGIN, pointerEvents: 'box-none' },
});
