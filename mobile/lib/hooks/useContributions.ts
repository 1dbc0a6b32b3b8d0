import { useOutboxItems } from '@/contexts/OutboxContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import { fetchContributions, type Contribution } from '@/lib/api/contributions';
import { mergeListEntries, type ListEntry } from '@/lib/outbox/listEntries';
import type { WriteOfKind } from '@/lib/outbox/outboxItem';

import { useAccountList, type AccountList } from './useAccountList';

export type ContributionWrite = WriteOfKind<'submission' | 'report'>;
export type ContributionEntry = ListEntry<ContributionWrite, Contribution>;

export function useContributions(): AccountList<ContributionEntry> {
  const enabled = useSignedInUser() !== null;
  const query = useAccountList('contributions', fetchContributions, { enabled });
  const items = useOutboxItems(['submission', 'report']);
  return { query, entries: mergeListEntries(query.data ?? [], items, convertToWrite) };
}

function convertToWrite(contribution: Contribution): ContributionWrite {
  if ('draft' in contribution) {
    const { type, draft, contact, message } = contribution;
    return {
      kind: 'submission',
      body:
        type === 'business' ? { type, draft, contact: contact ?? '', message } : { type, draft },
    };
  }
  const { point, pointId, reason, comment } = contribution;
  return { kind: 'report', body: { pointId, reason, comment }, point };
}
