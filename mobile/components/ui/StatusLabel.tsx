import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

const ICON_SIZE = 14;

interface StatusLabelProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusLabel({ label, tone = 'accent', icon }: StatusLabelProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.label, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={ICON_SIZE} color={tone} />}
      <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
}));
