/*
 * Valhalla has no option that seeks lanes. The importer therefore replaces the tags of each way
 * with those of one cost class. Valhalla's bicycle costing multiplies travel time by
 *
 *   1 + (accommodation + sidepath) × stress
 *
 * `bicycle=use_sidepath` sets sidepath to 3 × (1 − use_roads), and `maxspeed` sets a road's stress.
 * So one request option, use_roads, scales the penalty of every way without a lane.
 * docs/routing.md lists the resulting factors.
 */

/**
 * Between ways of one road class without motor traffic, Valhalla adds no cost at a junction.
 * Below `secondary`, it would prune the only link between two small networks as a dead end.
 */
const STREET_TAGS = { highway: 'secondary', motor_vehicle: 'no' };
/** Valhalla reads a way that is open to bicycles alone as a cycleway, which has no stress. */
const CYCLEWAY_TAGS = { ...STREET_TAGS, foot: 'no' };
/** `cycleway=track` keeps the cost near a cycleway's while the penalty is 0. */
const ROAD_TAGS = { ...STREET_TAGS, cycleway: 'track', maxspeed: '65' };
const PENALTY_TAGS = { bicycle: 'use_sidepath' };

export const COST_CLASS_TAGS = {
  lane: CYCLEWAY_TAGS,
  besideLane: ROAD_TAGS,
  partlyBesideLane: { ...CYCLEWAY_TAGS, ...PENALTY_TAGS },
  /** A cycleway, because on a road Valhalla counts only the exits that are open to cars. */
  roundabout: { ...CYCLEWAY_TAGS, ...PENALTY_TAGS },
  noLane: { ...ROAD_TAGS, ...PENALTY_TAGS },
  mainRoad: { ...ROAD_TAGS, ...PENALTY_TAGS, maxspeed: '90' },
  /** An alley, so that `alley_penalty` prices entering it. Its class lets Valhalla skip dead ends. */
  serviceRoad: {
    ...ROAD_TAGS,
    ...PENALTY_TAGS,
    highway: 'unclassified',
    service: 'alley',
    maxspeed: '75',
  },
  /** `service_penalty` prices getting off the bicycle. */
  dismount: { highway: 'service', motor_vehicle: 'no', bicycle: 'dismount', maxspeed: '65' },
};
export type CostClass = keyof typeof COST_CLASS_TAGS;

/** Door to door in a city, stops included. */
const CYCLING_SPEED_KPH = 15;

/** `laneWeight` runs from 0, which minimises time, to 1, which seeks lanes most strongly. */
export function createCostingOptions(laneWeight: number): object {
  return {
    use_roads: 1 - laneWeight,
    cycling_speed: CYCLING_SPEED_KPH,
    // The graph has no elevation.
    use_hills: 1,
    // These grow with the cost of a road without a lane, or lane-seeking would prefer them to it.
    alley_penalty: 40 + 160 * laneWeight,
    service_penalty: 120 + 1200 * laneWeight,
    steps_factor: 8 + 24 * laneWeight,
    use_ferry: 0.49 - 0.1 * laneWeight,
  };
}
