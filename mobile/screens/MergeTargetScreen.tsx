import type { QueueItem } from '@pedalane/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createPointMarker } from '@/components/map/pointMarkers';
import { MapDetailPage } from '@/components/moderation/MapDetailPage';
import { MergeTargetList } from '@/components/moderation/MergeTargetList';
import { AppText } from '@/components/ui/AppText';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { formatPointName } from '@/lib/format/point';
import { MERGE_DISTANCE_M, useMergeTargets } from '@/lib/hooks/useMergeTargets';
import { t } from '@/lib/i18n';
import { getItemPoint } from '@/lib/moderation/queueItem';

const MAP_ZOOM = 15.5;

/** Lists the points to merge into, beyond the duplicate radius and in every category. */
export function MergeTargetScreen({ route }: StaticScreenProps<{ item: QueueItem }>): ReactNode {
  const { item } = route.params;
  const navigation = useNavigation();
  const point = getItemPoint(item);
  const query = useMergeTargets(item);
  const targets = query.data ?? [];
  const [sameCategoryTargets, otherTargets] = partition(targets, { category: point.category });

  return (
    <MapDetailPage
      center={point}
      zoom={MAP_ZOOM}
      radiusM={MERGE_DISTANCE_M}
      markers={targets.map((target) => ({
        ...createPointMarker(target),
        onPress: () => navigation.navigate('MergeValues', { item, target }),
      }))}
    >
      <View>
        <AppText role="heading" variant="title">
          {t('moderation.merge.targetTitle')}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {t('moderation.merge.targetMessage', { name: formatPointName(point) })}
        </AppText>
      </View>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <MergeTargetList item={item} targets={sameCategoryTargets} radiusM={MERGE_DISTANCE_M} />
      )}
      {query.isSuccess && otherTargets.length > 0 && (
        <MergeTargetList
          item={item}
          targets={otherTargets}
          group="otherCategories"
          radiusM={MERGE_DISTANCE_M}
        />
      )}
    </MapDetailPage>
  );
}
