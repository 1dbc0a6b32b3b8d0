import Svg, { Circle, Path } from 'react-native-svg';

import type { Theme } from '@/constants/appTheme';
import type { MapMarker } from '@/lib/device/mapView';
import { t } from '@/lib/i18n';
import type { Pose } from '@/lib/ride/pose';

const MARKER_SIZE = 64;
const ARROW_OUTLINE = 'M32 22l7.5 18-7.5-4-7.5 4Z';

/** The rider's dot with an arrow. It is grey while the position is uncertain. */
export function createHeadingMarker(
  pose: Pose,
  isUncertain: boolean,
  { colors }: Theme,
): MapMarker {
  return {
    ...pose,
    key: isUncertain ? 'rider-uncertain' : 'rider',
    size: MARKER_SIZE,
    zIndex: 30,
    accessibilityLabel: t('common.yourPosition'),
    view: (
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        <Circle cx={32} cy={32} r={32} fill={isUncertain ? colors.ripple : colors.riderHalo} />
        <Circle
          cx={32}
          cy={32}
          r={18}
          fill={isUncertain ? colors.inactiveRoute : colors.rider}
          stroke={colors.onFill}
          strokeWidth={3}
        />
        <Path d={ARROW_OUTLINE} fill={colors.onFill} />
      </Svg>
    ),
  };
}
