import { encodePolyline, routeWarningSchema, type RouteOption } from '@pedalane/core';

import type { ProfilePath } from './pathSelection';
import { createSteps } from './steps/createSteps';

export function createRouteOption({ routingProfile, path }: ProfilePath): RouteOption {
  return {
    distanceM: path.distanceM,
    durationS: path.durationS,
    polyline: encodePolyline(path.coords),
    steps: createSteps(path),
    routingProfile,
    routeWarnings: routeWarningSchema.options.filter((warning) =>
      path.sections.some(({ travelMode }) => travelMode === warning),
    ),
  };
}
