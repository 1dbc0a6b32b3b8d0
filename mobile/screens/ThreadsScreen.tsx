import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OrphanedReplyCard } from '@/components/contact/OrphanedReplyCard';
import { ThreadCard } from '@/components/contact/ThreadCard';
import { EntryList } from '@/components/outbox/EntryList';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { GUTTER, spacing } from '@/constants/layout';
import {
  useOrphanedReplies,
  useThreads,
  type MessageEntry,
  type ThreadEntry,
} from '@/lib/hooks/useThreads';
import { t } from '@/lib/i18n';

export function ThreadsScreen(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { entries, query } = useThreads();
  const orphanedReplies = useOrphanedReplies();

  return (
    <Page title={t('contact.title')}>
      <EntryList
        list={{ entries: [...orphanedReplies, ...entries], query }}
        renderEntry={(entry) =>
          isThreadEntry(entry) ? <ThreadCard {...entry} /> : <OrphanedReplyCard {...entry} />
        }
        emptyState={
          <EmptyState
            icon="message-text-outline"
            title={t('contact.emptyTitle')}
            message={t('contact.emptyMessage')}
          />
        }
      />
      <AppButton
        size="large"
        icon="pencil-outline"
        label={t('contact.newMessage')}
        onPress={() => navigation.navigate('ThreadForm', {})}
        style={[styles.button, { marginBottom: insets.bottom + spacing.smd }]}
      />
    </Page>
  );
}

function isThreadEntry(entry: ThreadEntry | MessageEntry): entry is ThreadEntry {
  return entry.record.write.kind === 'thread';
}

const styles = StyleSheet.create({ button: { marginHorizontal: GUTTER, marginTop: spacing.sm } });
