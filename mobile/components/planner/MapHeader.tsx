import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonAction } from '@/components/ui/AppButton';
import { FloatingButton } from '@/components/ui/IconButton';
import type { IconName } from '@/constants/icons';
import { GUTTER, spacing } from '@/constants/layout';
import { t } from '@/lib/i18n';

interface MapHeaderProps {
  action: (ButtonAction & { icon: IconName }) | null;
}

/** A back button and one more, over the map of a pushed screen. */
export function MapHeader({ action }: MapHeaderProps): ReactNode {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.header, { top }]}>
      <FloatingButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {action && <FloatingButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
