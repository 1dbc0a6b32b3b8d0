import type { ThreadMessage, ThreadStatus } from '@pedalane/core';
import type { Generated, GeneratedAlways } from 'kysely';

/** Exactly one of `userId` and `guestTokenHash` is set. */
interface ThreadsTable {
  id: Generated<string>;
  userId: string | null;
  guestTokenHash: string | null;
  subject: string;
  /** Derived from the last message, as is `lastMessageAt`, and stored for the inbox index. */
  status: Generated<ThreadStatus>;
  lastMessageAt: Date;
}

interface ThreadMessagesTable {
  id: Generated<string>;
  threadId: string;
  /** Orders the messages, since the clocks of two server instances can differ. */
  sequenceNumber: GeneratedAlways<string>;
  author: ThreadMessage['from'];
  text: string;
  createdAt: Date;
}

export interface ThreadTables {
  threads: ThreadsTable;
  threadMessages: ThreadMessagesTable;
}
