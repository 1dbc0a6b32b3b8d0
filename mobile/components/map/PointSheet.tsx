import type { Point, Position } from '@pedalane/core';
import type { ReactNode } from 'react';

import { ModeratorPointActions } from '@/components/moderation/ModeratorPointActions';
import { InlineNotice } from '@/components/ui/Notice';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { Sheet } from '@/components/ui/Sheet';
import { formatPointName } from '@/lib/format/point';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

import { PointActions } from './PointActions';
import { PointFacts, PointHeading } from './PointDetails';
import { SheetHeader } from './SheetHeader';
import { StationAvailability } from './StationAvailability';

interface PointSheetProps {
  /** Undefined until a point that is not cached has loaded. */
  point: Point | undefined;
  error: Error | null;
  riderPosition: Position | null;
  onRetry: () => void;
  onClose: () => void;
  onCoveredHeightChange: (height: number) => void;
}

export function PointSheet({
  point,
  error,
  riderPosition,
  onRetry,
  onClose,
  onCoveredHeightChange,
}: PointSheetProps): ReactNode {
  useAnnouncement(point && formatPointName(point));

  return (
    <Sheet
      footer={point?.status === 'active' && <PointActions point={point} />}
      onDismiss={onClose}
      onCoveredHeightChange={onCoveredHeightChange}
    >
      <SheetHeader onClose={onClose}>
        {point && <PointHeading point={point} riderPosition={riderPosition} />}
      </SheetHeader>
      {point && <PointBody point={point} />}
      {point && <ModeratorPointActions point={point} />}
      {!point && (error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />)}
    </Sheet>
  );
}

function PointBody({ point }: { point: Point }): ReactNode {
  if (point.status === 'retired') {
    return (
      <InlineNotice
        icon="map-marker-off-outline"
        tone="warning"
        title={t('map.sheet.retiredTitle')}
        message={t('map.sheet.retiredMessage')}
      />
    );
  }
  return (
    <>
      {point.category === 'bikeShare' && <StationAvailability status={point.stationStatus} />}
      <PointFacts point={point} />
    </>
  );
}
