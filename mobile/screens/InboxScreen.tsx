import type { ThreadStatus } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { InboxCard } from '@/components/moderation/InboxCard';
import { InboxTabs } from '@/components/moderation/InboxTabs';
import { PagedList } from '@/components/moderation/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useInbox } from '@/lib/hooks/useInbox';
import { t } from '@/lib/i18n';

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const [status, setStatus] = useState<ThreadStatus>('open');
  const query = useInbox(status);

  return (
    <Page title={t('moderation.inbox.title')}>
      <InboxTabs selectedStatus={status} onSelect={setStatus} />
      <PagedList
        key={status}
        query={query}
        renderCard={(thread) => (
          <InboxCard
            thread={thread}
            onPress={() => navigation.navigate('InboxThread', { thread })}
          />
        )}
        emptyState={
          <EmptyState
            icon="inbox-outline"
            title={t(`moderation.inbox.${status}.emptyTitle`)}
            message={t(`moderation.inbox.${status}.emptyMessage`)}
          />
        }
      />
    </Page>
  );
}
