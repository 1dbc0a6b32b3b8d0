import { laneKindSchema } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';
import { MIN_LANE_ZOOM_LEVEL } from '@/lib/map/laneLines';

import { MapCapsule, MapHint } from './MapHint';
import { laneWidths } from './PointMap';

interface LaneLegendProps {
  zoomLevel: number;
  hasLanes: boolean;
}

export function LaneLegend({ zoomLevel, hasLanes }: LaneLegendProps): ReactNode {
  const { colors } = useAppTheme();
  if (zoomLevel < MIN_LANE_ZOOM_LEVEL) {
    return <MapHint icon="road-variant" text={t('map.hint.lanes')} />;
  }
  if (!hasLanes) return null;

  return (
    <MapCapsule>
      {laneKindSchema.options.map((kind) => (
        <View key={kind} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              { height: laneWidths[kind], backgroundColor: colors.lane[kind] },
            ]}
          />
          <AppText
            variant="tabLabel"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {t(`common.laneKind.${kind}`)}
          </AppText>
        </View>
      ))}
    </MapCapsule>
  );
}

const styles = StyleSheet.create({
  entry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.smd, borderRadius: 2 },
  label: { flexShrink: 1 },
});
