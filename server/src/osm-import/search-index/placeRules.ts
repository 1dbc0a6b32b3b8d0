import type { ResultType } from '@pedalane/core';

import { getPointCategories } from '../points/pointCategories';
import type { OsmTags } from '../types';

/** For a path, and for a street that only addresses name. */
export const MINOR_STREET_IMPORTANCE = 0.25;
/** Bus and tram stops have less. */
export const MIN_STATION_IMPORTANCE = 0.5;

const ANY_VALUE = /./;
const ROAD =
  /^(trunk|primary|secondary|tertiary)(_link)?$|^(unclassified|residential|living_street|pedestrian|road|cycleway)$/;
/** Street furniture, which carries the name of its operator or of the place beside it. */
const FURNITURE =
  /^(atm|bench|bicycle_parking|board|guidepost|map|parking_entrance|parking_space|post_box|recycling|route_marker|shelter|telephone|vending_machine|waste_basket)$/;

/** The first matching rule applies. */
const RULES: [key: string, value: RegExp, resultType: ResultType, importance: number][] = [
  ['historic', /^district$/, 'landmark', 0.1],
  ['place', /^city$/, 'town', 1.7],
  ['place', /^town$/, 'town', 1.3],
  ['place', /^village$/, 'town', 1.1],
  ['place', /^(borough|suburb|quarter)$/, 'district', 0.9],
  ['place', /^(neighbourhood|hamlet)$/, 'district', 0.7],
  ['railway', /^(station|halt)$/, 'station', 0.7],
  ['aeroway', /^aerodrome$/, 'station', 0.9],
  ['aeroway', /^terminal$/, 'station', 0.7],
  ['amenity', /^ferry_terminal$/, 'ferryTerminal', 0.6],
  ['amenity', /^bus_station$/, 'station', MIN_STATION_IMPORTANCE],
  ['public_transport', /^station$/, 'station', MIN_STATION_IMPORTANCE],
  ['railway', /^tram_stop$/, 'station', 0.2],
  ['highway', /^bus_stop$/, 'station', 0],
  ['place', /^square$/, 'street', 0.5],
  ['highway', ROAD, 'street', 0.4],
  ['highway', /^(service|track|path|footway|bridleway|steps)$/, 'street', MINOR_STREET_IMPORTANCE],
  ['leisure', /^(park|nature_reserve)$/, 'park', 0.55],
  ['leisure', /^(garden|playground|dog_park|common)$/, 'park', 0.3],
  ['landuse', /^(forest|cemetery|recreation_ground|allotments|village_green)$/, 'park', 0.3],
  ['natural', /^(wood|beach)$/, 'park', 0.4],
  ['amenity', /^(university|college)$/, 'school', 0.45],
  ['amenity', /^(school|kindergarten|music_school|language_school)$/, 'school', 0.3],
  ['tourism', /^(attraction|museum|zoo|aquarium|theme_park)$/, 'landmark', 0.55],
  ['amenity', /^(hospital|townhall|library|theatre|cinema)$/, 'landmark', 0.45],
  ['leisure', /^stadium$/, 'landmark', 0.55],
  ['amenity', /^(restaurant|cafe|bar|pub|fast_food|food_court|ice_cream|biergarten)$/, 'food', 0.2],
  ['amenity', /^marketplace$/, 'shop', 0.5],
  ['shop', /^(mall|department_store)$/, 'shop', 0.5],
  ['amenity', /^(pharmacy|bank|post_office|fuel|bicycle_rental)$/, 'shop', 0.2],
  ['shop', ANY_VALUE, 'shop', 0.2],
  ['craft', ANY_VALUE, 'shop', 0.1],
  ['natural', /^(peak|hill|water|bay|cape|spring)$/, 'landmark', 0.3],
  ['man_made', /^(bridge|pier|tower|lighthouse|works)$/, 'landmark', 0.3],
  ['place', /^(island|islet|locality|isolated_dwelling|farm)$/, 'landmark', 0.1],
  ['amenity', ANY_VALUE, 'landmark', 0.2],
  ['tourism', ANY_VALUE, 'landmark', 0.2],
  ['leisure', ANY_VALUE, 'landmark', 0.2],
  ['historic', ANY_VALUE, 'landmark', 0.1],
  ['healthcare', ANY_VALUE, 'landmark', 0.1],
  ['office', ANY_VALUE, 'landmark', 0.1],
  ['building', ANY_VALUE, 'landmark', 0.1],
  ['landuse', ANY_VALUE, 'landmark', 0.1],
];

export interface PlaceClass {
  resultType: ResultType;
  importance: number;
}

/** Returns how search lists a named object, or undefined when it does not. */
export function classifyPlace(tags: OsmTags): PlaceClass | undefined {
  if (isExcluded(tags)) return undefined;
  const rule = RULES.find(([key, value]) => tags[key] && value.test(tags[key]));
  if (!rule) return undefined;

  const [key, , resultType, importance] = rule;
  const isRoad = key === 'highway' && tags.area !== 'yes';
  return { resultType, importance: importance + (isRoad ? 0 : computeFame(tags)) };
}

function isExcluded(tags: OsmTags): boolean {
  // A point is indexed from its own row, which moderators can rename and retire.
  const isPoint = getPointCategories(tags).length > 0;
  const isSidewalk = tags.footway === 'sidewalk' || tags.footway === 'crossing';
  return isPoint || isSidewalk || FURNITURE.test(tags.information ?? tags.amenity ?? '');
}

/** A Wikipedia article and names in many languages mark a place that visitors know. */
function computeFame(tags: OsmTags): number {
  if (!tags.wikidata && !tags.wikipedia) return 0;
  const translationCount = Object.keys(tags).filter((key) => key.startsWith('name:')).length;
  return 0.35 + 0.04 * Math.min(translationCount, 10);
}
