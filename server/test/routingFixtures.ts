import {
  convertToPosition,
  computeDistanceM,
  decodePolyline,
  type RouteOption,
  type RouteRequest,
  type RouteResponse,
} from '@pedalane/core';

import type { Database } from '../src/database/connection';
import type { Server } from '../src/http/types';
import { mergeExtracts } from '../src/osm-import/mergeExtracts';
import { buildRoutingGraph } from '../src/osm-import/routing-graph/buildRoutingGraph';
import { openRoutingEngine, type RoutingEngine } from '../src/routing/routingEngine';
import { createWorkspace, writeFixture } from './importFixtures';
import type { Offset, OsmFixture } from './osmFixture';
import { createTestServer } from './testServer';

export const STREET = { highway: 'residential' };
export const CYCLE_PATH = { highway: 'cycleway' };

interface FixtureTrip extends Pick<RouteRequest, 'routingProfile'> {
  from: Offset;
  to: Offset;
  headingDeg?: number;
}

/** Parses offsets written like the points of an SVG polyline: `0,0 500,0 500,300`. */
export function parseOffsets(text: string): Offset[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Offset);
}

/** Builds a real graph from the OSM file at `filePath`. It is deleted after the current test. */
export async function buildRoutingEngine(filePath: string): Promise<RoutingEngine> {
  const directory = (await createWorkspace()).temporaryDirectory;
  await buildRoutingGraph(await mergeExtracts(await createWorkspace(), [filePath]), directory);
  return openRoutingEngine({ version: 'test', directory });
}

export async function requestRoutes(server: Server, request: RouteRequest): Promise<RouteResponse> {
  const response = await server.inject({ method: 'POST', url: '/routes', payload: request });
  if (response.statusCode !== 200) throw new Error(`POST /routes returned ${response.body}`);
  return response.json();
}

/** Builds the graph of `fixture`, and sends one request to `POST /routes`. */
export async function planTrip(
  fixture: OsmFixture,
  { from, to, headingDeg, routingProfile }: FixtureTrip,
  dependencies: { database?: Database } = {},
): Promise<RouteResponse> {
  const routingEngine = await buildRoutingEngine(await writeFixture(fixture));
  return requestRoutes(await createTestServer({ routingEngine, ...dependencies }), {
    origin: { ...fixture.getPosition(from), headingDeg },
    destination: fixture.getPosition(to),
    routingProfile,
  });
}

/** Like `planTrip`, for a trip that must have exactly one option. */
export async function planOnlyOption(fixture: OsmFixture, trip: FixtureTrip): Promise<RouteOption> {
  const response = await planTrip(fixture, trip);
  const [option, ...otherOptions] = response.options;
  if (!option || otherOptions.length > 0)
    throw new Error(`Expected one option, got ${JSON.stringify(response)}`);
  return option;
}

export function hasVertex(option: RouteOption, fixture: OsmFixture, offset: Offset): boolean {
  return decodePolyline(option.polyline).some(
    (vertex) => computeDistanceM(convertToPosition(vertex), fixture.getPosition(offset)) < 2,
  );
}
