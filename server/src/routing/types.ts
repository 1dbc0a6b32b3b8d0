import type { Coordinate, MeasuredLine, RouteWarning } from '@pedalane/core';

export type TravelMode = 'ride' | RouteWarning;

/** The part of a path from one of Valhalla's manoeuvres to the next. */
export interface PathSection {
  startM: number;
  name: string;
  travelMode: TravelMode;
  /** Set where the section starts at a fork whose branches all lead nearly straight on. */
  forkSide?: 'left' | 'right';
  /** Set where the section runs on a roundabout, and the path leaves it. */
  roundaboutExitNumber?: number;
}

/** The result of one search. */
export interface Path {
  /** Rounded as in the API's polylines, so that the app measures the same distances. */
  coords: Coordinate[];
  line: MeasuredLine;
  sections: PathSection[];
  distanceM: number;
  durationS: number;
}
