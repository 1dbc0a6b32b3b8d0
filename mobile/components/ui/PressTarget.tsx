import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useAppTheme } from '@/contexts/AppThemeContext';

const PRESSED_SCALE = 0.96;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressTargetProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. It shrinks on iOS and ripples on Android. */
export function PressTarget({ style, role = 'button', ...props }: PressTargetProps): ReactNode {
  const { colors, platformStyle, springs } = useAppTheme();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  if (platformStyle === 'android') {
    return (
      <Pressable
        role={role}
        android_ripple={{ color: colors.ripple, foreground: true }}
        style={[styles.rippleBounds, style]}
        {...props}
      />
    );
  }
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, springs.press))}
      onPressOut={() => scale.set(withSpring(1, springs.press))}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ rippleBounds: { overflow: 'hidden' } });
