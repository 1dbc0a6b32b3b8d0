import { decodePolyline, measureLine } from '@pedalane/core';

import { lightColors } from '@/constants/colors';
import { createRouteOption } from '@/test/routeFixtures';

import { createRouteLines } from './routeLines';

const line = measureLine(
  decodePolyline(
    createRouteOption([
      [0, 0],
      [0, 150_000],
    ]).polyline,
  ),
);

it('draws a 150 km route of 1000 sections with at most 41 lines', () => {
  const sections = Array.from({ length: 1000 }, (_, index) => ({
    kind: ['path', 'lane', 'noLane'][index % 3],
    startM: index * 150,
    endM: (index + 1) * 150,
  }));

  const lines = createRouteLines({ line, sections, width: 6, colors: lightColors });

  expect(lines.length).toBeLessThanOrEqual(41);
});

it('uses no lane colour when the lane share is unavailable', () => {
  const lines = createRouteLines({ line, sections: undefined, width: 6, colors: lightColors });

  expect(lines.map(({ color }) => color)).toEqual([lightColors.routeCasing, lightColors.text]);
});
