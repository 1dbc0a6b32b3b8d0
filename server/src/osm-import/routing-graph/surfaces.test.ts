import { expect, it } from 'vitest';

import { classifySurface } from './surfaces';

it.each([
  [{ tags: { highway: 'residential' } }, 'paved'],
  [{ tags: { highway: 'residential', surface: 'unhewn_cobblestone' } }, 'compacted'],
  [{ tags: { highway: 'cycleway', surface: 'sand' }, laneKind: 'path' }, 'dirt'],
  [{ tags: { highway: 'track' } }, 'compacted'],
  [{ tags: { highway: 'track', tracktype: 'grade1' } }, 'paved'],
  [{ tags: { highway: 'track', tracktype: 'grade5' } }, 'dirt'],
  [{ tags: { highway: 'path' } }, 'dirt'],
  [{ tags: { highway: 'path' }, laneKind: 'signedRoute' }, 'compacted'],
  [{ tags: { highway: 'path' }, laneKind: 'path' }, 'paved'],
])('classifySurface(%j) is %s', (way, expectedSurface) => {
  expect(classifySurface(way)).toBe(expectedSurface);
});
