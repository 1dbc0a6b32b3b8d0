import type NativeMapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';

import {
  DEFAULT_CAMERA_DURATION_MS,
  FIT_MARGIN,
  type CameraTarget,
  type MapViewport,
} from '@/lib/device/mapView';

import { convertFromLatLng, convertToLatLng } from './latLng';

/** Shown until the map is ready and can fit the positions. */
const UNFITTED_ZOOM = 13;

const edgePadding = { top: FIT_MARGIN, right: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN };

export function convertToCamera(target: CameraTarget): Camera {
  if ('fitPositions' in target) {
    const [center = { lat: 0, lng: 0 }] = target.fitPositions;
    return convertToCamera({ center, zoom: UNFITTED_ZOOM });
  }
  return {
    center: convertToLatLng(target.center),
    zoom: target.zoom,
    heading: target.headingDeg ?? 0,
    pitch: 0,
  };
}

export function moveCamera(map: NativeMapView, target: CameraTarget, isAnimated: boolean): void {
  if ('fitPositions' in target) {
    map.fitToCoordinates(target.fitPositions.map(convertToLatLng), {
      edgePadding,
      animated: isAnimated,
    });
    return;
  }
  const duration = target.durationMs ?? DEFAULT_CAMERA_DURATION_MS;
  // animateCamera replaces a duration of 0 with 500 ms.
  if (isAnimated && duration > 0) map.animateCamera(convertToCamera(target), { duration });
  else map.setCamera(convertToCamera(target));
}

/** Region events carry no zoom, and a negative `longitudeDelta` across the antimeridian on Android. */
export async function readViewport(map: NativeMapView): Promise<MapViewport> {
  const [camera, { southWest, northEast }] = await Promise.all([
    map.getCamera(),
    map.getMapBoundaries(),
  ]);
  return {
    center: convertFromLatLng(camera.center),
    zoom: camera.zoom ?? 0,
    box: {
      west: southWest.longitude,
      south: southWest.latitude,
      east: northEast.longitude,
      north: northEast.latitude,
    },
  };
}
