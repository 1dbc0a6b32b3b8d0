import type { Point } from '@pedalane/core';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { formatPointName } from '@/lib/format/point';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

import { SheetHeader } from './SheetHeader';

interface StackSheetProps {
  points: Point[];
  onSelect: (point: Point) => void;
  onClose: () => void;
  onCoveredHeightChange: (height: number) => void;
}

/** Lists points that share a position, since no zoom level separates their markers. */
export function StackSheet({
  points,
  onSelect,
  onClose,
  onCoveredHeightChange,
}: StackSheetProps): ReactNode {
  const title = t('map.marker.stack', { countLabel: points.length });
  useAnnouncement(title);

  return (
    <Sheet onDismiss={onClose} onCoveredHeightChange={onCoveredHeightChange}>
      <SheetHeader onClose={onClose}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </SheetHeader>
      <View style={styles.rows}>
        {sortBy(points, ['name', 'category']).map((point) => (
          <ListRow
            key={point.id}
            leading={<CategoryDisc category={point.category} />}
            title={formatPointName(point)}
            subtitle={t(`common.category.${point.category}`)}
            onPress={() => onSelect(point)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
});
