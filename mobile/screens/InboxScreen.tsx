import { threadStatusSchema, type ThreadStatus } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InboxCard } from '@/components/moderation/InboxCard';
import { PagedList } from '@/components/moderation/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUTTER, spacing } from '@/constants/layout';
import { useInbox } from '@/lib/hooks/useInbox';
import { t } from '@/lib/i18n';

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const [status, setStatus] = useState<ThreadStatus>('open');
  const query = useInbox(status);

  return (
    <Page title={t('moderation.inbox.title')}>
      <SegmentedControl
        label={t('moderation.inbox.filter')}
        options={threadStatusSchema.options.map((value) => ({
          value,
          label: t(`moderation.inbox.${value}.label`),
        }))}
        selectedValue={status}
        onSelect={setStatus}
        style={styles.filter}
      />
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

const styles = StyleSheet.create({
  filter: { marginHorizontal: GUTTER, marginVertical: spacing.sm },
});
