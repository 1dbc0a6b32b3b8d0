import type { PointDraft, Report, Submission } from '@pedalane/core';
import type { Generated } from 'kysely';

interface ContributionColumns {
  id: Generated<string>;
  userId: string;
  version: Generated<number>;
  createdAt: Date;
  decidedAt: Date | null;
}

interface SubmissionsTable extends ContributionColumns {
  type: Submission['type'];
  draft: PointDraft;
  contact: string | null;
  message: string | null;
  status: Generated<Submission['status']>;
  rejectReason: string | null;
  resultPointId: string | null;
}

interface ReportsTable extends ContributionColumns {
  pointId: string;
  reason: Report['reason'];
  comment: string;
  status: Generated<Report['status']>;
  dismissReason: string | null;
}

export interface ContributionTables {
  submissions: SubmissionsTable;
  reports: ReportsTable;
}
