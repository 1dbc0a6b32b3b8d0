import { sliceLine, type MeasuredLine, type Position } from '@pedalane/core';
import memoize from 'lodash/memoize';
import times from 'lodash/times';

/** Each chunk is a native view, and each fix sends the last one to the map again. */
const CHUNK_LENGTH_M = 1000;

export interface RiddenLine {
  /** The array keeps its identity until another chunk is complete, and each chunk for good. */
  completeChunks: Position[][];
  lastChunk: Position[];
}

/** Returns a function that slices `line` up to a progress, at a cost independent of its length. */
export function createRiddenLineSlicer(line: MeasuredLine): (progressM: number) => RiddenLine {
  const getChunk = memoize((index: number) =>
    sliceLine(line, index * CHUNK_LENGTH_M, (index + 1) * CHUNK_LENGTH_M),
  );
  const getChunks = memoize((count: number) => times(count, getChunk));

  return (progressM) => {
    const completeCount = Math.floor(progressM / CHUNK_LENGTH_M);
    return {
      completeChunks: getChunks(completeCount),
      lastChunk: sliceLine(line, completeCount * CHUNK_LENGTH_M, progressM),
    };
  };
}
