import type { ModerationThread } from '@pedalane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { formatByline } from '@/lib/moderation/formatItemTexts';

interface InboxCardProps {
  thread: ModerationThread;
  onPress: () => void;
}

export function InboxCard({ thread, onPress }: InboxCardProps): ReactNode {
  const styles = useStyles();
  return (
    <PressTarget onPress={onPress} style={styles.card}>
      {thread.status === 'open' ? (
        <IconDisc icon="message-text-outline" />
      ) : (
        <IconDisc icon="reply" tone="neutral" />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {thread.subject}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {thread.messages.at(-1)?.text}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.byline}>
          {formatByline(thread.authorName, thread.lastMessageAt)}
        </AppText>
      </View>
    </PressTarget>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.smd,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
  byline: { marginTop: spacing.xs },
}));
