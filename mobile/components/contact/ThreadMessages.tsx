import type { Thread } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EntryActions } from '@/components/outbox/EntryActions';
import { EntryStatus } from '@/components/outbox/EntryStatus';
import { RefusalNotice } from '@/components/outbox/RefusalNotice';
import { useMessageEntries } from '@/lib/hooks/useThreads';
import { t } from '@/lib/i18n';

import { MessageBubble } from './MessageBubble';

/** The messages of `thread` as its author sees them, unsent replies included. */
export function ThreadMessages({ thread }: { thread: Thread }): ReactNode {
  const navigation = useNavigation();
  const entries = useMessageEntries(thread);

  return entries.map(({ record, resource, item }) => {
    const { text } = record.write.body;
    const isOwn = resource?.from !== 'team';
    return (
      <MessageBubble
        key={record.key}
        text={text}
        isOwn={isOwn}
        authorName={t(isOwn ? 'contact.you' : 'contact.team')}
        sentAt={item ? undefined : resource?.at}
      >
        {item && (
          <>
            <EntryStatus item={item} />
            <RefusalNotice item={item} />
            <EntryActions
              record={record}
              title={text}
              onEdit={() => navigation.navigate('ReplyForm', { record })}
            />
          </>
        )}
      </MessageBubble>
    );
  });
}
