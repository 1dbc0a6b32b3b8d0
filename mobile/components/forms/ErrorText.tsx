import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { iconSizes, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

/** Renders nothing without `message`. Screen readers announce it. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={iconSizes.chip} color="danger" />
      </View>
      <AppText variant="secondary" color="danger" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
