import type { LaneSection } from '@pedalane/core';
import lowerFirst from 'lodash/lowerFirst';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LaneBar } from '@/components/route/LaneBar';
import { spacing } from '@/constants/layout';
import { formatDistanceLabel } from '@/lib/format/distance';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';
import { simplifySections } from '@/lib/route/laneSections';

import { RideText } from './RideText';

interface LanesAheadProps {
  sections: LaneSection[];
  progressM: number;
}

export function LanesAhead({ sections, progressM }: LanesAheadProps): ReactNode {
  const units = useDistanceUnits();
  const namedSections = useMemo(() => simplifySections(sections, Infinity), [sections]);
  const index = sortedLastIndexBy<{ endM: number }>(namedSections, { endM: progressM }, 'endM');
  const [section, nextSection] = namedSections.slice(index, index + 2);
  if (!section) return null;

  const kind = t(`common.laneKind.${section.kind}`);
  const distance = formatDistanceLabel(section.endM - progressM, units);
  const nextKind = nextSection && lowerFirst(t(`common.laneKind.${nextSection.kind}`));

  return (
    <View style={styles.container}>
      <RideText variant="secondary" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
        {nextKind
          ? t('ride.laneAheadThen', { kind, distance, nextKind })
          : t('ride.laneAhead', { kind, distance })}
      </RideText>
      <LaneBar sections={sections} travelledM={progressM} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
