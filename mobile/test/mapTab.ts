import {
  containsPosition,
  pointsQuerySchema,
  type LaneSegment,
  type Point,
  type Position,
} from '@pedalane/core';
import { act, screen } from '@testing-library/react-native';

import { computeScreenBox, type MapCamera } from '@/lib/map/mapArea';
import { matchesCategories } from '@/lib/map/pointCache';

import { getMapProps } from './FakeMapView';
import { createFakeServices, type FakeServices } from './fakeServices';
import { mockApi } from './mockApi';
import { renderApp } from './renderApp';

export const RIDER_POSITION: Position = { lat: 52, lng: 5 };

/** Answers the Map tab's requests as the server would with this data. */
export function serveMapData(points: Point[], lanes: LaneSegment[] = []): void {
  mockApi.onGet('/lanes').reply(200, { lanes, isTruncated: false });
  mockApi.onGet('/points').reply(({ params }) => {
    const { bbox, categories } = pointsQuerySchema.parse(params);
    const matches = points.filter(
      (point) =>
        point.status === 'active' &&
        containsPosition(bbox, point) &&
        matchesCategories(point, categories),
    );
    return [200, { points: matches, isTruncated: false }];
  });
  for (const point of points) mockApi.onGet(`/points/${point.id}`).reply(200, point);
}

/** Launches the app with the rider at `RIDER_POSITION`, and lets the camera come to rest. */
export async function openMapTab(
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  services.location.emitFix(RIDER_POSITION);
  await renderApp(services);
  await screen.findByRole('button', { name: 'Your position' });
  settleCamera();
  return services;
}

/** Reports that the camera came to rest at its target, or at `change` to it. */
export function settleCamera(change: Partial<MapCamera> = {}): void {
  const { cameraTarget, onViewportChange } = getMapProps();
  const camera = { ...(cameraTarget as MapCamera), ...change };
  const box = computeScreenBox(camera, { width: 390, height: 660 });
  act(() => onViewportChange?.({ ...camera, box }));
}

/** Returns the labels of all markers but the rider's. */
export function getMarkerLabels(): string[] {
  return (getMapProps().markers ?? [])
    .filter(({ key }) => key !== 'rider')
    .map(({ accessibilityLabel }) => accessibilityLabel);
}
