import { computeDistanceM, containsPosition, type Point } from '@pedalane/core';
import Supercluster from 'supercluster';

import type { MapArea, MapCamera } from './mapArea';
import { computeDegreesPerPoint, projectLatitude } from './mercator';

/** With the rider and the selected point, the native map gets at most 150 markers. */
export const MAX_CLUSTER_COUNT = 148;
/** From this zoom level on, points are clustered only where their markers would touch. */
const DETAIL_ZOOM_LEVEL = 16;
/** In screen points. */
const clusterRadii = { overview: 72, detail: 40 };
const RADIUS_GROWTH_FACTOR = 1.25;
/** Points that are still clustered at this zoom level are listed instead. */
const STACK_ZOOM_LEVEL = 19;
const STACK_RADIUS_M = 5;
/** In screen points. It fits between the controls of the smallest phone. */
const EXPANDED_CLUSTER_SIZE = 260;
/** Over 1, since the camera can already be almost one level past its zoom level. */
const MIN_EXPANSION_ZOOM_STEP = 1.5;

/** One or more points that share a marker. */
export interface PointCluster {
  /** Gives the marker its key and position. Unlike centroids, anchors never overlap or drift. */
  anchor: Point;
  points: Point[];
  /** True if zooming in would not separate the points. */
  isStack: boolean;
}

/** Clusters the points that lie in `area`. */
export function clusterPoints(points: Point[], { box, zoomLevel }: MapArea): PointCluster[] {
  // Supercluster picks anchors in input order, so a fixed order keeps them the same after a pan.
  const sortedPoints = points
    .filter((point) => containsPosition(box, point))
    .sort((left, right) => (left.id < right.id ? -1 : 1));

  let radius = zoomLevel >= DETAIL_ZOOM_LEVEL ? clusterRadii.detail : clusterRadii.overview;
  let clusters = clusterWithRadius(sortedPoints, zoomLevel, radius);
  while (clusters.length > MAX_CLUSTER_COUNT) {
    radius *= RADIUS_GROWTH_FACTOR;
    clusters = clusterWithRadius(sortedPoints, zoomLevel, radius);
  }
  return clusters.sort((left, right) => (left.anchor.id < right.anchor.id ? -1 : 1));
}

function clusterWithRadius(points: Point[], zoomLevel: number, radius: number): PointCluster[] {
  type Members = Pick<PointCluster, 'anchor' | 'points'>;
  const index = new Supercluster<Members, Members>({
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    extent: 256,
    radius,
    reduce: (cluster, member) => cluster.points.push(member.anchor),
  }).load(
    points.map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
      properties: { anchor: point, points: [point] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], zoomLevel).map(({ properties }) => ({
    anchor: properties.anchor,
    points: properties.points,
    isStack:
      zoomLevel >= STACK_ZOOM_LEVEL ||
      properties.points.every(
        (point) => computeDistanceM(properties.anchor, point) < STACK_RADIUS_M,
      ),
  }));
}

/** Returns a closer camera, at which the cluster's points fill the middle of the screen. */
export function computeExpansionCamera({ points }: PointCluster, zoomLevel: number): MapCamera {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const spanDeg = Math.max(east - west, projectLatitude(north) - projectLatitude(south));
  const fittingZoom = Math.log2((EXPANDED_CLUSTER_SIZE * computeDegreesPerPoint(0)) / spanDeg);
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    zoom: Math.min(Math.max(fittingZoom, zoomLevel + MIN_EXPANSION_ZOOM_STEP), STACK_ZOOM_LEVEL),
  };
}
