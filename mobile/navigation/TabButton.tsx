import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import type { IconName } from '@/constants/icons';
import { iconSizes } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

const ICON_AREA_WIDTH = 56;

export interface TabDescriptor {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

interface TabButtonProps extends PropsWithChildren {
  tab: TabDescriptor;
  iconAreaHeight: number;
}

/** `children` are drawn behind the icon. */
export function TabButton({ tab, iconAreaHeight, children }: TabButtonProps): ReactNode {
  const color = tab.isSelected ? 'accent' : 'secondaryText';
  return (
    <PressTarget
      role="tab"
      aria-label={tab.label}
      aria-selected={tab.isSelected}
      onPress={tab.onPress}
      style={styles.tab}
    >
      <View style={[styles.iconArea, { height: iconAreaHeight }]}>
        {children}
        <Icon name={tab.icon} size={iconSizes.tab} color={color} />
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {tab.label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  iconArea: { width: ICON_AREA_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
