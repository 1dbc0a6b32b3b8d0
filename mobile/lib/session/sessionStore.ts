import attempt from 'lodash/attempt';
import noop from 'lodash/noop';
import without from 'lodash/without';

import type { TokenStore } from '@/lib/device/services';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import {
  CREDENTIALS_KEY,
  credentialsSchema,
  type Credentials,
  type Session,
  type SessionUser,
} from './credentials';

export interface SessionStore {
  getCredentials: () => Credentials;
  /** Returns null for a guest. */
  getUserId: () => string | null;
  startSession: (session: Session) => Promise<void>;
  /** Takes the server's copy of the signed-in user, which also resets `isDeletionSent`. */
  updateUser: (user: SessionUser) => Promise<void>;
  markDeletionSent: () => Promise<void>;
  /** Signs out, and adds the token to `unrevokedTokens`. */
  endSession: () => Promise<void>;
  markTokenRevoked: (token: string) => Promise<void>;
  /** Signs out if `token` is the current one, so parallel 401s cause one expiry event. */
  expireToken: (token: string) => void;
  subscribe: (onChange: () => void) => Unsubscribe;
  subscribeToExpiry: (onExpiry: (session: Session) => void) => Unsubscribe;
}

/** Reads the secure store once. A change is visible at once, and its promise resolves when stored. */
export async function openSessionStore(
  tokenStore: TokenStore,
  generateGuestToken: () => string,
): Promise<SessionStore> {
  const changes = createEmitter();
  const expiries = createEmitter<Session>();
  const storedText = await tokenStore.readToken(CREDENTIALS_KEY);
  const storedCredentials = credentialsSchema.safeParse(attempt(JSON.parse, storedText)).data;
  let credentials = storedCredentials ?? {
    guestToken: generateGuestToken(),
    session: null,
    unrevokedTokens: [],
  };

  async function updateCredentials(update: Partial<Credentials>): Promise<void> {
    credentials = credentialsSchema.parse({ ...credentials, ...update });
    changes.emit();
    await tokenStore.writeToken(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  if (!storedCredentials) await updateCredentials(credentials);

  return {
    getCredentials: () => credentials,
    getUserId: () => credentials.session?.user.id ?? null,
    startSession: (session) => updateCredentials({ session }),
    updateUser: async (user) => {
      const { session } = credentials;
      if (session?.user.id !== user.id) return;
      await updateCredentials({ session: { token: session.token, user } });
    },
    markDeletionSent: async () => {
      const { session } = credentials;
      if (session) await updateCredentials({ session: { ...session, isDeletionSent: true } });
    },
    endSession: async () => {
      const { session, unrevokedTokens } = credentials;
      if (!session) return;
      await updateCredentials({
        session: null,
        unrevokedTokens: [...unrevokedTokens, session.token],
      });
    },
    markTokenRevoked: (token) =>
      updateCredentials({ unrevokedTokens: without(credentials.unrevokedTokens, token) }),
    expireToken: (token) => {
      const { session } = credentials;
      if (session?.token !== token) return;
      // After a failed write, the next launch gets the same 401.
      updateCredentials({ session: null }).catch(noop);
      expiries.emit(session);
    },
    subscribe: changes.subscribe,
    subscribeToExpiry: expiries.subscribe,
  };
}
