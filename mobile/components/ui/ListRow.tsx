import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { PressTarget } from './PressTarget';

const MIN_HEIGHT = 52;
const DISC_SIZE = 36;

interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  /** Shown before the title, in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Shown last. The default is a chevron, when the row can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
  style,
}: ListRowProps): ReactNode {
  // Large text needs more lines, and the width that the value would take.
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? undefined : 2;
  const valueText = value !== undefined && (
    <AppText variant="secondary" color="secondaryText">
      {value}
    </AppText>
  );
  const hasChevron = onPress && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon ? (
        <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={DISC_SIZE} />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'danger' : 'text'} numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {hasChevron ? <Icon name="chevron-right" color="secondaryText" /> : trailing}
    </>
  );

  return onPress ? (
    <PressTarget onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </PressTarget>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
