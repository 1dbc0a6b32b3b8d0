import type { Point } from '@pedalane/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { spacing } from '@/constants/layout';
import { formatPointName } from '@/lib/format/point';

const DISC_SIZE = 48;

interface PointTitleProps extends PropsWithChildren {
  point: Pick<Point, 'name' | 'category' | 'address'>;
}

/** `children` form the line under the name. */
export function PointTitle({ point, children }: PointTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <CategoryDisc category={point.category} size={DISC_SIZE} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {formatPointName(point)}
        </AppText>
        <View style={styles.subtitle}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.smd },
  texts: { flex: 1, gap: 2 },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
