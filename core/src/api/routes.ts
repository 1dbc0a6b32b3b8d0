import { z } from 'zod';

import { MAX_ROUTE_OPTION_COUNT } from '../limits';
import { positionSchema } from './fields';

export const routingProfileSchema = z.enum(['mostLanes', 'balanced', 'fastest']);
export type RoutingProfile = z.infer<typeof routingProfileSchema>;

export const maneuverTypeSchema = z.enum([
  'depart',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
  'roundaboutClockwise',
  'roundaboutCounterclockwise',
  'ferry',
  'stairs',
  'arrive',
]);
export type ManeuverType = z.infer<typeof maneuverTypeSchema>;

export const routeWarningSchema = z.enum(['stairs', 'ferry', 'dismount']);
export type RouteWarning = z.infer<typeof routeWarningSchema>;

export const noRouteReasonSchema = z.enum([
  'sameOriginAndDestination',
  'originOutsideCoverage',
  'destinationOutsideCoverage',
  'originFarFromNetwork',
  'destinationFarFromNetwork',
  'notConnected',
]);
export type NoRouteReason = z.infer<typeof noRouteReasonSchema>;

export const routeStepSchema = positionSchema.extend({
  text: z.string().describe('The instruction, without a distance or a full stop'),
  maneuverType: maneuverTypeSchema,
  startDistanceM: z.number().nonnegative().describe('Distance along the route to the manoeuvre'),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeOptionSchema = z.object({
  distanceM: z.int().nonnegative(),
  durationS: z.int().nonnegative(),
  polyline: z.string().describe('Google-encoded, precision 5'),
  steps: z.array(routeStepSchema),
  routingProfile: routingProfileSchema,
  routeWarnings: z.array(routeWarningSchema),
});
export type RouteOption = z.infer<typeof routeOptionSchema>;

export const routeRequestSchema = z.object({
  origin: positionSchema.extend({ headingDeg: z.number().min(0).max(360).optional() }),
  destination: positionSchema,
  routingProfile: routingProfileSchema.optional().describe('Returns this one option'),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const routeResponseSchema = z.object({
  options: z.array(routeOptionSchema).max(MAX_ROUTE_OPTION_COUNT),
  noRouteReason: noRouteReasonSchema.optional().describe('Set when options is empty'),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;
