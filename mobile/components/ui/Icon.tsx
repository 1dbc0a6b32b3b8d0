import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { iconSizes } from '@/constants/layout';
import { useAppTheme } from '@/contexts/AppThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or the text beside the icon carries the label. */
export function Icon({ name, size = iconSizes.control, color = 'accent' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
