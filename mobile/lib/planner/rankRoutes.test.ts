import { fastestOption } from '@/test/routeFixtures';

import { rankRoutes } from './rankRoutes';

function rankByFigures(...figures: { percent: number; durationS: number }[]) {
  const options = figures.map(({ durationS }, index) => ({
    ...fastestOption,
    polyline: `${index}`,
    durationS,
  }));
  const shares = new Map(
    figures.map(({ percent }, index) => [`${index}`, { percent, sections: [] }]),
  );
  return rankRoutes(options, shares);
}

it('sorts by lane share before duration', () => {
  const routes = rankByFigures({ percent: 40, durationS: 600 }, { percent: 41, durationS: 900 });

  expect(routes.map(({ lanePercent }) => lanePercent)).toEqual([41, 40]);
});

it('sorts by duration when the rounded lane shares are equal', () => {
  const routes = rankByFigures(
    { percent: 80.4, durationS: 900 },
    { percent: 79.6, durationS: 600 },
  );

  expect(routes.map(({ option }) => option.durationS)).toEqual([600, 900]);
});

it('gives both badges to a route that is best in both', () => {
  const routes = rankByFigures({ percent: 90, durationS: 600 }, { percent: 50, durationS: 900 });

  expect(routes.map(({ badges }) => badges)).toEqual([['mostLanes', 'fastest'], []]);
});

it('gives no badge when the cards show equal figures', () => {
  const routes = rankByFigures({ percent: 0.2, durationS: 600 }, { percent: 0, durationS: 610 });

  expect(routes.flatMap(({ badges }) => badges)).toEqual([]);
});

it('computes the extra time from the minutes that the cards show', () => {
  const routes = rankByFigures({ percent: 90, durationS: 635 }, { percent: 50, durationS: 625 });

  expect(routes.map(({ extraMinutes }) => extraMinutes)).toEqual([1, 0]);
});
