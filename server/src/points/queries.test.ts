import { expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { DRAFT, insertTestPoint, offsetFromDraft } from '../../test/contributionFixtures';
import { findNearbyPoints } from './queries';

it('finds the points within the distance, nearest first', async ({ database }) => {
  for (const eastM of [29.9, 30.1, 5]) {
    await insertTestPoint(database, { name: `${eastM} m`, ...offsetFromDraft(eastM) });
  }

  const points = await findNearbyPoints(database, DRAFT, 30);

  expect(points).toMatchObject([{ name: '5 m' }, { name: '29.9 m' }]);
});

it('finds a nearby point across the antimeridian', async ({ database }) => {
  await insertTestPoint(database, { lng: -179.9999 });

  expect(await findNearbyPoints(database, { ...DRAFT, lng: 179.9999 }, 30)).toHaveLength(1);
});
