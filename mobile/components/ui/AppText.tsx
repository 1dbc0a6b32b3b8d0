import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { getMaxFontScale, textVariants, type TextVariant } from '@/constants/typography';
import { useAppTheme } from '@/contexts/AppThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textVariants[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
