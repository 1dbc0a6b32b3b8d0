import { computeDistanceM, type Position } from '@pedalane/core';
import { useState } from 'react';

const MIN_MOVEMENT_M = 200;

/** Follows `position` in steps, so that a camera or a query does not change with every fix. */
export function useCoarsePosition(position: Position | null): Position | null {
  const [coarsePosition, setCoarsePosition] = useState(position);
  const hasChanged =
    position && coarsePosition ? hasMoved(coarsePosition, position) : position !== coarsePosition;
  if (hasChanged) setCoarsePosition(position);
  return coarsePosition;
}

export function hasMoved(from: Position, to: Position): boolean {
  return computeDistanceM(from, to) > MIN_MOVEMENT_M;
}
