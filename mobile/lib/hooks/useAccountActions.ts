import type { Units } from '@pedalane/core';

import { useHttpClient } from '@/contexts/ApiContext';
import { useLocalStore } from '@/contexts/LocalStoreContext';
import { useOutbox } from '@/contexts/OutboxContext';
import { useSessionStore } from '@/contexts/SessionContext';
import { createSession, deleteUser, requestSignInCode } from '@/lib/api/account';
import { createProfileRecord } from '@/lib/outbox/outboxItem';
import { recentDestinationsEntry } from '@/lib/planner/recentDestinations';

import { distanceUnitsEntry, useDistanceUnits } from './useDistanceUnits';

interface AccountActions {
  requestCode: (email: string) => Promise<void>;
  /** A new account takes the phone's units, and the phone takes those of an existing account. */
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  setUnits: (units: Units) => Promise<void>;
  deleteAccount: (userId: string) => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const client = useHttpClient();
  const store = useLocalStore();
  const sessionStore = useSessionStore();
  const outbox = useOutbox();
  const currentUnits = useDistanceUnits();

  return {
    requestCode: (email) => requestSignInCode(client, email),
    signIn: async (email, code) => {
      const session = await createSession(client, { email, code, units: currentUnits });
      await outbox.assignGuestItems(session.user.id);
      await store.updateValue(distanceUnitsEntry, () => session.user.units);
      await sessionStore.startSession(session);
    },
    signOut: sessionStore.endSession,
    setUnits: async (units) => {
      await store.updateValue(distanceUnitsEntry, () => units);
      if (sessionStore.getUserId()) await outbox.saveRecord(createProfileRecord('units', units));
    },
    deleteAccount: async (userId) => {
      await deleteUser(client);
      await Promise.all([
        sessionStore.endSession(),
        outbox.clearUserItems(userId),
        store.updateValue(recentDestinationsEntry, () => []),
      ]);
    },
  };
}
