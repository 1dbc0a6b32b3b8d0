import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Conversation } from '@/components/contact/Conversation';
import { MessageComposer } from '@/components/contact/MessageComposer';
import { ThreadMessages } from '@/components/contact/ThreadMessages';
import { DeleteRecordSheet } from '@/components/outbox/DeleteRecordSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { ErrorState, LoadingState } from '@/components/ui/RequestStates';
import { useOutbox } from '@/contexts/OutboxContext';
import { useThreads } from '@/lib/hooks/useThreads';
import { t } from '@/lib/i18n';

export function ThreadScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const threadId = route.params.id;
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { entries, query } = useThreads();
  const { record, resource: thread } =
    entries.find(({ resource }) => resource?.id === threadId) ?? {};
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves once the composer has unmounted, or it would ask about a reply to the deleted thread.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const deleteButton = (
    <FloatingButton
      icon="trash-can-outline"
      color="danger"
      label={t('contact.deleteThread')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  // The composer stays mounted without a thread, so that its text survives a 401 and the sign-in.
  const composer = (
    <View style={!thread && styles.hidden}>
      <MessageComposer
        label={t('contact.reply')}
        onSend={(text) => outbox.addRecord({ kind: 'reply', threadId, body: { text } })}
      />
    </View>
  );

  return (
    <Page title={thread?.subject ?? t('contact.title')} headerAction={thread && deleteButton}>
      <Conversation composer={!isDeleted && composer}>
        {thread ? <ThreadMessages thread={thread} /> : <MissingThread query={query} />}
      </Conversation>
      {record && isConfirmingDeletion && (
        <DeleteRecordSheet
          record={record}
          title={record.write.body.subject}
          onDeleted={() => setIsDeleted(true)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Page>
  );
}

function MissingThread({ query }: { query: UseQueryResult }): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <EmptyState
      icon="message-off-outline"
      tone="neutral"
      title={t('contact.missingTitle')}
      message={t('contact.missingMessage')}
    />
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
