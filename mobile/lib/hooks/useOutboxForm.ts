import type { ErrorResponse } from '@pedalane/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useOutbox } from '@/contexts/OutboxContext';
import { useSessionStore } from '@/contexts/SessionContext';
import type { OutboxRecord, OutboxWrite } from '@/lib/outbox/outboxItem';

/** After this long the form closes, and the list shows the item as waiting. */
const RESPONSE_TIMEOUT_MS = 5000;

interface OutboxFormOptions {
  /** Absent in a form for a new record. */
  editedRecord: OutboxRecord | undefined;
  requiresSignIn: boolean;
  /** The screen that follows the form. The default is the previous screen. */
  nextScreen?: 'Contributions';
}

interface OutboxForm {
  /**
   * Stores `write` and closes the form. The form stays open beneath the sign-in screen for a guest
   * or after a 401, and stays open after a refusal, which is returned.
   */
  submitWrite: (write: OutboxWrite) => Promise<ErrorResponse | undefined>;
  /** Undoes a `submitWrite` that left the form open. */
  revertWrite: () => Promise<void>;
}

export function useOutboxForm({
  editedRecord,
  requiresSignIn,
  nextScreen,
}: OutboxFormOptions): OutboxForm {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const sessionStore = useSessionStore();
  const submittedRecord = useRef<OutboxRecord>(undefined);
  const [initialItem] = useState(() => editedRecord && outbox.findItem(editedRecord));

  async function storeWrite(write: OutboxWrite): Promise<OutboxRecord> {
    const previousRecord = submittedRecord.current ?? editedRecord;
    if (!previousRecord) return outbox.addRecord(write);
    const record = { ...previousRecord, write, userId: sessionStore.getUserId() };
    await outbox.saveRecord(record);
    return record;
  }

  async function submitWrite(write: OutboxWrite): Promise<ErrorResponse | undefined> {
    const userId = sessionStore.getUserId();
    if (requiresSignIn && !userId) {
      navigation.navigate('SignIn', { reason: 'submit' });
      return undefined;
    }

    const record = await storeWrite(write);
    // After a 401 the item still belongs to `userId`, who is no longer signed in.
    submittedRecord.current = { ...record, userId };
    await waitWithTimeout(outbox.flushItems(), RESPONSE_TIMEOUT_MS);

    const refusal = outbox.findItem(record)?.refusal;
    if (refusal) return refusal;
    if (sessionStore.getUserId() === userId && navigation.isFocused()) {
      navigation.dispatch(nextScreen ? StackActions.popTo(nextScreen) : StackActions.pop());
    }
    return undefined;
  }

  async function revertWrite(): Promise<void> {
    if (!submittedRecord.current) return;
    if (!editedRecord) await outbox.deleteRecord(submittedRecord.current);
    else if (initialItem) await outbox.saveRecord(initialItem);
    else await outbox.discardChange(submittedRecord.current);
  }

  return { submitWrite, revertWrite };
}

function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(resolve).finally(() => clearTimeout(timer));
  });
}
