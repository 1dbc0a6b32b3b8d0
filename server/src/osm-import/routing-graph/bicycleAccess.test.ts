import { expect, it } from 'vitest';

import { getTravelDirection, getTravelMode, isBlockedNode } from './bicycleAccess';

it.each([
  [{ highway: 'path' }, 'ride'],
  [{ highway: 'residential', access: 'destination' }, 'ride'],
  [{ highway: 'residential', vehicle: 'no', bicycle: 'designated' }, 'ride'],
  [{ highway: 'residential', access: 'no', vehicle: 'yes' }, 'ride'],
  [{ highway: 'motorway', bicycle: 'yes' }, 'ride'],
  [{ highway: 'cycleway', bicycle: 'dismount' }, 'dismount'],
  [{ highway: 'footway', bridge: 'yes' }, 'dismount'],
  [{ highway: 'steps' }, 'stairs'],
  [{ route: 'ferry' }, 'ferry'],
  [{ highway: 'motorway_link' }, undefined],
  [{ highway: 'footway', access: 'yes' }, undefined],
  [{ highway: 'track', vehicle: 'agricultural; forestry' }, undefined],
  [{ highway: 'path', sac_scale: 'mountain_hiking' }, undefined],
  [{ highway: 'path', bicycle: 'yes', 'mtb:scale': '2+' }, undefined],
  [{ highway: 'track', smoothness: 'very_horrible' }, undefined],
  [{ highway: 'pedestrian', foot: 'private' }, undefined],
  [{ highway: 'steps', conveying: 'forward' }, undefined],
  [{ highway: 'proposed', bicycle: 'designated' }, undefined],
])('getTravelMode(%j) is %s', (tags, expectedMode) => {
  expect(getTravelMode(tags)).toBe(expectedMode);
});

it.each([
  [{}, 'both'],
  [{ junction: 'roundabout' }, 'forward'],
  [{ 'oneway:bicycle': 'yes' }, 'forward'],
  [{ oneway: 'yes', 'oneway:bicycle': '-1' }, 'backward'],
  [{ oneway: 'yes', cycleway: 'opposite' }, 'both'],
  [{ oneway: 'yes', 'cycleway:left': 'lane' }, 'forward'],
  [{ oneway: 'yes', 'cycleway:left': 'lane', 'cycleway:left:oneway': '-1' }, 'both'],
  [{ oneway: 'yes', 'cycleway:left': 'separate', 'cycleway:left:oneway': 'no' }, 'forward'],
  [{ oneway: 'yes', 'bicycle:backward': 'yes' }, 'both'],
  [{ 'bicycle:forward': 'use_sidepath' }, 'backward'],
  [{ oneway: 'yes', 'bicycle:forward': 'no' }, undefined],
])('getTravelDirection(%j) is %s', (tags, expectedDirection) => {
  expect(getTravelDirection(tags)).toBe(expectedDirection);
});

it.each([
  [{ barrier: 'gate' }, false],
  [{ barrier: 'gate', locked: 'yes' }, true],
  [{ barrier: 'gate', access: 'private', bicycle: 'yes' }, false],
  [{ barrier: 'cycle_barrier', bicycle: 'no' }, true],
  [{ highway: 'crossing', barrier: 'kerb', bicycle: 'no' }, false],
])('isBlockedNode(%j) is %s', (tags, isBlocked) => {
  expect(isBlockedNode(tags)).toBe(isBlocked);
});
