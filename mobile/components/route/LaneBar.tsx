import type { LaneSection } from '@pedalane/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useAppTheme } from '@/contexts/AppThemeContext';
import { simplifySections } from '@/lib/route/laneSections';

const BAR_HEIGHT = 8;
const MAX_SECTION_COUNT = 16;
const GAP_FRACTION = 0.008;

interface LaneBarProps {
  /** Drawn from left to right. */
  sections: LaneSection[];
  /** Greys out the bar up to this distance. */
  travelledM?: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the text beside the bar carries its meaning. */
export function LaneBar({ sections, travelledM = 0, style }: LaneBarProps): ReactNode {
  const { colors } = useAppTheme();
  const drawnSections = useMemo(
    () =>
      sections.length > MAX_SECTION_COUNT
        ? simplifySections(sections, MAX_SECTION_COUNT)
        : sections,
    [sections],
  );
  const lengthM = sections.at(-1)?.endM ?? 0;
  const gapM = lengthM * GAP_FRACTION;

  return (
    <View aria-hidden style={[styles.bar, style]}>
      <Svg width="100%" height={BAR_HEIGHT} viewBox={`0 0 ${lengthM} 1`} preserveAspectRatio="none">
        {drawnSections.map(({ kind, startM, endM }) => (
          <Rect
            key={startM}
            x={startM}
            width={Math.max(0, endM - startM - (endM < lengthM ? gapM : 0))}
            height={1}
            fill={colors.lane[kind]}
          />
        ))}
        <Rect width={travelledM} height={1} fill={colors.handle} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, overflow: 'hidden', borderRadius: BAR_HEIGHT / 2 },
});
