import type { Position } from '@pedalane/core';
import { driveSide } from '@rapideditor/country-coder';

export function findDrivingSide({ lat, lng }: Position): 'left' | 'right' {
  return driveSide([lng, lat]) === 'left' ? 'left' : 'right';
}
