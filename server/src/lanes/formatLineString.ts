import type { Coordinate } from '@pedalane/core';

/** Returns the EWKT text that COPY reads into a geometry column. */
export function formatLineString(coords: Coordinate[]): string {
  return `SRID=4326;LINESTRING(${coords.map(([lat, lng]) => `${lng} ${lat}`).join()})`;
}
