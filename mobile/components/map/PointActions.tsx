import type { Point } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { spacing } from '@/constants/layout';
import { formatPointName } from '@/lib/format/point';
import { usePlanRouteTo } from '@/lib/hooks/usePlanRouteTo';
import { t } from '@/lib/i18n';

export function PointActions({ point }: { point: Point }): ReactNode {
  const planRouteTo = usePlanRouteTo();
  const { lat, lng, address } = point;

  return (
    <View style={styles.row}>
      <ActionButton
        icon="directions"
        label={t('map.sheet.routeHere')}
        onPress={() =>
          planRouteTo({ lat, lng, label: formatPointName(point), secondaryLabel: address })
        }
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
