import {
  computeBearingDeg,
  computeMetersPerLngDegree,
  computeTurnAngleDeg,
  findEdge,
  interpolatePosition,
  measureLine,
  METERS_PER_LAT_DEGREE,
  type Coordinate,
  type LineEdge,
  type Position,
} from '@pedalane/core';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import groupBy from 'lodash/groupBy.js';

import type { GraphWay } from './graphWays';

const MAX_STREET_DISTANCE_M = 25;
const MAX_STREET_ANGLE_DEG = 25;
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

/** A position on an unnamed way, with the nearest parallel street found so far. */
interface Sample {
  wayId: number;
  position: Position;
  bearingDeg: number;
  streetName?: string;
  streetDistanceM: number;
}

interface StreetNameMatcher {
  addStreet: (name: string, coords: Coordinate[]) => void;
  /** Maps the id of each unnamed way that mostly runs beside one street to that street's name. */
  getNames: () => Map<number, string>;
}

/** Indexes `unnamedWays`, which are few, so that the many streets can be streamed past them. */
export function createStreetNameMatcher(
  unnamedWays: Pick<GraphWay, 'id' | 'coords'>[],
): StreetNameMatcher {
  const samples = unnamedWays.flatMap(createSamples);
  const findSamplesNear = indexSamples(samples);
  return {
    addStreet(name, coords) {
      for (const edge of measureLine(coords).edges)
        for (const sample of findSamplesNear(edge)) updateSample(sample, edge, name);
    },
    getNames: () => findMajorityNames(samples),
  };
}

function createSamples({ id, coords }: Pick<GraphWay, 'id' | 'coords'>): Sample[] {
  const line = measureLine(coords);
  if (line.lengthM === 0) return [];
  return SAMPLE_FRACTIONS.map((fraction) => {
    const { start, end } = findEdge(line, fraction * line.lengthM);
    return {
      wayId: id,
      position: interpolatePosition(line, fraction * line.lengthM),
      bearingDeg: computeBearingDeg(start, end),
      streetDistanceM: MAX_STREET_DISTANCE_M,
    };
  });
}

function indexSamples(samples: Sample[]): (edge: LineEdge) => Sample[] {
  // Flatbush rejects an item count of 0.
  if (samples.length === 0) return () => [];
  const index = new Flatbush(samples.length);
  const latMargin = MAX_STREET_DISTANCE_M / METERS_PER_LAT_DEGREE;
  for (const { position } of samples) {
    const { lat, lng } = position;
    const lngMargin = MAX_STREET_DISTANCE_M / computeMetersPerLngDegree(lat);
    index.add(lng - lngMargin, lat - latMargin, lng + lngMargin, lat + latMargin);
  }
  index.finish();

  return ({ start, end }) =>
    index
      .search(
        Math.min(start.lng, end.lng),
        Math.min(start.lat, end.lat),
        Math.max(start.lng, end.lng),
        Math.max(start.lat, end.lat),
      )
      .flatMap((sampleIndex) => samples[sampleIndex] ?? []);
}

function updateSample(sample: Sample, { start, end }: LineEdge, streetName: string): void {
  const angleDeg = Math.abs(computeTurnAngleDeg(sample.bearingDeg, computeBearingDeg(start, end)));
  if (Math.min(angleDeg, 180 - angleDeg) > MAX_STREET_ANGLE_DEG) return;
  const { lat, lng } = sample.position;
  const distanceM = new CheapRuler(lat, 'meters').pointToSegmentDistance(
    [lng, lat],
    [start.lng, start.lat],
    [end.lng, end.lat],
  );
  if (distanceM >= sample.streetDistanceM) return;
  sample.streetName = streetName;
  sample.streetDistanceM = distanceM;
}

function findMajorityNames(samples: Sample[]): Map<number, string> {
  const names = new Map<number, string>();
  const groups = groupBy(samples, ({ wayId, streetName }) => `${wayId} ${streetName}`);
  for (const group of Object.values(groups)) {
    const [sample] = group;
    if (sample?.streetName && group.length > SAMPLE_FRACTIONS.length / 2)
      names.set(sample.wayId, sample.streetName);
  }
  return names;
}
