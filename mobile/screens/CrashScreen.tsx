import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAppTheme } from '@/contexts/ThemeContext';
import { t } from '@/lib/i18n';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.page }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </SafeAreaView>
  );
}
