import type { OsmTags } from '@pedalane/server/osm-import/types';
import type { Offset } from '@pedalane/server/test/osmFixture';

export const TOWN_NAME = 'Wrenford';

/** Where each of the three ring roads (1 to 3) meets a quay or a radial road. */
// prettier-ignore
const JUNCTIONS = {
  wnw1: [-760, 110], nw1: [-560, 760], n1: [40, 950], ne1: [620, 720], ene1: [820, 110],
  wnw2: [-1700, 110], nw2: [-1380, 1420], n2: [120, 1850], ne2: [1420, 1340], ene2: [1720, 110],
  wnw3: [-2850, 110], nw3: [-2150, 1950], n3: [60, 2650], ne3: [2300, 2050], ene3: [2950, 110],
  wsw1: [-760, -110], sw1: [-620, -700], s1: [-80, -880], se1: [560, -640], ese1: [820, -110],
  wsw2: [-1700, -110], sw2: [-1350, -1300], s2: [-260, -1800], se2: [1250, -1420], ese2: [1720, -110],
  wsw3: [-2850, -110], sw3: [-2200, -1750], s3: [-200, -2600], se3: [1850, -2200], ese3: [2950, -110],
  northQuay: [0, 110], southQuay: [0, -110],
  nw4: [-3100, 2500], n4: [250, 3400], ne4: [3100, 2900],
  sw4: [-3200, -2500], s4: [-450, -3400], se4: [2700, -2900],
  weaverEnd: [-2000, 480], westGate: [-640, 480], stationEnd: [2000, 480],
  millRaceTop: [-1445, 480], millRaceFoot: [-1420, 110], canalTop: [1450, 480], canalFoot: [1400, 110],
  parkStreetFoot: [-1130, 480], tramStreetFoot: [1150, 480],
} satisfies Record<string, Offset>;

export interface Road {
  vertices: Offset[];
  tags: OsmTags;
}

export interface District {
  name: string;
  /** A convex polygon whose edges are main roads. */
  corners: Offset[];
}

const NO_LANE = { highway: 'secondary' };
const PAINTED_LANE = { highway: 'secondary', cycleway: 'lane' };
const CYCLE_TRACK = { highway: 'tertiary', cycleway: 'track' };
const SIGNED_ROUTE = { highway: 'tertiary', lcn: 'yes' };
const CYCLE_PATH = { highway: 'cycleway' };
const BRIDGE = { bridge: 'yes', layer: '1' };

export const MAIN_ROADS: Road[] = [
  createRoad('Weaver Street', NO_LANE, ['weaverEnd', 'westGate']),
  createRoad('High Street', NO_LANE, ['westGate', 'tramStreetFoot']),
  createRoad('Station Road', PAINTED_LANE, ['tramStreetFoot', 'stationEnd']),
  createRoad('Park Street', PAINTED_LANE, ['parkStreetFoot', 'nw1']),
  createRoad('Tram Street', PAINTED_LANE, ['ne1', 'tramStreetFoot']),
  createRoad('North Quay', CYCLE_TRACK, ['wnw3', 'ene3']),
  createRoad('South Quay', SIGNED_ROUTE, ['wsw3', 'ese3']),
  createRoad('Castle Wall', SIGNED_ROUTE, ['wnw1', 'nw1', 'n1', 'ne1', 'ene1']),
  createRoad('Abbey Wall', NO_LANE, ['wsw1', 'sw1', 's1', 'se1', 'ese1']),
  createRoad('Linden Boulevard', PAINTED_LANE, ['wnw2', 'nw2', 'n2', 'ne2', 'ene2']),
  createRoad('Union Boulevard', PAINTED_LANE, ['wsw2', 'sw2', 's2', 'se2', 'ese2']),
  createRoad('Northern Ring', NO_LANE, ['wnw3', 'nw3', 'n3', 'ne3', 'ene3']),
  createRoad('Southern Ring', NO_LANE, ['wsw3', 'sw3', 's3', 'se3', 'ese3']),
  createRoad('Observatory Avenue', CYCLE_TRACK, ['nw1', 'nw2', 'nw3', 'nw4']),
  createRoad('Crown Avenue', PAINTED_LANE, ['northQuay', 'n1', 'n2', 'n3', 'n4']),
  createRoad('College Avenue', CYCLE_TRACK, ['ne1', 'ne2', 'ne3', 'ne4']),
  createRoad('Vineyard Avenue', SIGNED_ROUTE, ['sw1', 'sw2', 'sw3', 'sw4']),
  createRoad('Theatre Avenue', CYCLE_TRACK, ['southQuay', 's1', 's2', 's3', 's4']),
  createRoad('Foundry Avenue', NO_LANE, ['se1', 'se2', 'se3', 'se4']),
  createRoad('Weir Bridge', { ...NO_LANE, ...BRIDGE }, ['wnw3', 'wsw3']),
  createRoad('Mill Bridge', { ...PAINTED_LANE, ...BRIDGE }, ['wnw2', 'wsw2']),
  createRoad('Kingfisher Bridge', { ...CYCLE_PATH, ...BRIDGE }, ['wnw1', 'wsw1']),
  createRoad('Old Bridge', { ...PAINTED_LANE, ...BRIDGE }, ['northQuay', 'southQuay']),
  createRoad('Abbey Bridge', { ...NO_LANE, ...BRIDGE }, ['ene1', 'ese1']),
  createRoad('Union Bridge', { ...PAINTED_LANE, ...BRIDGE }, ['ene2', 'ese2']),
  createRoad('Harbour Bridge', { ...NO_LANE, ...BRIDGE }, ['ene3', 'ese3']),
  createRoad('Mill Race', SIGNED_ROUTE, ['millRaceTop', 'millRaceFoot']),
  createRoad('Canal Street', PAINTED_LANE, ['canalFoot', 'canalTop']),
  createRoad('Vineyard Path', CYCLE_PATH, ['sw2', 's3']),
  createRoad('Orchard Path', CYCLE_PATH, ['sw3', 's2']),
  createRoad('Lakeside Path', CYCLE_PATH, ['nw2', 'n1']),
  createRoad('Meadow Path', CYCLE_PATH, ['se1', 'ese2']),
];

