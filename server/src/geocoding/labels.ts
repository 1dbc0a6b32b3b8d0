import type { Position } from '@pedalane/core';

import { getCountryCode } from './countries';

const NUMBER_FIRST_COUNTRIES = new Set(
  `AE AU BD BS BZ CA CI DZ FJ FR GB GF GG GH GP GU HK IE IM IN JE JM KE KH LK LU MA MC MQ MT MY NC
  NG NZ PF PH PK PR RE SA SG SN TH TN TT TZ UG US VN ZA ZM ZW`.split(/\s+/),
);
const COMMA_COUNTRIES = new Set('AD BR BY ES KG KZ MD PT RU UA'.split(' '));

/** Writes a street address as it is written in the country at `position`. */
export function formatAddress(street: string, houseNumber: string, position: Position): string {
  const countryCode = getCountryCode(position);
  if (/\p{sc=Han}$/u.test(street)) return street + appendNumberSign(houseNumber, countryCode);
  if (NUMBER_FIRST_COUNTRIES.has(countryCode)) return `${houseNumber} ${street}`;
  return `${street}${COMMA_COUNTRIES.has(countryCode) ? ',' : ''} ${houseNumber}`;
}

function appendNumberSign(houseNumber: string, countryCode: string): string {
  if (countryCode === 'JP' || /[号號]/.test(houseNumber)) return houseNumber;
  return houseNumber + (countryCode === 'CN' ? '号' : '號');
}

/** Joins the `parts` that are present, each once. A part may itself be a comma-separated list. */
export function joinLabelParts(parts: (string | null | undefined)[]): string {
  const items = parts.flatMap((part) => (part ? part.split(', ') : []));
  return [...new Set(items)].join(', ');
}
