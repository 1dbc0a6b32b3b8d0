import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@/contexts/AppThemeContext';

interface FloatingSurfaceProps extends ViewProps {
  radius: number;
}

/** The background of a control over the map. Liquid Glass vanishes under an ancestor at opacity 0. */
export function FloatingSurface({
  radius,
  style,
  children,
  ...props
}: FloatingSurfaceProps): ReactNode {
  const { floatingShadow } = useAppTheme();
  return (
    <View style={[{ borderRadius: radius, boxShadow: floatingShadow }, style]} {...props}>
      <SurfaceMaterial radius={radius} />
      {children}
    </View>
  );
}

function SurfaceMaterial({ radius }: { radius: number }): ReactNode {
  const { colors, colorScheme, platformStyle } = useAppTheme();
  const style = [StyleSheet.absoluteFill, styles.material, { borderRadius: radius }];

  if (platformStyle === 'android')
    return <View style={[style, { backgroundColor: colors.tonalSurface }]} />;
  if (isLiquidGlassAvailable()) return <GlassView style={style} />;
  return (
    <BlurView tint={colorScheme} style={[style, styles.clipped]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.translucentSurface }]} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  material: { pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
});
