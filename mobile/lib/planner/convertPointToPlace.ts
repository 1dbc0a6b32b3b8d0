import type { Point } from '@pedalane/core';

import { formatPointName } from '@/lib/format/point';

import type { Place } from './place';

export function convertPointToPlace(point: Point): Place {
  const { lat, lng, address } = point;
  return { lat, lng, label: formatPointName(point), secondaryLabel: address };
}
