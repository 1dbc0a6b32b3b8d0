import {
  computeBearingDeg,
  computeDistanceM,
  DUPLICATE_DISTANCE_M,
  type Point,
  type PointDraft,
} from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CategoryMarkerView } from '@/components/map/MarkerViews';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';

const SIZE = 84;
const CENTER = SIZE / 2;
const RANGE_RADIUS = 35;
const MARKER_SIZE = 38;
const DOT_RADIUS = 4.5;
/** Keeps the dot of a very close point out from under the marker. */
const MIN_DOT_OFFSET = 18;
const AXES_PATH = `M0 ${CENTER}H${SIZE}M${CENTER} 0V${SIZE}`;

interface PositionPreviewProps {
  point: PointDraft;
  nearbyPoints: Point[];
}

/** Draws `point`, its duplicate radius and `nearbyPoints`, north up, without a native map. */
export function PositionPreview({ point, nearbyPoints }: PositionPreviewProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const color = colors.category[point.category];

  return (
    <View aria-hidden style={styles.preview}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={AXES_PATH} stroke={colors.map.road} strokeWidth={1.5} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RANGE_RADIUS}
          fill={color}
          fillOpacity={0.12}
          stroke={color}
          strokeOpacity={0.6}
        />
        {nearbyPoints.map((nearbyPoint) => (
          <Circle
            key={nearbyPoint.id}
            cx={CENTER}
            cy={CENTER - computeDotOffset(computeDistanceM(point, nearbyPoint))}
            r={DOT_RADIUS}
            transform={`rotate(${computeBearingDeg(point, nearbyPoint)} ${CENTER} ${CENTER})`}
            fill={color}
            stroke={colors.onFill}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      <CategoryMarkerView category={point.category} size={MARKER_SIZE} />
    </View>
  );
}

function computeDotOffset(distanceM: number): number {
  return Math.max(MIN_DOT_OFFSET, (distanceM / DUPLICATE_DISTANCE_M) * RANGE_RADIUS);
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  preview: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.map.land,
  },
}));
