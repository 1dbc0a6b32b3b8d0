import type { PointCategory } from '@pedalane/core';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { categoryIcons, type IconName } from '@/constants/icons';
import { useAppTheme } from '@/contexts/AppThemeContext';

import { Icon } from './Icon';

const DEFAULT_SIZE = 38;
const ICON_FRACTION = 0.55;

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'accent', size = DEFAULT_SIZE }: IconDiscProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={getDiscStyle(size, colors[`${tone}Tint`])}>
      <Icon name={icon} size={Math.round(size * ICON_FRACTION)} color={tone} />
    </View>
  );
}

interface CategoryDiscProps {
  category: PointCategory;
  size?: number;
}

export function CategoryDisc({ category, size = DEFAULT_SIZE }: CategoryDiscProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={getDiscStyle(size, colors.category[category])}>
      <Icon name={categoryIcons[category]} size={Math.round(size * ICON_FRACTION)} color="onFill" />
    </View>
  );
}

function getDiscStyle(size: number, backgroundColor: string): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor,
  };
}
