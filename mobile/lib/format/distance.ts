import type { Units } from '@pedalane/core';

import { t } from '@/lib/i18n';

export interface RoundedDistance {
  value: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

const METERS_PER_MILE = 1609.34;
const FEET_PER_MILE = 5280;

const unitSystems = {
  km: { shortUnit: 'm', shortUnitM: 1, longUnitM: 1000 },
  mi: { shortUnit: 'ft', shortUnitM: METERS_PER_MILE / FEET_PER_MILE, longUnitM: METERS_PER_MILE },
} as const;

/** Rounds to `shortStep` metres or feet below 1000, and to a tenth of a kilometre or mile above. */
export function roundDistance(distanceM: number, units: Units, shortStep = 10): RoundedDistance {
  const { shortUnit, shortUnitM, longUnitM } = unitSystems[units];
  const shortValue = Math.round(distanceM / shortUnitM / shortStep) * shortStep;
  if (shortValue < 1000) return { value: shortValue, unit: shortUnit };
  return { value: Math.round((distanceM / longUnitM) * 10) / 10, unit: units };
}

export function formatDistanceLabel(distanceM: number, units: Units, shortStep?: number): string {
  const { value, unit } = roundDistance(distanceM, units, shortStep);
  return t(`common.distance.${unit}`, {
    value: value.toFixed(unit === units && value < 100 ? 1 : 0),
  });
}
