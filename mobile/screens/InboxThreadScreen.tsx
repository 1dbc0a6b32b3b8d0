import type { ModerationThread } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Conversation } from '@/components/contact/Conversation';
import { MessageBubble } from '@/components/contact/MessageBubble';
import { MessageComposer } from '@/components/contact/MessageComposer';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useInboxThread } from '@/lib/hooks/useInbox';
import { t } from '@/lib/i18n';

export function InboxThreadScreen({
  route,
}: StaticScreenProps<{ thread: ModerationThread }>): ReactNode {
  const { thread, isDeleted, sendAnswer } = useInboxThread(route.params.thread);
  const authorName = thread.authorName ?? t('moderation.inbox.guest');

  if (isDeleted) {
    return (
      <Page title={authorName}>
        <EmptyState
          icon="message-off-outline"
          tone="neutral"
          title={t('moderation.inbox.deletedTitle')}
        />
      </Page>
    );
  }

  const statusLabel = (
    <StatusLabel
      label={t(`moderation.inbox.${thread.status}.label`)}
      tone={thread.status === 'open' ? 'warning' : 'accent'}
    />
  );

  return (
    <Page title={authorName} headerAction={statusLabel}>
      <Conversation
        composer={<MessageComposer label={t('moderation.inbox.answer')} onSend={sendAnswer} />}
      >
        <AppText role="heading" variant="bodyStrong" style={styles.subject}>
          {thread.subject}
        </AppText>
        {thread.messages.map(({ id, from, text, at }) => (
          <MessageBubble
            key={id}
            text={text}
            isOwn={from === 'team'}
            authorName={from === 'team' ? t('contact.team') : authorName}
            sentAt={at}
          />
        ))}
      </Conversation>
    </Page>
  );
}

const styles = StyleSheet.create({ subject: { textAlign: 'center' } });
