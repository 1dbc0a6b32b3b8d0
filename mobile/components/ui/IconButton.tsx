import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET } from '@/constants/layout';

import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = MIN_TOUCH_TARGET,
  style,
}: IconButtonProps): ReactNode {
  return (
    <PressTarget
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, borderRadius: size / 2 }, style]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </PressTarget>
  );
}

/** A round button over the map or at the top of a page. */
export function FloatingButton({
  size = MIN_TOUCH_TARGET,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <FloatingSurface radius={size / 2} style={[{ width: size }, style]}>
      <IconButton size={size} {...props} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
