import { DUPLICATE_DISTANCE_M, type Point } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { createPointMarker } from '@/components/map/pointMarkers';
import { AppButton } from '@/components/ui/AppButton';
import type { ItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';
import { getItemPoint } from '@/lib/moderation/queueItem';

import { ConflictNotice } from './ConflictNotice';
import { ItemHeading } from './ItemHeading';
import { MapDetailPage } from './MapDetailPage';

const MAP_ZOOM = 18;

interface ReviewPageProps extends PropsWithChildren {
  review: ItemReview;
  /** Shown while the item can be decided. */
  footer: ReactNode;
}

/** The frame of a queue item's page: its map, any conflict and its heading above `children`. */
export function ReviewPage({ review, footer, children }: ReviewPageProps): ReactNode {
  const navigation = useNavigation();
  const { item, isDecidable } = review;

  function openMerge(target: Point): void {
    if (isDecidable) navigation.navigate('MergeValues', { item, target });
  }

  const returnButton = (
    <AppButton label={t('moderation.queue.return')} onPress={() => navigation.goBack()} />
  );

  return (
    <MapDetailPage
      key={review.conflictKey}
      center={getItemPoint(item)}
      zoom={MAP_ZOOM}
      radiusM={DUPLICATE_DISTANCE_M}
      markers={item.nearbyPoints.map((point) => ({
        ...createPointMarker(point),
        onPress: () => openMerge(point),
      }))}
      footer={isDecidable ? footer : returnButton}
    >
      <ConflictNotice review={review} />
      <ItemHeading item={item} />
      {children}
    </MapDetailPage>
  );
}
