import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';

const ICON_SIZE = 20;
const heights = { small: MIN_TOUCH_TARGET, medium: 50, large: 56 };

type Variant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'onDanger' | 'text';

const variantColors: Record<Variant | 'disabled', { background?: ColorName; content: ColorName }> =
  {
    primary: { background: 'accentFill', content: 'onFill' },
    secondary: { background: 'accentTint', content: 'accent' },
    danger: { background: 'dangerFill', content: 'onFill' },
    dangerSecondary: { background: 'dangerTint', content: 'danger' },
    onDanger: { background: 'onFill', content: 'dangerFill' },
    text: { content: 'accent' },
    disabled: { background: 'neutralTint', content: 'neutral' },
  };

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface AppButtonProps extends ButtonAction {
  icon?: IconName;
  variant?: Variant;
  size?: keyof typeof heights;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isLoading = false,
  style,
}: AppButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { background, content } = variantColors[isDisabled ? 'disabled' : variant];

  return (
    <PressTarget
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: heights[size], backgroundColor: background && colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={ICON_SIZE} color={content} />}
      <AppText
        variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
        color={content}
        // Larger buttons are pinned, and must leave room for the content that scrolls.
        maxFontSizeMultiplier={size === 'small' ? MAX_FONT_SCALE : COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
