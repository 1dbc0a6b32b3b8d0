import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

export function SignInQuestion({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.question}>
      <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
