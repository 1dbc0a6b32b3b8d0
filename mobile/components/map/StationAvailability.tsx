import { STATION_STATUS_MAX_AGE_MS, type StationStatus } from '@pedalane/core';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import type { Unsubscribe } from '@/lib/emitter';
import { formatCalendarDate, formatClockTime } from '@/lib/format/time';
import { t } from '@/lib/i18n';

const AGE_CHECK_INTERVAL_MS = 1000;

export function StationAvailability({ status }: { status: StationStatus | null }): ReactNode {
  const styles = useStyles();
  if (status) return <StationCounts {...status} />;
  return (
    <View style={[styles.tile, styles.row]}>
      <Icon name="access-point-off" color="secondaryText" />
      <AppText variant="secondary" color="secondaryText" style={styles.flexible}>
        {t('map.station.noAvailability')}
      </AppText>
    </View>
  );
}

function StationCounts({ bikesAvailable, docksAvailable, reportedAt }: StationStatus): ReactNode {
  const styles = useStyles();
  const isOutdated = useSyncExternalStore(
    subscribeToClock,
    () => Date.now() - Date.parse(reportedAt) >= STATION_STATUS_MAX_AGE_MS,
  );

  return (
    <View style={styles.counts}>
      <View style={styles.tiles}>
        <CountTile count={bikesAvailable} unit="bike" isOutdated={isOutdated} />
        {docksAvailable !== null && (
          <CountTile count={docksAvailable} unit="dock" isOutdated={isOutdated} />
        )}
      </View>
      <View style={[styles.row, styles.wrapping]}>
        <AppText variant="caption" color="secondaryText">
          {formatReportTime(new Date(reportedAt))}
        </AppText>
        {isOutdated && (
          <StatusLabel
            tone="warning"
            icon="clock-alert-outline"
            label={t('map.station.outdated')}
          />
        )}
      </View>
    </View>
  );
}

interface CountTileProps {
  count: number;
  unit: 'bike' | 'dock';
  isOutdated: boolean;
}

function CountTile({ count, unit, isOutdated }: CountTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, styles.flexible]}>
      <AppText variant="figure" color={isOutdated ? 'secondaryText' : 'accent'}>
        {count}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {t(count === 1 ? `map.station.${unit}` : `map.station.${unit}s`)}
      </AppText>
    </View>
  );
}

/** Polls the clock, because a single long timer does not advance while the phone sleeps. */
function subscribeToClock(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, AGE_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function formatReportTime(reportedAt: Date): string {
  const time = formatClockTime(reportedAt);
  return reportedAt.toDateString() === new Date().toDateString()
    ? t('map.station.updatedToday', { time })
    : t('map.station.updatedEarlier', { time, date: formatCalendarDate(reportedAt) });
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  counts: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { padding: spacing.smd, borderRadius: radii.lg, backgroundColor: colors.inset },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
}));
