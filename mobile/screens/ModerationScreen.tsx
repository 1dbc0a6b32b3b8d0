import type { QueueItem } from '@pedalane/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OutcomeNotice } from '@/components/moderation/OutcomeNotice';
import { PagedList } from '@/components/moderation/PagedList';
import { QueueCard } from '@/components/moderation/QueueCard';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { spacing } from '@/constants/layout';
import { useModerationQueue } from '@/lib/hooks/useModerationQueue';
import { t } from '@/lib/i18n';
import type { DecisionOutcome } from '@/lib/moderation/decisionOutcome';

type ModerationScreenProps = StaticScreenProps<{ outcome?: DecisionOutcome } | undefined>;

export function ModerationScreen({ route }: ModerationScreenProps): ReactNode {
  const navigation = useNavigation();
  const query = useModerationQueue();
  const outcome = route.params?.outcome;

  function dismissOutcome(): void {
    if (outcome) navigation.setParams({ outcome: undefined });
  }

  function openItem(item: QueueItem): void {
    dismissOutcome();
    navigation.navigate('QueueItem', { item });
  }

  return (
    <Page title={t('moderation.title')}>
      <PagedList
        query={query}
        renderCard={(item) => <QueueCard item={item} onPress={() => openItem(item)} />}
        header={
          <AppText variant="sectionTitle" color="secondaryText" style={styles.summary}>
            {t('moderation.queue.summary', { total: query.data?.totalCount })}
          </AppText>
        }
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('moderation.queue.emptyTitle')}
            message={t('moderation.queue.emptyMessage')}
          />
        }
        onScrollBeginDrag={dismissOutcome}
      />
      {outcome && <OutcomeNotice outcome={outcome} onDismiss={dismissOutcome} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
