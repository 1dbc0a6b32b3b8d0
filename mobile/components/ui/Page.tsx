import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

import { AppText } from './AppText';
import { FloatingButton } from './IconButton';

interface PageProps extends PropsWithChildren {
  title: string;
  /** A control at the end of the header. */
  headerAction?: ReactNode;
}

/** The frame of a pushed screen: a back button and a title above content that fills the rest. */
export function Page({ title, headerAction, children }: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <FloatingButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </View>
  );
}

/** Returns the `contentContainerStyle` of a page's list, which ends clear of the home bar. */
export function usePageContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: insets.bottom + spacing.lg,
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));
