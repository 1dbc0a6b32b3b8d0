import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
