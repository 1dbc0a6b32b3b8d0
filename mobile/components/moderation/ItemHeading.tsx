import type { QueueItem } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { spacing } from '@/constants/layout';
import { formatPointName } from '@/lib/format/point';
import { formatByline } from '@/lib/moderation/formatItemTexts';
import { getItemPoint } from '@/lib/moderation/queueItem';

import { ItemTypeLabel } from './ItemTypeLabel';

const DISC_SIZE = 48;

export function ItemHeading({ item }: { item: QueueItem }): ReactNode {
  const point = getItemPoint(item);
  return (
    <View style={styles.heading}>
      <CategoryDisc category={point.category} size={DISC_SIZE} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {formatPointName(point)}
        </AppText>
        <View style={styles.subtitle}>
          <ItemTypeLabel type={item.type} />
          <AppText variant="secondary" color="secondaryText">
            {formatByline(item.authorName, item.createdAt)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.smd },
  texts: { flex: 1, gap: 2 },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
