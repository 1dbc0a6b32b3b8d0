import type { Point } from '@pedalane/core';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import type { MapMarker } from '@/lib/device/mapView';
import { formatPointName } from '@/lib/format/point';
import { t } from '@/lib/i18n';
import type { PointCluster } from '@/lib/map/clusters';

import { CategoryMarkerView, ClusterMarkerView } from './MarkerViews';

const SELECTED_MARKER_SIZE = 58;
const SELECTED_Z_INDEX = 15;
/** Above the rider's marker, whose halo would otherwise take the taps on a point beside it. */
const POINT_Z_INDEX = 11;
const SIZE_PER_EXTRA_CHARACTER = 3;

type MarkerPoint = Pick<Point, 'id' | 'category' | 'name' | 'address' | 'lat' | 'lng'>;

/** Returns the marker of `point`, in its category's colour and with its category's icon. */
export function createPointMarker(
  point: MarkerPoint,
  { isSelected = false }: { isSelected?: boolean } = {},
): MapMarker {
  const { id, category, name, lat, lng } = point;
  const size = isSelected ? SELECTED_MARKER_SIZE : MIN_TOUCH_TARGET;
  return {
    key: `${id}:${category}:${size}`,
    position: { lat, lng },
    size,
    zIndex: isSelected ? SELECTED_Z_INDEX : POINT_Z_INDEX,
    accessibilityLabel: name
      ? t('map.marker.point', { name, categoryName: t(`common.category.${category}`) })
      : formatPointName(point),
    view: <CategoryMarkerView category={category} size={size} />,
  };
}

/** With `isTruncated`, the cluster is part of a sample, so its count is shown as a minimum. */
export function createClusterMarker(
  { anchor, points, isStack }: PointCluster,
  isTruncated: boolean,
): MapMarker {
  const marker = createPointMarker(anchor);
  if (points.length === 1) return marker;

  if (isStack) {
    const countLabel = String(points.length);
    return {
      ...marker,
      key: `${marker.key}:${countLabel}`,
      accessibilityLabel: t('map.marker.stack', { countLabel }),
      view: (
        <CategoryMarkerView category={anchor.category} size={marker.size} badgeLabel={countLabel} />
      ),
    };
  }

  const countLabel = isTruncated
    ? t('map.marker.minimumCount', { minimum: points.length })
    : String(points.length);
  const size = marker.size + (countLabel.length - 1) * SIZE_PER_EXTRA_CHARACTER;
  return {
    ...marker,
    key: `${anchor.id}:${countLabel}`,
    size,
    accessibilityLabel: t('map.marker.cluster', { countLabel }),
    view: <ClusterMarkerView label={countLabel} size={size} />,
  };
}
