import type { SubmissionQueueItem } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';

import { DecisionBar } from './DecisionBar';
import { BusinessFieldList, PointFieldList } from './FieldList';
import { MergeTargetList } from './MergeTargetList';
import { ReviewPage } from './ReviewPage';

export function SubmissionReview({ openedItem }: { openedItem: SubmissionQueueItem }): ReactNode {
  const navigation = useNavigation();
  const review = useItemReview(openedItem);
  const { item, isDecidable } = review;
  const { mutate, isPending, error } = useMutation({ mutationFn: review.submitDecision });

  const decisionBar = (
    <DecisionBar
      rejectAction={{
        label: t('moderation.reject.label'),
        onPress: () => navigation.navigate('DecisionReason', { item }),
      }}
      acceptAction={{
        icon: 'check',
        label: t('moderation.submission.approve'),
        onPress: () => mutate({ action: 'approve' }),
      }}
      isPending={isPending}
      error={error}
    />
  );

  // A possible duplicate comes first, so that it is in view together with the Approve button.
  const hasNearbyPoints = item.nearbyPoints.length > 0;
  const nearbyList = isDecidable && <MergeTargetList item={item} targets={item.nearbyPoints} />;

  return (
    <ReviewPage review={review} footer={decisionBar}>
      {hasNearbyPoints && nearbyList}
      {item.type === 'business' && (
        <ListSection title={t('contributions.business.privateTitle')}>
          <BusinessFieldList submission={item} />
        </ListSection>
      )}
      <ListSection title={t('moderation.submission.details')}>
        <PointFieldList point={item.draft} />
        {isDecidable && (
          <ListRow
            icon="pencil-outline"
            title={t('moderation.submission.correct')}
            onPress={() => navigation.navigate('CorrectSubmission', { item })}
          />
        )}
      </ListSection>
      {!hasNearbyPoints && nearbyList}
      {isDecidable && (
        <ListSection>
          <ListRow
            icon="map-search-outline"
            title={t('moderation.nearby.searchFarther')}
            onPress={() => navigation.navigate('MergeTarget', { item })}
          />
        </ListSection>
      )}
    </ReviewPage>
  );
}
