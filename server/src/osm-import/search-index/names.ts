import type { Position } from '@pedalane/core';

import { getCountryCode, listLanguages } from '../../geocoding/countries';
import type { OsmTags } from '../types';

const NAME_KEYS = ['alt_name', 'short_name', 'official_name', 'loc_name', 'int_name', 'brand'];

export function listAlternativeNames(tags: OsmTags, position: Position): string[] {
  const translatedKeys = listLanguages(getCountryCode(position)).flatMap((language) => [
    `name:${language}`,
    `name:${language}-Latn`,
    `alt_name:${language}`,
  ]);
  return [...NAME_KEYS, ...translatedKeys].flatMap((key) => tags[key]?.split(';') ?? []);
}

/** Where streets have no names, as in Japan and in small villages, houses are numbered by area. */
export function getStreetName(tags: OsmTags): string | undefined {
  const areaName = [tags['addr:quarter'], tags['addr:neighbourhood']].join('');
  return (
    tags['addr:street'] ?? tags['addr:place'] ?? tags['addr:hamlet'] ?? (areaName || undefined)
  );
}

export function getHouseNumber(tags: OsmTags): string | undefined {
  const { 'addr:block_number': blockNumber, 'addr:housenumber': houseNumber } = tags;
  if (!blockNumber || houseNumber?.includes('-')) return houseNumber;
  return houseNumber ? `${blockNumber}-${houseNumber}` : blockNumber;
}

/** Omits the postal district of "København SV" or "Praha 5". */
export function getCityName(tags: OsmTags): string | undefined {
  return tags['addr:city']?.replace(/,? (\p{Lu}{1,2}\.?|\d+)$/u, '');
}
