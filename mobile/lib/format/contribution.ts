import type { PointCategory } from '@pedalane/core';

import type { Contribution } from '@/lib/api/contributions';
import type { ContributionWrite } from '@/lib/hooks/useContributions';
import { t } from '@/lib/i18n';

import { joinFacts } from './facts';
import { formatPointName } from './point';

interface ContributionSummary {
  category: PointCategory;
  title: string;
  subtitle: string;
}

interface Decision {
  /** Why the team rejected or dismissed the contribution. */
  reason?: string | null;
  /** The point that an approval created or a merge updated. */
  resultPointId?: string | null;
}

export function summarizeContribution(write: ContributionWrite): ContributionSummary {
  if (write.kind === 'submission') {
    const { type, draft } = write.body;
    const subtitle = joinFacts([t(`contributions.${type}.label`), draft.address]);
    return { category: draft.category, title: draft.name, subtitle };
  }
  const { reason, comment } = write.body;
  return {
    category: write.point.category,
    title: formatPointName(write.point),
    subtitle: joinFacts([
      t('contributions.report.label'),
      t(`contributions.report.reasons.${reason}`),
      comment,
    ]),
  };
}

export function getDecision(contribution: Contribution | undefined): Decision {
  if (!contribution) return {};
  return 'draft' in contribution
    ? { reason: contribution.rejectReason, resultPointId: contribution.resultPointId }
    : { reason: contribution.dismissReason };
}
