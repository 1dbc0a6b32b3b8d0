import { computeDistanceM, type Position } from '@pedalane/core';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';
import { formatDistanceLabel } from '@/lib/format/distance';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import type { Place } from '@/lib/planner/place';
import { splitByMatch } from '@/lib/planner/splitByMatch';

export interface PlaceListProps {
  /** Rows show their straight-line distance from here. */
  distanceOrigin: Position | null;
  onChoose: (place: Place) => void;
}

interface PlaceRowProps extends PlaceListProps {
  place: Place;
  icon: IconName;
  /** The parts of the label that match it are bold. */
  query?: string;
}

export function PlaceRow({
  place,
  icon,
  query = '',
  distanceOrigin,
  onChoose,
}: PlaceRowProps): ReactNode {
  const units = useDistanceUnits();
  const { label, secondaryLabel } = place;
  const title = splitByMatch(label, query).map(({ text, isMatch }, index) =>
    isMatch ? (
      <AppText key={index} variant="bodyStrong">
        {text}
      </AppText>
    ) : (
      text
    ),
  );

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={secondaryLabel}
      value={
        distanceOrigin
          ? formatDistanceLabel(computeDistanceM(distanceOrigin, place), units)
          : undefined
      }
      trailing={null}
      onPress={() => onChoose(place)}
    />
  );
}
