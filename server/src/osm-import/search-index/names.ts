import type { Position } from '@pedalane/core';

import { getCountryCode, listLanguages } from '../../geocoding/countries';
import type { OsmTags } from '../types';

/** Captures the language of a key such as `name:en` or `name:ja-Latn`. */
const NAME_KEY_PATTERN =
  /^(?:(?:alt|short|official|loc|int)_name|brand|(?:alt_)?name:(\w+)(?:-\w+)?)$/;

export function listAlternativeNames(tags: OsmTags, position: Position): string[] {
  const names: string[] = [];
  for (const [key, value] of Object.entries(tags)) {
    const match = NAME_KEY_PATTERN.exec(key);
    if (!match) continue;
    const language = match[1];
    const isForeign = language && !listLanguages(getCountryCode(position)).includes(language);
    if (!isForeign) names.push(...value.split(';'));
  }
  return names;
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
