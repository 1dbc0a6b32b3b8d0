import type { LaneSection } from '@pedalane/core';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '@/components/ui/AppButton';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { formatDistanceLabel } from '@/lib/format/distance';
import { formatClockTime, formatDurationLabel } from '@/lib/format/time';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';
import type { RideState } from '@/lib/ride/rideState';
import { getRemainingDistanceM, getRemainingDurationS } from '@/lib/ride/selectors';

import { LanesAhead } from './LanesAhead';
import { RIDE_SCREEN_MARGIN } from './rideLayout';
import { RideText } from './RideText';

const CLOCK_INTERVAL_MS = 5000;

interface TripPanelProps {
  state: RideState;
  sections: LaneSection[] | undefined;
  onEnd: () => void;
  /** Reports the distance from the top of the panel to the bottom of the screen. */
  onCoveredHeightChange: (height: number) => void;
}

export function TripPanel({
  state,
  sections,
  onEnd,
  onCoveredHeightChange,
}: TripPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const units = useDistanceUnits();
  const durationS = getRemainingDurationS(state);
  const arrivalTime = new Date(useCurrentTimeMs() + durationS * 1000);

  return (
    <View
      onLayout={(event) =>
        onCoveredHeightChange(event.nativeEvent.layout.height + RIDE_SCREEN_MARGIN)
      }
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {sections && <LanesAhead sections={sections} progressM={state.progress.distanceM} />}
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <RideText variant="rideTime" numberOfLines={1} adjustsFontSizeToFit>
            {formatDurationLabel(durationS)}
          </RideText>
          <RideText color="secondaryText" style={styles.figures}>
            {t('ride.remaining', {
              distance: formatDistanceLabel(getRemainingDistanceM(state), units),
              time: formatClockTime(arrivalTime),
            })}
          </RideText>
        </View>
        <AppButton
          label={t('ride.end')}
          variant="dangerSecondary"
          size="large"
          onPress={onEnd}
          style={styles.endButton}
        />
      </View>
    </View>
  );
}

function useCurrentTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}

const useStyles = createStylesHook(({ colors, radii, floatingShadow }) => ({
  panel: {
    gap: spacing.smd,
    margin: RIDE_SCREEN_MARGIN,
    marginTop: 0,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  endButton: { minWidth: '26%', borderRadius: radii.capsule },
}));
