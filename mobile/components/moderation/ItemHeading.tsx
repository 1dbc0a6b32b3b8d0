import type { QueueItem } from '@pedalane/core';
import type { ReactNode } from 'react';

import { PointTitle } from '@/components/map/PointTitle';
import { AppText } from '@/components/ui/AppText';
import { formatByline } from '@/lib/moderation/formatItemTexts';
import { getItemPoint } from '@/lib/moderation/queueItem';

import { ItemTypeLabel } from './ItemTypeLabel';

export function ItemHeading({ item }: { item: QueueItem }): ReactNode {
  return (
    <PointTitle point={getItemPoint(item)}>
      <ItemTypeLabel type={item.type} />
      <AppText variant="secondary" color="secondaryText">
        {formatByline(item.authorName, item.createdAt)}
      </AppText>
    </PointTitle>
  );
}
