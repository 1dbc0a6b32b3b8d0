import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ui/ListSection';
import { InlineNotice } from '@/components/ui/Notice';
import { spacing } from '@/constants/layout';
import { ConnectionError, describeRequestError } from '@/lib/api/requestError';
import { t } from '@/lib/i18n';

interface FailureCardProps {
  error: Error;
  /** What the failure means for the list. */
  message: string;
  onRetry: () => void;
}

export function FailureCard({ error, message, onRetry }: FailureCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <ListSection isPadded>
        <InlineNotice
          icon={error instanceof ConnectionError ? 'wifi-off' : 'alert-circle-outline'}
          tone="neutral"
          title={describeRequestError(error)}
          message={message}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.smd } });
