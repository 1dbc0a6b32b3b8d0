import type { Coordinate, MeasuredLine, RouteWarning } from '@pedalane/core';

export type TravelMode = 'ride' | RouteWarning;
export type Side = 'left' | 'right';

/** The part of a path from one of Valhalla's manoeuvres to the next. */
export interface PathSection {
  startM: number;
  name?: string;
  travelMode: TravelMode;
  /** Set where another way also leads nearly straight on from the start of the section. */
  forkSide?: Side;
  /** Set where the section runs on a roundabout. */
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
