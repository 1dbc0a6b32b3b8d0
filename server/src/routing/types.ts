import type { Coordinate, MeasuredLine, RouteRequest, RouteWarning } from '@pedalane/core';

export const ENDPOINTS = ['origin', 'destination'] as const;
export type Endpoint = (typeof ENDPOINTS)[number];
export type Trip = Pick<RouteRequest, Endpoint>;

export type TravelMode = 'ride' | RouteWarning;
export type Side = 'left' | 'right';

/** The part of a path from one of Valhalla's manoeuvres to the next. */
export interface PathSection {
  startM: number;
  name?: string;
  /** Set where the section begins on a cycle path beside the street `name`. */
  sidePathName?: string;
  travelMode: TravelMode;
  /** The side on which the section leaves the junction at its start, unless it goes straight on. */
  branchSide?: Side;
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
