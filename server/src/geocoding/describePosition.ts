import type { Position } from '@pedalane/core';

import type { Database } from '../database/connection';
import { formatAddress, joinLabelParts } from './labels';
import { findNearestAddress, findNearestStreet } from './queries';

/** Returns the nearest address, else the nearest street, with its town; null when neither is near. */
export async function describePosition(
  database: Database,
  position: Position,
): Promise<string | null> {
  const address = await findNearestAddress(database, position);
  if (address) {
    const streetAddress = formatAddress(address.street, address.houseNumber, position);
    return joinLabelParts([streetAddress, address.town]);
  }
  const segment = await findNearestStreet(database, position);
  return segment ? joinLabelParts([segment.street, segment.town]) : null;
}
