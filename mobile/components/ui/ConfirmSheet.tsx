import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** True while the confirmed action runs, which can no longer be cancelled. */
  isLoading?: boolean;
  onConfirm: () => void;
  /** Also called for a tap outside the sheet, a drag down and Android's back button. */
  onCancel: () => void;
}

/** A question over the whole screen. It is open for as long as it is mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const onDismiss = isLoading ? undefined : onCancel;

  useEffect(() => Keyboard.dismiss(), []);

  const buttons = (
    <>
      <AppButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        size="large"
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <AppButton
        label={cancelLabel}
        variant="secondary"
        size="large"
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Pressable accessible={false} onPress={onDismiss} style={styles.scrim} />
        <Sheet topClearance={insets.top + spacing.lg} footer={buttons} onDismiss={onDismiss}>
          <View style={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
            {children}
          </View>
        </Sheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.smd,
  },
}));
