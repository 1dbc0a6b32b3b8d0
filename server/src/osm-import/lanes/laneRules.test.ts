import { describe, expect, it } from 'vitest';

import { classifyLane, isSignedRoute } from './laneRules';

function parseTags(text) {
  return Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));
}

describe('classifyLane', () => {
  it.each([
    ['highway=cycleway', 'path'],
    ['highway=footway bicycle=designated', 'path'],
    ['highway=track bicycle=designated', 'path'],
    ['highway=primary cycleway:right=track', 'path'],
    ['highway=primary cycleway=opposite_track', 'path'],
    ['highway=primary cycleway:left=lane cycleway:right=track', 'path'],
    ['highway=cycleway access=no bicycle=permissive', 'path'],
    ['highway=cycleway access=private vehicle=yes', 'path'],
    ['highway=primary cycleway:both=lane', 'lane'],
    ['highway=primary cycleway:left=opposite_lane lcn=yes', 'lane'],
    ['highway=residential lcn=yes', 'signedRoute'],
    ['highway=residential bicycle_road=yes', 'signedRoute'],
    ['highway=residential cyclestreet=yes', 'signedRoute'],
  ])('classifies %s as %s', (tags, expectedKind) => {
    expect(classifyLane(parseTags(tags), false)).toBe(expectedKind);
  });

  it.each([
    'highway=residential',
    'highway=residential bicycle=designated',
    'highway=residential lcn=proposed',
    'highway=path bicycle=yes',
    'highway=primary cycleway=no',
    'highway=primary cycleway=separate',
    'highway=primary cycleway=shared_lane',
    'highway=primary cycleway=share_busway',
    'highway=primary cycleway=opposite',
  ])('finds no lane on %s', (tags) => {
    expect(classifyLane(parseTags(tags), false)).toBeUndefined();
  });

  it('classifies a member of a signed route as signedRoute', () => {
    expect(classifyLane({ highway: 'residential' }, true)).toBe('signedRoute');
  });

  it.each([
    'cycleway=lane',
    'highway=proposed',
    'highway=construction',
    'highway=steps',
    'highway=cycleway area=yes',
    'highway=cycleway bicycle=no',
    'highway=cycleway bicycle=private',
    'highway=cycleway bicycle=dismount',
    'highway=primary cycleway=track bicycle=use_sidepath',
    'highway=cycleway access=private',
    'highway=cycleway access=yes vehicle=no',
  ])('finds no lane on %s, even on a signed route', (tags) => {
    expect(classifyLane(parseTags(tags), true)).toBeUndefined();
  });
});

describe('isSignedRoute', () => {
  it.each([
    ['route=bicycle', true],
    ['route=bicycle state=proposed', false],
    ['route=mtb', false],
  ])('for %s returns %s', (tags, expected) => {
    expect(isSignedRoute(parseTags(tags))).toBe(expected);
  });
});
