import type { PointCategory } from '@pedalane/core';

import type { OsmTags } from '../types';

/** osmium filters that match every object for which `getPointCategories` may return a category. */
export const POINT_TAG_FILTERS = [
  'nwr/amenity=bicycle_rental,bicycle_parking,bicycle_repair_station,compressed_air,fuel',
  'nwr/shop=bicycle',
  'nwr/service:bicycle:repair,service:bicycle:retail=yes',
];

/** Returns at most one category, but two for a shop that both repairs and sells. */
export function getPointCategories(tags: OsmTags): PointCategory[] {
  if (tags.access === 'private' || tags.access === 'no') return [];
  if (isBikeShareStation(tags)) return ['bikeShare'];
  if (tags.amenity === 'bicycle_parking') return [isGuarded(tags) ? 'guardedParking' : 'rack'];
  if (offersRepair(tags)) return isStore(tags) ? ['repair', 'store'] : ['repair'];
  if (isStore(tags)) return ['store'];
  return offersAir(tags) ? ['fuelAir'] : [];
}

/** A rental without any of these tags is a staffed hire shop. */
function isBikeShareStation(tags: OsmTags): boolean {
  const isInNetwork = Boolean(tags.network || tags.brand || tags.ref);
  return (
    tags.amenity === 'bicycle_rental' && (isInNetwork || tags.bicycle_rental === 'docking_station')
  );
}

function isGuarded(tags: OsmTags): boolean {
  return tags.supervised === 'yes' || tags.bicycle_parking === 'lockers';
}

function offersRepair(tags: OsmTags): boolean {
  return tags['service:bicycle:repair'] === 'yes' || tags.amenity === 'bicycle_repair_station';
}

function isStore(tags: OsmTags): boolean {
  return tags.shop === 'bicycle' || tags['service:bicycle:retail'] === 'yes';
}

function offersAir(tags: OsmTags): boolean {
  const hasPump = tags.compressed_air === 'yes' || tags['service:bicycle:pump'] === 'yes';
  return tags.amenity === 'compressed_air' || (tags.amenity === 'fuel' && hasPump);
}
