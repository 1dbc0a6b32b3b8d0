import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';
import { formatCalendarDate, formatClockTime } from '@/lib/format/time';

const TAIL_RADIUS = 6;

interface MessageBubbleProps extends PropsWithChildren {
  text: string;
  /** True for the reader's side of the conversation. */
  isOwn: boolean;
  authorName: string;
  /** Absent while the message is unsent. */
  sentAt?: string;
}

/** One message, with `children` below it. */
export function MessageBubble({
  text,
  isOwn,
  authorName,
  sentAt,
  children,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.message, isOwn ? styles.ownMessage : styles.otherMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <AppText selectable color={isOwn ? 'onFill' : 'text'}>
          {text}
        </AppText>
      </View>
      {sentAt !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {t('contact.messageCaption', {
            authorName,
            date: formatCalendarDate(new Date(sentAt)),
            time: formatClockTime(new Date(sentAt)),
          })}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  message: { gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end', paddingLeft: spacing.xl },
  otherMessage: { alignItems: 'flex-start', paddingRight: spacing.xl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accentFill },
  otherBubble: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.card },
  caption: { paddingHorizontal: spacing.xs },
}));
