import type { PointCategory, Position } from '@pedalane/core';
import type { OsmTags } from '@pedalane/server/osm-import/types';
import type { Offset } from '@pedalane/server/test/osmFixture';

import { createAddressTags } from './buildings';
import { computeCentroid } from './geometry';
import { DISTRICTS } from './layout';
import { getTownPosition } from './projection';

export interface SamplePlace {
  name: string;
  position: Position;
  offset: Offset;
  tags: OsmTags;
}

export const CATEGORY_TAGS: Record<PointCategory, OsmTags> = {
  bikeShare: { amenity: 'bicycle_rental', network: 'Wrenford Wheels' },
  guardedParking: {
    amenity: 'bicycle_parking',
    supervised: 'yes',
    covered: 'yes',
    capacity: '120',
  },
  rack: { amenity: 'bicycle_parking', capacity: '10' },
  repair: { 'service:bicycle:repair': 'yes', opening_hours: 'Mo-Fr 08:00-18:00' },
  store: { shop: 'bicycle', opening_hours: 'Mo-Sa 10:00-19:00' },
  fuelAir: { amenity: 'fuel', compressed_air: 'yes', opening_hours: '24/7' },
};

/** Two addresses 3 km apart with three route options. The preview's rider starts at `origin`. */
export const SAMPLE_TRIP = {
  origin: createAddress('12 Weaver Street', [-1500, 468]),
  destination: createAddress('48 Station Road', [1500, 468]),
};

export const LANDMARKS = {
  station: createPlace('Central Station', [1560, 455], { railway: 'station' }),
  townHall: createPlace('Town Hall', [30, 505], { amenity: 'townhall' }),
  market: createPlace('Corn Market', [-210, 455], { amenity: 'marketplace' }),
  library: createPlace('Central Library', [330, 505], { amenity: 'library' }),
  museum: createPlace('River Museum', [420, -140], { tourism: 'museum' }),
  theatre: createPlace('Lyric Theatre', [-140, -1320], { amenity: 'theatre' }),
  university: createPlace('Wrenford University', [1000, 1060], { amenity: 'university' }),
  school: createPlace('Highcroft School', [-700, 1650], { amenity: 'school' }),
  hospital: createPlace('Westfield Hospital', [-1800, 1670], { amenity: 'hospital' }),
  ferry: createPlace('Ferry Landing', [2300, -95], { amenity: 'ferry_terminal' }),
  cafe: createPlace('Café Peloton', [-1000, 135], { amenity: 'cafe' }),
};

/** One point of each category, within 400 m of `SAMPLE_TRIP.origin`. */
export const NEARBY_POINTS: Record<PointCategory, SamplePlace> = {
  bikeShare: createPlace(
    'Weaver Street West',
    [-1420, 495],
    createPointTags('bikeShare', '21 Weaver Street'),
  ),
  guardedParking: createPlace(
    'Millside Cycle Garage',
    [-1560, 615],
    createPointTags('guardedParking', '40 Linden Boulevard'),
  ),
  rack: createPlace('Millside Baths', [-1460, 345], CATEGORY_TAGS.rack),
  repair: createPlace('Spoke & Spanner', [-1350, 372], createPointTags('repair', '6 Mill Race')),
  store: createPlace('Wren Cycles', [-1400, 712], CATEGORY_TAGS.store),
  fuelAir: createPlace('Boulevard Fuel', [-1635, 270], CATEGORY_TAGS.fuelAir),
};

/** The stand-in feed reports this station's counts as 20 minutes old. */
export const STALE_STATION = createPlace('Mill Wharf', [-1480, 220], CATEGORY_TAGS.bikeShare);

export const STATIONS = [
  NEARBY_POINTS.bikeShare,
  STALE_STATION,
  ...DISTRICTS.map(({ name, corners }) => {
    const [x, y] = computeCentroid(corners);
    return createPlace(`${name} Square`, [x + 60, y + 150], CATEGORY_TAGS.bikeShare);
  }),
];

function createPlace(name: string, offset: Offset, tags: OsmTags): SamplePlace {
  return { name, position: getTownPosition(offset), offset, tags: { ...tags, name } };
}

function createPointTags(category: PointCategory, address: string): OsmTags {
  return { ...CATEGORY_TAGS[category], ...createAddressTags(address) };
}

function createAddress(name: string, offset: Offset): SamplePlace {
  return { name, position: getTownPosition(offset), offset, tags: createAddressTags(name) };
}
