import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { iconSizes, spacing } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { RideText } from './RideText';

interface StatusPillProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function StatusPill({ icon, label, tone = 'warning' }: StatusPillProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  useAnnouncement(label);

  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={iconSizes.chip} color={tone} />
      <RideText variant="secondaryStrong" color={tone} style={styles.label}>
        {label}
      </RideText>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, floatingShadow }) => ({
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    boxShadow: floatingShadow,
  },
  label: { flexShrink: 1 },
}));
