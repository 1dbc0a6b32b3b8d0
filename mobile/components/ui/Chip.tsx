import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { IconName } from '@/constants/icons';
import { GUTTER, iconSizes, MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/contexts/AppThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';

const CHIP_HEIGHT = 36;
const TOUCH_MARGIN = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shown before the label, in place of `icon`. */
  leading?: ReactNode;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  leading,
  isSelected,
  isDisabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const selectedColor = isSelected ? 'onFill' : undefined;
  const contentColor = isDisabled ? 'neutral' : selectedColor;

  return (
    <PressTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={TOUCH_MARGIN}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {icon ? <Icon name={icon} size={iconSizes.chip} color={contentColor} /> : leading}
      <AppText
        variant="secondaryStrong"
        color={contentColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

/** A full-width row of chips that scrolls sideways. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  chip: {
    height: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.smd,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  selected: { backgroundColor: colors.accentFill },
  disabled: { backgroundColor: colors.neutralTint, boxShadow: [] },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
}));
