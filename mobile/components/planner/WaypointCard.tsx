import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { GUTTER, spacing } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import type { WaypointField } from '@/lib/planner/place';

const ICON_SIZE = 18;

interface WaypointCardProps extends Pick<ViewProps, 'onLayout'> {
  renderField: (field: WaypointField) => ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The card at the top of the screen that holds the origin field over the destination field. */
export function WaypointCard({
  renderField,
  leading,
  trailing,
  onLayout,
}: WaypointCardProps): ReactNode {
  const styles = useStyles();
  const { radii } = useAppTheme();
  const marginTop = useSafeAreaInsets().top + spacing.sm;

  return (
    <FloatingSurface radius={radii.xl} onLayout={onLayout} style={[styles.card, { marginTop }]}>
      <View style={styles.slot}>{leading}</View>
      <View style={styles.fields}>
        <View style={styles.field}>
          <Icon name="circle-slice-8" size={ICON_SIZE} color="rider" />
          {renderField('origin')}
        </View>
        <View style={styles.divider} />
        <View style={styles.field}>
          <Icon name="map-marker" size={ICON_SIZE} />
          {renderField('destination')}
        </View>
      </View>
      {trailing}
    </FloatingSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  slot: { minWidth: spacing.smd },
  fields: { flex: 1 },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.smd },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: ICON_SIZE + spacing.smd,
    marginRight: spacing.smd,
    backgroundColor: colors.divider,
  },
}));
