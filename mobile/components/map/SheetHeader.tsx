import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { t } from '@/lib/i18n';

/** The button serves riders who cannot drag the sheet, which covers the tab bar. */
export function SheetHeader({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.content}>{children}</View>
      <IconButton icon="close" label={t('common.close')} color="secondaryText" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginRight: -spacing.sm, paddingBottom: spacing.xs },
  content: { flex: 1, justifyContent: 'center' },
});
