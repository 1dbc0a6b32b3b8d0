import type { WithSpringConfig } from 'react-native-reanimated';

import { darkColors, lightColors, type Colors } from './colors';

export type PlatformStyle = 'ios' | 'android';

interface PlatformTokens {
  radii: Record<'sm' | 'md' | 'lg' | 'xl' | 'button' | 'card' | 'sheet' | 'capsule', number>;
  /** Reanimated skips these animations when the system asks for reduced motion. */
  springs: Record<'press' | 'movement' | 'opacity', WithSpringConfig>;
}

export interface Theme extends PlatformTokens {
  platformStyle: PlatformStyle;
  colorScheme: 'light' | 'dark';
  colors: Colors;
  /** The `boxShadow` of anything that floats over the map. */
  floatingShadow: string;
}

const commonRadii = { card: 20, sheet: 30, capsule: 999 };

const platformTokens: Record<PlatformStyle, PlatformTokens> = {
  ios: {
    radii: { ...commonRadii, sm: 8, md: 12, lg: 16, xl: 24, button: 14 },
    springs: {
      press: { duration: 160, dampingRatio: 0.55 },
      movement: { duration: 320, dampingRatio: 0.8 },
      opacity: { duration: 180, dampingRatio: 1 },
    },
  },
  android: {
    radii: { ...commonRadii, sm: 8, md: 16, lg: 20, xl: 28, button: 28 },
    springs: {
      press: { duration: 120, dampingRatio: 0.9 },
      movement: { duration: 260, dampingRatio: 0.95 },
      opacity: { duration: 150, dampingRatio: 1 },
    },
  },
};

export function createTheme(
  platformStyle: PlatformStyle,
  colorScheme: Theme['colorScheme'],
): Theme {
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  const shadowGeometry = platformStyle === 'ios' ? '0 3px 12px' : '0 2px 6px 1px';
  return {
    ...platformTokens[platformStyle],
    platformStyle,
    colorScheme,
    colors,
    floatingShadow: `${shadowGeometry} ${colors.shadow}`,
  };
}
