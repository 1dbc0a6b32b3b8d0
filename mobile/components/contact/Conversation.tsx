import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/constants/layout';

interface ConversationProps extends PropsWithChildren {
  /** Stays above the keyboard. */
  composer: ReactNode;
}

/** Fills a `Page` with messages, oldest first, and keeps the last one in view. */
export function Conversation({ composer, children }: ConversationProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);

  function scrollToEnd(): void {
    scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        contentContainerStyle={styles.messages}
      >
        {children}
      </ScrollView>
      <View style={[styles.composer, { marginBottom: insets.bottom }]}>{composer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  messages: { gap: spacing.md, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  composer: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
