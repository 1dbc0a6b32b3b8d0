import type { QueueItem } from '@pedalane/core';
import type { ReactNode } from 'react';

import { StatusLabel } from '@/components/ui/StatusLabel';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { t } from '@/lib/i18n';

const labelStyles: Record<QueueItem['type'], { icon: IconName; tone: Tone }> = {
  newPoint: { icon: 'map-marker-plus', tone: 'accent' },
  business: { icon: 'storefront', tone: 'neutral' },
  report: { icon: 'flag', tone: 'danger' },
};

export function ItemTypeLabel({ type }: Pick<QueueItem, 'type'>): ReactNode {
  return <StatusLabel label={t(`contributions.${type}.label`)} {...labelStyles[type]} />;
}
