import { access } from 'node:fs/promises';
import path from 'node:path';

import type { Position } from '@pedalane/core';
import pLimit from 'p-limit';

import type { Path } from './types';
import { createActor, ignoreNoPathError } from './valhallaActor';
import { createValhallaConfig } from './valhallaConfig';
import { createLocation, createRouteRequest, type PathQuery } from './valhallaRequest';
import { parsePath, type ValhallaRoute } from './valhallaResponse';

/** Searches share libuv's thread pool with DNS and file access, which need one thread left free. */
const SEARCH_THREAD_COUNT = Math.max(1, Number(process.env.UV_THREADPOOL_SIZE ?? 4) - 1);

/** The subdirectory that holds every tile of a graph without a hierarchy. */
const TILE_LEVEL = '2';

export interface RoutingEngine {
  /** The version of the graph that this process loaded at start-up. */
  graphVersion: string;
  /** Rejects if the graph is not usable. */
  checkGraph: () => Promise<void>;
  /** Returns the cheapest path, or undefined if there is none. */
  findPath: (query: PathQuery) => Promise<Path | undefined>;
  /** Tells whether a rideable way is within `MAX_SNAP_DISTANCE_M` of `position`. */
  isNearNetwork: (position: Position) => Promise<boolean>;
}

/** Call once a process: the binding never frees an actor's tile cache. */
export function openRoutingEngine(graph: { version: string; directory: string }): RoutingEngine {
  const actor = createActor(createValhallaConfig(graph.directory));
  const limitConcurrency = pLimit(SEARCH_THREAD_COUNT);

  return {
    graphVersion: graph.version,

    async checkGraph() {
      await access(path.join(graph.directory, TILE_LEVEL));
      await actor.status({});
    },

    async findPath(query) {
      const request = createRouteRequest(query);
      const response = await limitConcurrency(() => actor.route(request)).catch(ignoreNoPathError);
      return response && parsePath(response as ValhallaRoute);
    },

    async isNearNetwork(position) {
      const request = { locations: [createLocation(position)], costing: 'bicycle' };
      const response = await limitConcurrency(() => actor.locate(request));
      return (response as { edges: object[] | null }[]).some(({ edges }) => edges?.length);
    },
  };
}
