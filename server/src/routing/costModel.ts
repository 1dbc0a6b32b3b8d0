/*
 * Valhalla has no option that seeks lanes. The importer therefore replaces the tags of each
 * rideable way with those of one cost class. Valhalla's bicycle costing multiplies riding time by
 *
 *   1 + (accommodation + sidepath) × stress
 *
 * where `bicycle=use_sidepath` sets sidepath to 3 × (1 − use_roads), and `maxspeed` sets the stress
 * of a road. A search passes 1 − laneWeight as use_roads. docs/routing.md lists the factors.
 */

/** Valhalla reads a way that is open to bicycles alone as a cycleway, and ignores its `maxspeed`. */
const CYCLEWAY_TAGS = { highway: 'residential', motor_vehicle: 'no', foot: 'no' };
const ROAD_TAGS = { highway: 'residential', motor_vehicle: 'no', cycleway: 'track' };
const PENALTY_TAGS = { bicycle: 'use_sidepath' };

export const COST_CLASS_TAGS = {
  lane: CYCLEWAY_TAGS,
  besideLane: { ...ROAD_TAGS, maxspeed: '65' },
  partlyBesideLane: { ...CYCLEWAY_TAGS, ...PENALTY_TAGS },
  noLane: { ...ROAD_TAGS, ...PENALTY_TAGS, maxspeed: '65' },
  mainRoad: { ...ROAD_TAGS, ...PENALTY_TAGS, maxspeed: '90' },
};

/** `laneWeight` runs from 0, which minimises time, to 1, which seeks lanes most strongly. */
export function createCostingOptions(laneWeight: number): object {
  return {
    use_roads: 1 - laneWeight,
    cycling_speed: 15,
    // The graph has no elevation.
    use_hills: 1,
  };
}
