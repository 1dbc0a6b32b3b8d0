import { randomUUID } from 'node:crypto';

import { GUEST_TOKEN_HEADER, type User } from '@pedalane/core';
import type { Server } from '@pedalane/server/http/types';
import type { ApiClient } from '@pedalane/server/test/apiClient';

import { authorizeRequests, createHttpClient } from '@/lib/api/httpClient';
import type { TokenStore } from '@/lib/device/services';
import { createOutbox, type Outbox } from '@/lib/outbox/outbox';
import type { OutboxItem } from '@/lib/outbox/outboxItem';
import { outboxEntry } from '@/lib/outbox/outboxStore';
import { openSessionStore } from '@/lib/session/sessionStore';
import type { LocalStore, StoreEntry } from '@/lib/storage/localStore';
import { createFakeConnectivity, type FakeConnectivity } from '@/test/fakeConnectivity';

import { TestNetwork, type RequestOutcome } from './testNetwork';

/** The app's HTTP client, session and outbox, without React. */
export interface TestPhone {
  outbox: Outbox;
  network: TestNetwork;
  connectivity: FakeConnectivity;
  guestHeaders: Record<string, string>;
  listItems: () => OutboxItem[];
  /** Starts a session with the bearer token of `account`. */
  signIn: (account: ApiClient) => Promise<void>;
  signOut: () => Promise<void>;
  /** Kills the app, ends its request in flight with `outcome`, and returns the relaunched phone. */
  restartApp: (outcome?: RequestOutcome) => Promise<TestPhone>;
}

export async function launchPhone(
  server: Server,
  storage = new Map<string, string>(),
): Promise<TestPhone> {
  const network = new TestNetwork(server);
  const connectivity = createFakeConnectivity();
  const store = createLocalStore(storage);
  const sessionStore = await openSessionStore(createTokenStore(storage), randomUUID);
  const client = createHttpClient({ apiUrl: '', connectivity });
  client.defaults.adapter = network.holdRequest;
  authorizeRequests(client, sessionStore);
  const outbox = createOutbox(
    { store, client, sessionStore, connectivity, refreshData: () => Promise.resolve() },
    randomUUID,
  );
  const stopSending = outbox.startSending();

  return {
    outbox,
    network,
    connectivity,
    guestHeaders: { [GUEST_TOKEN_HEADER]: sessionStore.getCredentials().guestToken },
    listItems: () => store.getValue(outboxEntry),
    signIn: async (account) => {
      const user = await account.getJson<User>('/me');
      const token = String(account.headers.authorization).replace('Bearer ', '');
      await outbox.assignGuestItems(user.id);
      await sessionStore.startSession({ token, user });
    },
    signOut: sessionStore.endSession,
    restartApp: async (outcome = 'requestLost') => {
      stopSending();
      // The killed app continues to run here, but its writes do not reach the copy.
      const storageCopy = new Map(storage);
      await network.settleRequest(outcome);
      return launchPhone(server, storageCopy);
    },
  };
}

function createLocalStore(storage: Map<string, string>): LocalStore {
  function getValue<Value>({ key, schema, defaultValue }: StoreEntry<Value>): Value {
    const text = storage.get(key);
    return text ? schema.parse(JSON.parse(text)) : defaultValue;
  }

  return {
    getValue,
    updateValue: (entry, update) =>
      Promise.resolve(void storage.set(entry.key, JSON.stringify(update(getValue(entry))))),
    subscribe: () => () => {},
  };
}

function createTokenStore(storage: Map<string, string>): TokenStore {
  return {
    readToken: (key) => Promise.resolve(storage.get(key) ?? null),
    writeToken: (key, token) => Promise.resolve(void storage.set(key, token)),
  };
}
