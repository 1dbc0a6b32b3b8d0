import type { Report, ReportReason } from '@pedalane/core';

/** `acknowledge` resolves the report and leaves its point as it is. */
export type Resolution = 'edit' | 'merge' | 'retire' | 'acknowledge';

const RESOLUTIONS: Resolution[] = ['edit', 'merge', 'retire', 'acknowledge'];

const resolutionsByReason: Record<ReportReason, Resolution> = {
  closed: 'retire',
  wrongLocation: 'edit',
  wrongInfo: 'edit',
  duplicate: 'merge',
  other: 'edit',
};

/** Returns the resolutions that apply to a report, the most likely first. */
export function listResolutions({ reason, point }: Report): [Resolution, ...Resolution[]] {
  if (point.status === 'retired') return ['acknowledge'];
  const mainResolution = resolutionsByReason[reason];
  return [mainResolution, ...RESOLUTIONS.filter((resolution) => resolution !== mainResolution)];
}
