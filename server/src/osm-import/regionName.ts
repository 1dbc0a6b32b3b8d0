import path from 'node:path';

import { OperatorError } from '../commands/runCommand';

const MAX_REGION_NAME_LENGTH = 255;

/** Gives one spelling to names that differ only in letter case, spacing or Unicode form. */
export function normalizeRegionName(text: string): string {
  const name = text.trim().toLowerCase().normalize();
  if (name.length === 0 || name.length > MAX_REGION_NAME_LENGTH) {
    throw new OperatorError(`A region's name must have 1 to ${MAX_REGION_NAME_LENGTH} characters.`);
  }
  return name;
}

/** A second download, such as `city.osm (1).pbf` or `city.osm.pbf.1`, gets the name of the first. */
export function getDefaultRegionName(filePath: string): string {
  return path.basename(filePath).replace(/\.(osm|pbf|xml|o5m|opl)([. (].*)?$/i, '');
}
