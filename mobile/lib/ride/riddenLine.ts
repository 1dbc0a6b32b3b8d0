import { sliceLine, type MeasuredLine, type Position } from '@pedalane/core';
import range from 'lodash/range';

/** Each chunk is a native view, and each fix sends the last one to the map again. */
const CHUNK_LENGTH_M = 1000;

/**
 * Returns a function that gives the part of `line` up to `progressM` in chunks. Only the last chunk
 * is a new array, so the map redraws no other.
 */
export function createRiddenLineSlicer(line: MeasuredLine): (progressM: number) => Position[][] {
  const chunks = range(0, line.lengthM, CHUNK_LENGTH_M).map((startM) =>
    sliceLine(line, startM, startM + CHUNK_LENGTH_M),
  );

  return (progressM) => {
    if (progressM === 0) return [];
    const completeCount = Math.floor(progressM / CHUNK_LENGTH_M);
    const lastChunk = sliceLine(line, completeCount * CHUNK_LENGTH_M, progressM);
    return [...chunks.slice(0, completeCount), lastChunk];
  };
}
