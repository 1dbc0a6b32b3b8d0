import { Actor } from '@valhallajs/valhallajs';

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
