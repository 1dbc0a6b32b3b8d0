import type { Position } from '@pedalane/core';
import { driveSide } from '@rapideditor/country-coder';

import type { Side } from './types';

export function findDrivingSide({ lat, lng }: Position): Side {
  return driveSide([lng, lat]) === 'left' ? 'left' : 'right';
}
