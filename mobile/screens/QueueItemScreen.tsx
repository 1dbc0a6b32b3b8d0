import type { QueueItem } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ReportReview } from '@/components/moderation/ReportReview';
import { SubmissionReview } from '@/components/moderation/SubmissionReview';

export function QueueItemScreen({ route }: StaticScreenProps<{ item: QueueItem }>): ReactNode {
  const { item } = route.params;
  return item.type === 'report' ? (
    <ReportReview openedItem={item} />
  ) : (
    <SubmissionReview openedItem={item} />
  );
}
