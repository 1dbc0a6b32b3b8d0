import { Actor } from '@valhallajs/valhallajs';

/** Unconnected regions, no edge near a location, and no path. */
const NO_PATH_ERROR_CODES: unknown[] = [170, 171, 442];

/**
 * The binding caches native state by the address of an actor, and never frees it. A new actor at
 * the address of a garbage-collected one would serve that one's graph.
 */
const retainedActors: Actor[] = [];

export function createActor(config: object): Actor {
  const actor = new Actor(config);
  retainedActors.push(actor);
  return actor;
}

export function ignoreNoPathError(error: Error & { code?: number }): undefined {
  if (!NO_PATH_ERROR_CODES.includes(error.code)) throw error;
}
