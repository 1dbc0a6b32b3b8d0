import { LANE_MATCH_DISTANCE_M, type LaneSection, type SectionKind } from '@pedalane/core';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

export const SECTION_KINDS: SectionKind[] = ['path', 'lane', 'signedRoute', 'noLane'];

/** A lane that only crosses the route gives a section of about twice the match distance. */
const MIN_DRAWN_LENGTH_M = 3 * LANE_MATCH_DISTANCE_M;

export function getSectionLengthM({ startM, endM }: LaneSection): number {
  return endM - startM;
}

/** Returns one section for each kind that occurs, laid end to end, with that kind's total length. */
export function sumSectionsByKind(sections: LaneSection[]): LaneSection[] {
  const totals: LaneSection[] = [];
  for (const kind of SECTION_KINDS) {
    const startM = totals.at(-1)?.endM ?? 0;
    const sectionsOfKind = sections.filter((section) => section.kind === kind);
    const lengthM = sumBy(sectionsOfKind, getSectionLengthM);
    if (lengthM > 0) totals.push({ kind, startM, endM: startM + lengthM });
  }
  return totals;
}

/** Merges the shortest sections into their neighbours, until at most `maxCount` remain to draw. */
export function simplifySections(sections: LaneSection[], maxCount: number): LaneSection[] {
  const simplified = sections.map((section) => ({ ...section }));
  while (simplified.length > 1) {
    const shortest = minBy(simplified, getSectionLengthM);
    if (!shortest) break;
    if (simplified.length <= maxCount && getSectionLengthM(shortest) >= MIN_DRAWN_LENGTH_M) break;
    removeSection(simplified, shortest);
  }
  return simplified;
}

/** Removes `section` in place, and extends its neighbours over the gap. */
function removeSection(sections: LaneSection[], section: LaneSection): void {
  const index = sections.indexOf(section);
  const previous = sections[index - 1];
  const next = sections[index + 1];
  if (previous && previous.kind === next?.kind) {
    previous.endM = next.endM;
    sections.splice(index, 2);
    return;
  }
  const middleM = (section.startM + section.endM) / 2;
  if (previous) previous.endM = next ? middleM : section.endM;
  if (next) next.startM = previous ? middleM : section.startM;
  sections.splice(index, 1);
}
