import type { ReportQueueItem } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { InlineNotice } from '@/components/ui/Notice';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { useItemReview } from '@/lib/hooks/useItemReview';
import { t } from '@/lib/i18n';
import { listResolutions, type Resolution } from '@/lib/moderation/reportResolutions';

import { DecisionBar } from './DecisionBar';
import { PointFieldList, ReportFieldList } from './FieldList';
import { MergeTargetList } from './MergeTargetList';
import { RetireSheet } from './RetireSheet';
import { ReviewPage } from './ReviewPage';

export function ReportReview({ openedItem }: { openedItem: ReportQueueItem }): ReactNode {
  const navigation = useNavigation();
  const review = useItemReview(openedItem);
  const { item, isDecidable, submitDecision } = review;
  const { mutate, isPending, error } = useMutation({ mutationFn: submitDecision });
  const [isRetireSheetOpen, setIsRetireSheetOpen] = useState(false);
  const [mainResolution, ...otherResolutions] = listResolutions(item);
  const isRetired = item.point.status === 'retired';

  const actions: Record<Resolution, { icon: IconName; onPress: () => void }> = {
    edit: { icon: 'pencil-outline', onPress: () => navigation.navigate('ResolveReport', { item }) },
    merge: { icon: 'call-merge', onPress: () => navigation.navigate('MergeTarget', { item }) },
    retire: { icon: 'map-marker-off-outline', onPress: () => setIsRetireSheetOpen(true) },
    acknowledge: { icon: 'check', onPress: () => mutate({ action: 'resolve' }) },
  };

  const decisionBar = (
    <DecisionBar
      rejectAction={{
        label: t('moderation.dismiss.label'),
        onPress: () => navigation.navigate('DecisionReason', { item }),
      }}
      acceptAction={{
        ...actions[mainResolution],
        label: t(`moderation.report.${mainResolution}.label`),
      }}
      isPending={isPending}
      error={error}
    />
  );

  return (
    <>
      <ReviewPage review={review} footer={decisionBar}>
        <ListSection>
          <ReportFieldList report={item} />
        </ListSection>
        <ListSection title={t('moderation.report.details')}>
          {isRetired && (
            <InlineNotice
              icon="map-marker-off-outline"
              tone="warning"
              title={t('map.sheet.retiredTitle')}
              style={styles.notice}
            />
          )}
          <PointFieldList point={item.point} />
        </ListSection>
        {isDecidable && !isRetired && (
          <>
            <MergeTargetList item={item} targets={item.nearbyPoints} />
            <ListSection title={t('moderation.report.otherResolutions')}>
              {otherResolutions.map((resolution) => (
                <ListRow
                  key={resolution}
                  title={t(`moderation.report.${resolution}.label`)}
                  subtitle={t(`moderation.report.${resolution}.hint`)}
                  {...actions[resolution]}
                />
              ))}
            </ListSection>
          </>
        )}
      </ReviewPage>
      {isRetireSheetOpen && (
        <RetireSheet
          point={item.point}
          onConfirm={() =>
            submitDecision({ action: 'resolve', pointUpdate: { status: 'retired' } })
          }
          onClose={() => setIsRetireSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
});
