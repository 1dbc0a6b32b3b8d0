import { computeDistanceM, DUPLICATE_DISTANCE_M, type Point, type QueueItem } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/layout';
import { formatPointName } from '@/lib/format/point';
import { useShortDistanceFormat } from '@/lib/hooks/useShortDistanceFormat';
import { t } from '@/lib/i18n';
import { getItemPoint } from '@/lib/moderation/queueItem';

const DISC_SIZE = 36;

interface MergeTargetListProps {
  item: QueueItem;
  targets: Point[];
  /** `group` and `radiusM` describe `targets` in the caption. */
  group?: 'sameCategory' | 'otherCategories';
  radiusM?: number;
}

/** A section of the points around `item`, each of which opens the merge. */
export function MergeTargetList({
  item,
  targets,
  group = 'sameCategory',
  radiusM = DUPLICATE_DISTANCE_M,
}: MergeTargetListProps): ReactNode {
  const navigation = useNavigation();
  const formatDistance = useShortDistanceFormat();

  return (
    <ListSection title={t(`moderation.nearby.${group}`, { distance: formatDistance(radiusM) })}>
      {targets.length === 0 && (
        <AppText color="secondaryText" style={styles.emptyText}>
          {t('moderation.nearby.none')}
        </AppText>
      )}
      {targets.map((target) => (
        <ListRow
          key={target.id}
          leading={<CategoryDisc category={target.category} size={DISC_SIZE} />}
          title={formatPointName(target)}
          subtitle={t('moderation.nearby.subtitle', {
            categoryName: t(`common.category.${target.category}`),
            distance: formatDistance(computeDistanceM(getItemPoint(item), target)),
          })}
          trailing={<StatusLabel icon="call-merge" label={t('moderation.merge.label')} />}
          onPress={() => navigation.navigate('MergeValues', { item, target })}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ emptyText: { padding: spacing.md } });
