import type { Position } from '@pedalane/core';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Theme } from '@/constants/appTheme';
import type { MapMarker } from '@/lib/device/mapView';
import { t } from '@/lib/i18n';

const MARKER_SIZE = 40;
const PIN_OUTLINE = 'M20 39C14 31 7 24 7 15a13 13 0 0 1 26 0c0 9-7 16-13 24Z';

export function createRiderMarker(position: Position, { colors }: Theme): MapMarker {
  return {
    key: 'rider',
    position,
    size: MARKER_SIZE,
    zIndex: 10,
    accessibilityLabel: t('common.yourPosition'),
    view: (
      <MarkerSvg>
        <Circle cx={20} cy={20} r={20} fill={colors.riderHalo} />
        <Circle
          cx={20}
          cy={20}
          r={8.5}
          fill={colors.rider}
          stroke={colors.onFill}
          strokeWidth={3}
        />
      </MarkerSvg>
    ),
  };
}

/** Returns a pin whose tip is on `position`, for a destination or a position being chosen. */
export function createPinMarker(
  position: Position,
  accessibilityLabel: string,
  { colors }: Theme,
): MapMarker {
  return {
    key: 'pin',
    position,
    size: MARKER_SIZE,
    anchor: 'bottom',
    zIndex: 20,
    accessibilityLabel,
    view: (
      <MarkerSvg>
        <Path
          d={PIN_OUTLINE}
          fill={colors.accentFill}
          stroke={colors.onFill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={20} cy={15} r={4.5} fill={colors.onFill} />
      </MarkerSvg>
    ),
  };
}

function MarkerSvg({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      {children}
    </Svg>
  );
}
