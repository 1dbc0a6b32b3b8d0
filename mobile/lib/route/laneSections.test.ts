import { simplifySections, sumSectionsByKind } from './laneSections';

/** Takes each section as its kind and its end. */
function createSections(...ends: [string, number][]) {
  return ends.map(([kind, endM], index) => ({ kind, startM: ends[index - 1]?.[1] ?? 0, endM }));
}

describe('sumSectionsByKind', () => {
  it('adds up each kind, with "no lane" last', () => {
    const sections = createSections(['noLane', 100], ['path', 400], ['noLane', 450], ['lane', 500]);

    expect(sumSectionsByKind(sections)).toEqual(
      createSections(['path', 300], ['lane', 350], ['noLane', 500]),
    );
  });
});

describe('simplifySections', () => {
  it('hides a lane that only crosses the route', () => {
    const sections = createSections(['noLane', 200], ['lane', 230], ['noLane', 500]);

    expect(simplifySections(sections, 10)).toEqual(createSections(['noLane', 500]));
  });

  it('divides the shortest section between its neighbours when there are too many', () => {
    const sections = createSections(['path', 500], ['noLane', 600], ['lane', 1000]);

    expect(simplifySections(sections, 2)).toEqual(createSections(['path', 550], ['lane', 1000]));
  });

  it('still covers both ends of the route', () => {
    const sections = createSections(['noLane', 10], ['path', 990], ['lane', 1000]);

    expect(simplifySections(sections, 10)).toEqual(createSections(['path', 1000]));
  });
});
