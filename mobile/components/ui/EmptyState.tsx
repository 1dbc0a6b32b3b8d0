import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';

import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

const DISC_SIZE = 64;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {action && <AppButton {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  centered: { textAlign: 'center' },
  action: { paddingHorizontal: spacing.lg },
});
