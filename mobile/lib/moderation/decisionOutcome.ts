import type { Report, Submission } from '@pedalane/core';

import type { Decision } from '@/lib/api/moderation';
import { formatPointName } from '@/lib/format/point';

import { getItemPoint } from './queueItem';

/** The confirmation that the queue shows after a decision. */
export interface DecisionOutcome {
  action: Decision['action'];
  name: string;
  /** The active point that the decision created or changed. */
  pointId: string | null;
}

export function createDecisionOutcome(
  decision: Decision,
  result: Submission | Report,
): DecisionOutcome {
  const corrections = decision.action === 'approve' ? decision.draft : undefined;
  return {
    action: decision.action,
    name: formatPointName({ ...getItemPoint(result), ...corrections }),
    pointId: findResultPointId(decision, result),
  };
}

function findResultPointId(decision: Decision, result: Submission | Report): string | null {
  if (decision.action === 'merge') return decision.pointId;
  if ('draft' in result) return result.resultPointId;
  return result.status === 'resolved' && result.point.status === 'active' ? result.pointId : null;
}
