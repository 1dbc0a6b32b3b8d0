import './phoneScreen.css';

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { darkColors, lightColors } from '@/constants/colors';
import type { PlatformStyle } from '@/constants/appTheme';
import { textVariants } from '@/constants/typography';

const MAX_HOME_BUTTON_PHONE_WIDTH = 375;
const INSETS = {
  homeButton: { top: 20, bottom: 0, left: 0, right: 0 },
  ios: { top: 59, bottom: 34, left: 0, right: 0 },
  android: { top: 40, bottom: 24, left: 0, right: 0 },
};
const SIGNAL_BARS_PATH = 'M2 10V8M6.5 10V6M11 10V4M15.5 10V2';

/** Gives `children` the safe area of a phone of the window's size, and draws its system bars. */
export function PhoneScreen({
  platformStyle,
  children,
}: PropsWithChildren<{ platformStyle: PlatformStyle }>): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = INSETS[width <= MAX_HOME_BUTTON_PHONE_WIDTH ? 'homeButton' : platformStyle];
  const { text: color } = useColorScheme() === 'dark' ? darkColors : lightColors;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <View aria-hidden style={styles.systemBars}>
        <View
          style={[styles.statusBar, { height: insets.top, paddingHorizontal: insets.top / 1.5 }]}
        >
          <Text style={[textVariants.secondaryStrong, { color }]}>9:41</Text>
          <svg width={48} height={12} fill={color} stroke={color} strokeLinecap="round">
            <path d={SIGNAL_BARS_PATH} strokeWidth={3} />
            <rect x={24} y={1} width={20} height={10} rx={3} />
            <path d="M46.5 5v2" strokeWidth={1.5} />
          </svg>
        </View>
        {insets.bottom > 0 && <View style={[styles.homeIndicator, { backgroundColor: color }]} />}
      </View>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  systemBars: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  homeIndicator: { alignSelf: 'center', width: 130, height: 5, marginBottom: 8, borderRadius: 3 },
});
