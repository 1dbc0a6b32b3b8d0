import { threadStatusSchema, type ThreadStatus } from '@pedalane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { GUTTER, MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/contexts/ThemeContext';
import { t } from '@/lib/i18n';

const TRACK_PADDING = spacing.xs;

interface InboxTabsProps {
  selectedStatus: ThreadStatus;
  onSelect: (status: ThreadStatus) => void;
}

export function InboxTabs({ selectedStatus, onSelect }: InboxTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {threadStatusSchema.options.map((status) => (
        <PressTarget
          key={status}
          role="tab"
          aria-selected={status === selectedStatus}
          hitSlop={TRACK_PADDING}
          onPress={() => onSelect(status)}
          style={[styles.tab, status === selectedStatus && styles.selectedTab]}
        >
          <AppText
            variant="secondaryStrong"
            color={status === selectedStatus ? 'onFill' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(`moderation.inbox.${status}.label`)}
          </AppText>
        </PressTarget>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginVertical: spacing.sm,
    padding: TRACK_PADDING,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: MIN_TOUCH_TARGET - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  selectedTab: { backgroundColor: colors.accentFill },
}));
