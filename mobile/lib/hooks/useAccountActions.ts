import type { Units } from '@pedalane/core';

import { useHttpClient } from '@/contexts/ApiContext';
import { useLocalStore } from '@/contexts/LocalStoreContext';
import { useOutbox } from '@/contexts/OutboxContext';
import { useSessionStore } from '@/contexts/SessionContext';
import { createSession, deleteUser, fetchUser, requestSignInCode } from '@/lib/api/account';
import { createProfileRecord } from '@/lib/outbox/outboxItem';
import { recentDestinationsEntry } from '@/lib/planner/recentDestinations';

import { distanceUnitsEntry, useDistanceUnits } from './useDistanceUnits';

interface AccountActions {
  requestCode: (email: string) => Promise<void>;
  /** A new account takes the phone's units, and the phone takes those of an existing account. */
  signIn: (email: string, code: string) => Promise<void>;
  setUnits: (units: Units) => Promise<void>;
  /** Deletes the account on the server, and then its data on the phone. */
  deleteAllData: (userId: string) => Promise<void>;
  deleteLocalData: (userId: string) => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const client = useHttpClient();
  const store = useLocalStore();
  const sessionStore = useSessionStore();
  const outbox = useOutbox();
  const currentUnits = useDistanceUnits();

  async function deleteLocalData(userId: string): Promise<void> {
    await outbox.clearUserItems(userId);
    await store.updateValue(recentDestinationsEntry, () => []);
  }

  return {
    requestCode: (email) => requestSignInCode(client, email),
    signIn: async (email, code) => {
      const session = await createSession(client, { email, code, units: currentUnits });
      await outbox.assignGuestItems(session.user.id);
      await store.updateValue(distanceUnitsEntry, () => session.user.units);
      await sessionStore.startSession(session);
    },
    setUnits: async (units) => {
      await store.updateValue(distanceUnitsEntry, () => units);
      if (sessionStore.getUserId()) await outbox.saveRecord(createProfileRecord('units', units));
    },
    deleteAllData: async (userId) => {
      // Checks the token first, so that the 401 of an expired one cannot pass for a deletion.
      await fetchUser(client);
      await sessionStore.markDeletionSent();
      await deleteUser(client);
      await deleteLocalData(userId);
      await sessionStore.endSession();
    },
    deleteLocalData,
  };
}
