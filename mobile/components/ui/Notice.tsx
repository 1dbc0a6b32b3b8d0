import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

import type { ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { FloatingSurface } from './FloatingSurface';
import { IconButton } from './IconButton';
import { IconDisc } from './IconDisc';
import { PressTarget } from './PressTarget';

export interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  onDismiss?: () => void;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** A message inside a sheet or a card. Screen readers announce it. */
export function InlineNotice({
  icon,
  title,
  message,
  tone,
  action,
  onDismiss,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: NoticeProps): ReactNode {
  useAnnouncement([title, message].filter(Boolean).join('\n'));
  return (
    <View role="alert" style={[styles.notice, style]}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={maxFontScale}>
            {message}
          </AppText>
        )}
        {action && (
          <PressTarget onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="secondaryStrong" color="accent" maxFontSizeMultiplier={maxFontScale}>
              {action.label}
            </AppText>
          </PressTarget>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.close')}
          color="secondaryText"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

/** The same message, floating over the map. */
export function FloatingNotice({ style, ...props }: NoticeProps): ReactNode {
  const { radii } = useAppTheme();
  return (
    <FloatingSurface radius={radii.card} style={style}>
      <InlineNotice {...props} maxFontScale={COMPACT_FONT_SCALE} style={styles.floatingContent} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.smd },
  floatingContent: { padding: spacing.smd },
  texts: { flex: 1, justifyContent: 'center' },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  dismiss: { margin: -spacing.sm },
});
