import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/AppThemeContext';
import type { MapViewProps } from '@/lib/device/mapView';
import { t } from '@/lib/i18n';

import { AppText } from './AppText';

/** The map, behind its siblings, with our data's credit at the right. Google's logo is at the left. */
export function MapCanvas(props: MapViewProps): ReactNode {
  const { MapView } = useServices();
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...props} />
      <View style={[styles.credit, { bottom: (props.padding?.bottom ?? 0) + spacing.xs }]}>
        <AppText variant="credit" color="secondaryText" allowFontScaling={false}>
          {t('common.osmCredit')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  credit: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.translucentSurface,
    pointerEvents: 'none',
  },
}));
