import type { LaneShare, RouteOption } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LaneBar } from '@/components/route/LaneBar';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { formatDistanceLabel } from '@/lib/format/distance';
import { joinFacts } from '@/lib/format/facts';
import { formatDurationLabel } from '@/lib/format/time';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';
import type { Place } from '@/lib/planner/place';
import { getSectionLengthM, sumSectionsByKind } from '@/lib/route/laneSections';

import { LegendEntry } from './RouteLegend';
import { RouteWarnings } from './RouteWarnings';

interface RouteSummaryProps {
  option: RouteOption;
  destination: Place;
  laneShare: LaneShare | undefined;
}

/** The header of the step list: the route's totals, and its length by lane kind. */
export function RouteSummary({ option, destination, laneShare }: RouteSummaryProps): ReactNode {
  const units = useDistanceUnits();
  const kindTotals = sumSectionsByKind(laneShare?.sections ?? []);
  const totals = [
    formatDurationLabel(option.durationS),
    formatDistanceLabel(option.distanceM, units),
    laneShare && t('planner.options.laneShare', { percent: Math.round(laneShare.percent) }),
  ];

  return (
    <View style={styles.summary}>
      <View>
        <AppText role="heading" variant="title">
          {t('planner.steps.title', { destination: destination.label })}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {joinFacts(totals)}
        </AppText>
      </View>
      {laneShare && <LaneBar sections={kindTotals} />}
      <View style={styles.legend}>
        {kindTotals.map((total) => (
          <View key={total.kind} style={styles.legendCell}>
            <LegendEntry
              kind={total.kind}
              label={t('planner.steps.kindTotal', {
                kind: t(`common.laneKind.${total.kind}`),
                distance: formatDistanceLabel(getSectionLengthM(total), units),
              })}
            />
          </View>
        ))}
      </View>
      <RouteWarnings warnings={option.routeWarnings} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  legendCell: { minWidth: '50%' },
});
