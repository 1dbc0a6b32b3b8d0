import {
  POINT_ADDRESS_LENGTH,
  POINT_HOURS_LENGTH,
  POINT_NAME_LENGTH,
  POINT_NOTES_LENGTH,
  type PointCategory,
  type PointDraft,
} from '@pedalane/core';

import { formatAddress } from '../../geocoding/labels';
import { normalizeImportedText } from '../../points/importedText';
import type { OsmFeature } from '../streamFeatures';
import type { OsmTags } from '../types';
import { formatOpeningHours } from './openingHours';

type PointTexts = Pick<PointDraft, 'name' | 'address' | 'hours' | 'notes'>;

const TAG_NOTES: [key: string, value: string, note: string][] = [
  ['amenity', 'bicycle_repair_station', 'Self-service repair stand.'],
  ['bicycle_parking', 'lockers', 'Bike lockers.'],
  ['supervised', 'yes', 'Supervised.'],
  ['covered', 'yes', 'Covered.'],
  ['covered', 'no', 'Not covered.'],
  ['service:bicycle:pump', 'yes', 'Has a pump.'],
  ['fee', 'yes', 'There is a fee.'],
  ['fee', 'no', 'Free to use.'],
  ['access', 'customers', 'For customers only.'],
  ['access', 'permit', 'A permit is needed.'],
];

export function getPointTexts(feature: OsmFeature, category: PointCategory): PointTexts {
  const { tags } = feature;
  // Every station of a network has the same brand, so the street tells them apart better.
  const name = category === 'bikeShare' ? tags.name : (tags.name ?? tags.brand);
  return {
    name: normalizeImportedText(name ?? '', POINT_NAME_LENGTH),
    address: normalizeImportedText(formatFeatureAddress(feature), POINT_ADDRESS_LENGTH),
    hours: normalizeImportedText(formatOpeningHours(tags.opening_hours), POINT_HOURS_LENGTH),
    notes: normalizeImportedText(formatNotes(tags, category), POINT_NOTES_LENGTH),
  };
}

function formatFeatureAddress({ tags, geometry }: OsmFeature): string {
  const street = tags['addr:street'] ?? tags['addr:place'] ?? '';
  const houseNumber = tags['addr:housenumber'];
  const [lng = 0, lat = 0] = geometry.coordinates.flat(3);
  return street && houseNumber ? formatAddress(street, houseNumber, { lat, lng }) : street;
}

function formatNotes(tags: OsmTags, category: PointCategory): string {
  const tagNotes = TAG_NOTES.filter(([key, value]) => tags[key] === value).map(
    ([, , note]) => note,
  );
  const network = category === 'bikeShare' && (tags.network ?? tags.brand);
  return [network ? `${network} station.` : '', formatCapacity(tags, category), ...tagNotes].join(
    ' ',
  );
}

/** On a fuel station or a repair stand, `capacity` does not count parked bikes. */
function formatCapacity(tags: OsmTags, category: PointCategory): string {
  const capacity = Number(tags.capacity);
  const holdsBikes = ['bikeShare', 'guardedParking', 'rack'].includes(category);
  if (!holdsBikes || !Number.isInteger(capacity) || capacity < 1) return '';
  return capacity === 1 ? 'Space for 1 bike.' : `Space for ${capacity} bikes.`;
}
