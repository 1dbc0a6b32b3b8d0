import {
  containsPosition,
  pointSchema,
  type Point,
  type PointCategory,
  type PointsResponse,
} from '@pedalane/core';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import type { StoreEntry } from '@/lib/storage/localStore';

import type { MapArea } from './mapArea';

export const MAX_CACHED_POINT_COUNT = 1000;
/** Android's AsyncStorage holds 6 MB, which the outbox shares, and cannot read a value over 2 MB. */
export const MAX_STORED_JSON_LENGTH = 400_000;

export const storedPointsEntry: StoreEntry<Point[]> = {
  key: 'mapPoints.v1',
  schema: z.array(pointSchema),
  defaultValue: [],
};

/** A response together with its request. */
export interface LoadedArea extends MapArea, PointsResponse {
  categories: PointCategory[];
}

export interface PointCache {
  /** The most recently loaded first. */
  points: Point[];
  lastArea?: LoadedArea;
}

export function matchesCategories(point: Point, categories: PointCategory[]): boolean {
  return categories.length === 0 || categories.includes(point.category);
}

/** Replaces the cached points that the request of `area` covers, and keeps the others. */
export function updatePointCache({ points, lastArea }: PointCache, area: LoadedArea): PointCache {
  const [coveredPoints, otherPoints] = partition(
    points,
    (point) => matchesCategories(point, area.categories) && containsPosition(area.box, point),
  );
  // Each box has a different sample, which would replace every marker after each pan.
  const areaPoints =
    lastArea && area.isTruncated && isPan(lastArea, area)
      ? [
          ...area.points.filter((point) => !containsPosition(lastArea.box, point)),
          ...coveredPoints.filter((point) => containsPosition(lastArea.box, point)),
        ]
      : area.points;

  return {
    points: uniqBy([...areaPoints, ...otherPoints], 'id').slice(0, MAX_CACHED_POINT_COUNT),
    lastArea: area,
  };
}

function isPan(from: LoadedArea, to: LoadedArea): boolean {
  return (
    from.zoomLevel === to.zoomLevel &&
    isEqual(from.categories, to.categories) &&
    !isEqual(from.box, to.box)
  );
}

export function selectPointsToStore(points: Point[]): Point[] {
  let jsonLength = '[]'.length;
  return takeWhile(points, (point) => {
    jsonLength += JSON.stringify(point).length + ','.length;
    return jsonLength <= MAX_STORED_JSON_LENGTH;
  });
}
