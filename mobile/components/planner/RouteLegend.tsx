import type { SectionKind } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';
import { SECTION_KINDS } from '@/lib/route/laneSections';

const SWATCH_SIZE = 8;

export function RouteLegend(): ReactNode {
  return (
    <View style={styles.legend}>
      {SECTION_KINDS.map((kind) => (
        <LegendEntry key={kind} kind={kind} label={t(`planner.options.legend.${kind}`)} />
      ))}
    </View>
  );
}

export function LegendEntry({ kind, label }: { kind: SectionKind; label: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: colors.lane[kind] }]} />
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
});
