import type { OsmTags } from '@pedalane/server/osm-import/types';
import type { Offset } from '@pedalane/server/test/osmFixture';
import range from 'lodash/range.js';

import {
  computeAngleRad,
  computeDistanceToSegmentM,
  computeLengthM,
  computeNoise,
  createRectangle,
  findIntersections,
  transformOffset,
} from './geometry';
import { TOWN_NAME } from './layout';
import type { Street } from './streets';

const LOT_WIDTH_M = 36;
/** From a street's centre line to the centre of a building. */
const SETBACK_M = 27;

interface Building {
  corners: Offset[];
  tags: OsmTags;
}

/** Lines `street` with buildings. Those on side streets have house numbers, odd on the left. */
export function createBuildings({ segment, tags }: Street, streets: Street[]): Building[] {
  if (tags.bridge || tags.highway === 'cycleway') return [];
  const angleRad = computeAngleRad(segment);
  const crossStreets = streets.filter(
    (other) => findIntersections(segment, [other.segment]).length > 0,
  );
  const lotCount = 2 * Math.floor(computeLengthM(segment) / LOT_WIDTH_M);

  return range(lotCount).flatMap((index) => {
    const alongM = (Math.floor(index / 2) + 0.5) * LOT_WIDTH_M;
    const leftM = index % 2 === 0 ? SETBACK_M : -SETBACK_M;
    const center = transformOffset([alongM, leftM], segment[0], angleRad);
    if (
      crossStreets.some((other) => computeDistanceToSegmentM(center, other.segment) < SETBACK_M)
    ) {
      return [];
    }
    const noise = computeNoise(center);
    const corners = createRectangle(
      center,
      [LOT_WIDTH_M - 2 - 9 * noise, 20 + 12 * noise],
      angleRad,
    );
    const address =
      tags.highway === 'residential' && createAddressTags(`${index + 1} ${tags.name}`);
    return [{ corners, tags: { building: 'yes', ...address } }];
  });
}

/** `address` is a house number and a street name, such as "12 Weaver Street". */
export function createAddressTags(address: string): OsmTags {
  const [houseNumber = '', ...streetWords] = address.split(' ');
  return {
    'addr:housenumber': houseNumber,
    'addr:street': streetWords.join(' '),
    'addr:city': TOWN_NAME,
  };
}