/** Each district's street grid is aligned with its first edge. */
export const DISTRICTS: District[] = [
  createDistrict('Old Town', ['wnw1', 'ene1', 'ne1', 'n1', 'nw1']),
  createDistrict('Millside', ['wnw2', 'wnw1', 'nw1', 'nw2']),
  createDistrict('College Hill', ['ne1', 'ne2', 'n2', 'n1']),
  createDistrict('Eastgate', ['ene1', 'ene2', 'ne2', 'ne1']),
  createDistrict('Westfield', ['nw2', 'nw3', 'wnw3', 'wnw2']),
  createDistrict('Highcroft', ['nw2', 'n2', 'n3', 'nw3']),
  createDistrict('Northwood', ['n2', 'n3', 'ne3', 'ne2']),
  createDistrict('Larkfield', ['ne2', 'ne3', 'ene3', 'ene2']),
  createDistrict('Southbank', ['s1', 'se1', 'ese1', 'wsw1', 'sw1']),
  createDistrict('Tanners End', ['sw1', 'sw2', 'wsw2', 'wsw1']),
  createDistrict('Rosehill', ['sw2', 's2', 's1', 'sw1']),
  createDistrict('New Town', ['s1', 's2', 'se2', 'se1']),
  createDistrict('Weirside', ['wsw2', 'sw2', 'sw3', 'wsw3']),
  createDistrict('Brickfields', ['s2', 'se2', 'se3', 's3']),
  createDistrict('Docklands', ['se2', 'se3', 'ese3', 'ese2']),
];

export const PARKS: District[] = [
  createDistrict('Observatory Park', ['nw1', 'nw2', 'n2', 'n1']),
  createDistrict('Abbey Meadows', ['se1', 'se2', 'ese2', 'ese1']),
  createDistrict('Vineyard Common', ['sw2', 'sw3', 's3', 's2']),
];

export const NATURAL_AREAS: { center: Offset; radiusM: number; tags: OsmTags }[] = [
  { center: [-300, 1430], radiusM: 190, tags: { natural: 'water', name: 'Swan Lake' } },
  { center: [1150, -780], radiusM: 130, tags: { natural: 'water', name: 'Abbey Pond' } },
  { center: [-3500, 1350], radiusM: 640, tags: { natural: 'wood', name: 'Badger Wood' } },
  { center: [1400, 3150], radiusM: 560, tags: { natural: 'wood', name: 'Crown Forest' } },
  { center: [3350, -1600], radiusM: 600, tags: { natural: 'wood', name: 'Heron Wood' } },
];

function createRoad(name: string, tags: OsmTags, junctionIds: (keyof typeof JUNCTIONS)[]): Road {
  return { vertices: junctionIds.map((id) => JUNCTIONS[id]), tags: { ...tags, name } };
}

function createDistrict(name: string, junctionIds: (keyof typeof JUNCTIONS)[]): District {
  return { name, corners: junctionIds.map((id) => JUNCTIONS[id]) };
}
