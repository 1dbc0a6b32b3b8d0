import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/contexts/AppThemeContext';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

const MIN_SEGMENT_WIDTH = 54;
const TRACK_PADDING = spacing.xs;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A choice between a few options that are all in view. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <PressTarget
          key={option.value}
          role="radio"
          aria-label={option.accessibilityLabel}
          aria-checked={option.value === selectedValue}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          onPress={() => onSelect(option.value)}
          style={[styles.segment, option.value === selectedValue && styles.selectedSegment]}
        >
          <AppText
            variant="secondaryStrong"
            color={option.value === selectedValue ? 'onFill' : 'neutral'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {option.label}
          </AppText>
        </PressTarget>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.capsule,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    width: MIN_SEGMENT_WIDTH,
    height: MIN_TOUCH_TARGET - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  selectedSegment: { backgroundColor: colors.accentFill },
}));
