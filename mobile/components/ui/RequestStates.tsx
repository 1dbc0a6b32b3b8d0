import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { ConnectionError, describeRequestError } from '@/lib/api/requestError';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

import { EmptyState } from './EmptyState';

export function LoadingState(): ReactNode {
  const { colors } = useAppTheme();
  return (
    // ActivityIndicator does not convert `aria-label` for its native view.
    <View accessible aria-label={t('common.loading')} style={styles.loading}>
      <ActivityIndicator size="large" color={colors.accent} />
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of content whose request failed. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const description = describeRequestError(error);
  const action = { label: t('common.retry'), onPress: onRetry };
  useAnnouncement(description);

  return error instanceof ConnectionError ? (
    <EmptyState
      icon="wifi-off"
      tone="neutral"
      title={description}
      message={t('common.noConnectionHint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={description}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
