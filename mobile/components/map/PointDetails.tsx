import { computeDistanceM, type Point, type Position } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/layout';
import { formatDistanceLabel } from '@/lib/format/distance';
import { formatPointName } from '@/lib/format/point';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';

import { PointTitle } from './PointTitle';

const FACT_ICON_SIZE = 18;

const factIcons = {
  address: 'map-marker-outline',
  hours: 'clock-outline',
  notes: 'information-outline',
} as const;

interface PointHeadingProps {
  point: Point;
  riderPosition: Position | null;
}

export function PointHeading({ point, riderPosition }: PointHeadingProps): ReactNode {
  const units = useDistanceUnits();
  const categoryName = t(`common.category.${point.category}`);
  const distance =
    riderPosition && formatDistanceLabel(computeDistanceM(riderPosition, point), units);

  return (
    <PointTitle point={point}>
      <AppText variant="secondary" color="secondaryText">
        {distance ? t('map.sheet.distance', { categoryName, distance }) : categoryName}
      </AppText>
      {point.verified && <StatusLabel icon="check-decagram" label={t('map.sheet.verified')} />}
    </PointTitle>
  );
}

export function PointFacts({ point }: { point: Point }): ReactNode {
  const isAddressInHeading = !point.name && formatPointName(point).endsWith(point.address);
  return (
    <View style={styles.facts}>
      {!isAddressInHeading && <FactRow field="address" text={point.address} />}
      <FactRow field="hours" text={point.hours.replace(/;\s*/g, '\n')} />
      <FactRow field="notes" text={point.notes} />
    </View>
  );
}

function FactRow({ field, text }: { field: keyof typeof factIcons; text: string }): ReactNode {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <Icon name={factIcons[field]} size={FACT_ICON_SIZE} color="secondaryText" />
      <AppText
        aria-label={t(`map.sheet.${field}`, { text })}
        variant="secondary"
        style={styles.flexible}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, paddingVertical: spacing.xs },
  fact: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
});
