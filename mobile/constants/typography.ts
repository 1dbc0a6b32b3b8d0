import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import clamp from 'lodash/clamp';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

// Android selects the weight of a bundled font by its family name, and ignores `fontWeight`.
const regular: TextStyle = { fontFamily: 'Inter_400Regular' };
const semibold: TextStyle = { fontFamily: 'Inter_600SemiBold' };
const bold: TextStyle = { fontFamily: 'Inter_700Bold' };
const boldFigures: TextStyle = { ...bold, fontVariant: ['tabular-nums'] };

export const textVariants = {
  pageTitle: { ...bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  figure: { ...boldFigures, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { ...bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { ...regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { ...semibold, fontSize: 16, lineHeight: 24 },
  secondary: { ...regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { ...semibold, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { ...semibold, fontSize: 12, lineHeight: 16 },
  sectionTitle: {
    ...semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tabLabel: { ...semibold, fontSize: 11, lineHeight: 14 },
  credit: { ...regular, fontSize: 10, lineHeight: 14 },
  rideDistance: { ...boldFigures, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  rideInstruction: { ...semibold, fontSize: 20, lineHeight: 26 },
  rideTime: { ...boldFigures, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Has no line height, which would shift the text of a single-line input on iOS. */
export const inputFont: TextStyle = { ...regular, fontSize: textVariants.body.fontSize };

export const MAX_FONT_SCALE = 2;

/** Limit on the system text size for whatever cannot scroll, such as tabs and chips. */
export const COMPACT_FONT_SCALE = 1.3;

/** Titles grow less than body text, or their words would break on a narrow phone. */
export function getMaxFontScale(variant: TextVariant): number {
  const maxBodySize = textVariants.body.fontSize * MAX_FONT_SCALE;
  return clamp(maxBodySize / textVariants[variant].fontSize, COMPACT_FONT_SCALE, MAX_FONT_SCALE);
}
