import { offsetPosition, type Position } from '@pedalane/core';
import type { Offset } from '@pedalane/server/test/osmFixture';

/** Farmland, so that Google's map shows no other town under ours on a phone. */
export const TOWN_CENTER: Position = { lat: 48.22, lng: 1.72 };

/**
 * The town is laid out with straight lines, and the river along the x axis. This function bends
 * that layout, most strongly near the river. It keeps every intersection.
 */
export function warpOffset([x, y]: Offset): Offset {
  const meanderM = 190 * Math.sin(x / 520 + 0.6) * Math.exp(-((y / 1100) ** 2));
  const northM = y + meanderM + 170 * Math.sin(x / 1300) + 0.12 * x;
  return [x + 70 * Math.sin(northM / 560) - 0.12 * northM, northM];
}

export function getTownPosition(offset: Offset): Position {
  const [eastM, northM] = warpOffset(offset);
  return offsetPosition(TOWN_CENTER, { eastM, northM });
}
