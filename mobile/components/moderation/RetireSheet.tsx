import type { Point } from '@pedalane/core';
import type { ReactNode } from 'react';

import { ConfirmActionSheet } from '@/components/forms/ConfirmActionSheet';
import { formatPointName } from '@/lib/format/point';
import { t } from '@/lib/i18n';

interface RetireSheetProps {
  point: Point;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function RetireSheet({ point, onConfirm, onClose }: RetireSheetProps): ReactNode {
  return (
    <ConfirmActionSheet
      title={t('moderation.point.retireTitle', { name: formatPointName(point) })}
      message={t('moderation.point.retireMessage')}
      confirmLabel={t('moderation.point.retireConfirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
