import isEqual from 'lodash.isequal';

import { createSyncEngine } from './createSyncEngine';
import {
  eraseAccount,
  fetchAccountDeletions,
  listSignedOutAccounts,
  pruneEndedSessions,
  recordEndedSession,
} from './signedOutAccounts';
import { ApiError } from '../api/ApiError';
import { createSessionApi } from '../api/createSessionApi';
import { parseJson } from '../api/parseJson';
import { zAccount } from '../api/schemas';
import { createActions } from '../store/createActions';
import { createSerialQueue } from '../store/createSerialQueue';
import { openStore } from '../store/openStore';
import { upgradeStorage } from '../store/upgrade/upgradeStorage';

/** The secure storage key of the AuthSession: both tokens and the last known account. */
export const SESSION_KEY = 'session';

/** Opens and closes sessions. Each has its own API, store and sync engine. */
export function createSessionManager({ services, http, sessionStore, getNow }) {
  const { storage, secureStorage, createId } = services;
  // Transitions never overlap, so a token refresh cannot store a session that was just closed.
  const enqueue = createSerialQueue();
  let currentSession = null;

  function enqueueIfCurrent(session, transition) {
    return enqueue(() => (session === currentSession ? transition() : undefined));
  }

  function requireSession() {
    if (!currentSession) {
      throw new ApiError({ code: 'session_closed' });
    }
    return currentSession;
  }

  async function saveAuthSession(session, changes) {
    const authSession = { ...session.authSession, ...changes };
    if (!isEqual(authSession, session.authSession)) {
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(authSession));
      session.authSession = authSession;
    }
  }

  /** Writes the account to `sessionStore`, and opens its store and engine if its email is verified. */
  async function publishSession(session) {
    const {
      api,
      authSession: { account },
    } = session;
    const status = account.emailVerified ? 'signed_in' : 'unverified';
    const sessionState = { status, account, signedOutAccounts: [] };
    if (account.emailVerified && !session.store) {
      const store = await openStore(storage, account.id);
      const actions = createActions({ store, createId, getNow });
      const engine = createSyncEngine({ store, actions, api, services, refreshAccount, getNow });
      Object.assign(session, { store, engine });
      sessionState.userScope = { store, actions, sync: engine.operations };
      engine.setOnline(sessionStore.getState().isOnline);
    }
    sessionStore.setState(sessionState);
  }

  function openSession(authSession) {
    const session = { authSession, enqueueAccountRequest: createSerialQueue() };
    session.api = createSessionApi({
      http,
      getTokens: () => session.authSession,
      saveTokens: (tokens) => enqueueIfCurrent(session, () => saveAuthSession(session, tokens)),
      onEnded: (reason) => enqueueIfCurrent(session, () => endSession(session, reason)),
    });
    currentSession = session;
    return publishSession(session);
  }

  async function closeSession() {
    const session = currentSession;
    currentSession = null;
    session?.api.close();
    session?.engine?.disposeEngine();
    await session?.store?.close();
  }

  async function discardSession() {
    await secureStorage.deleteItem(SESSION_KEY);
    await closeSession();
  }

  async function publishSignedOutAccounts() {
    if (!currentSession) {
      // Ignores read errors, so that `status` becomes 'signed_out' even if storage is unreadable.
      const signedOutAccounts = await listSignedOutAccounts(services).catch(() => []);
      sessionStore.setState({ status: 'signed_out', signedOutAccounts });
    }
  }

  /** Signs out because the server rejected the refresh token for `reason`. */
  async function endSession(session, reason) {
    const { account, refreshToken } = session.authSession;
    const endedSession = { userId: account.id, email: account.email, reason, refreshToken };
    await closeSession();
    // Deletes the stored session last, so that an interruption cannot leave data without its address.
    await recordEndedSession(services, endedSession)
      .finally(discardSession)
      .finally(publishSignedOutAccounts);
  }

  /** Sends a request that returns the Account, then stores and returns it. */
  async function requestAccount(config) {
    const session = requireSession();
    // One at a time, so that an older response cannot replace a newer one.
    return session.enqueueAccountRequest(async () => {
      const account = await session.api.sendRequest({ ...config, responseSchema: zAccount });
      await enqueueIfCurrent(session, async () => {
        await saveAuthSession(session, { account });
        await publishSession(session);
      });
      return account;
    });
  }

  function refreshAccount() {
    return requestAccount({ url: '/account' });
  }

  async function loadSession() {
    await upgradeStorage(services);
    // If the keystore cannot decrypt the session, the user is signed out and the records are kept.
    const authSession = parseJson(await secureStorage.getItem(SESSION_KEY).catch(() => null));
    if (authSession?.account) {
      await openSession(authSession);
    } else {
      await publishSignedOutAccounts();
    }
  }

  async function restoreSession() {
    await closeSession();
    await loadSession().catch((loadError) =>
      sessionStore.setState({ status: 'load_failed', loadError }),
    );
  }

  async function beginSession(authSession) {
    await pruneEndedSessions(services, authSession.account.id);
    await secureStorage.setItem(SESSION_KEY, JSON.stringify(authSession));
    await closeSession();
    await openSession(authSession);
  }

  /** Signs out and removes the account's data from the device, even if `session` just expired. */
  async function eraseSession(session) {
    if (!currentSession || currentSession === session) {
      await discardSession();
      sessionStore.setState({ status: 'signed_out' });
    }
    await eraseAccount(services, session.authSession.account.id).finally(publishSignedOutAccounts);
  }

  /** Removes the data of the signed-out accounts that were deleted on another device. */
  async function eraseDeletedAccounts() {
    for (const deletion of await fetchAccountDeletions(services, http)) {
      await enqueue(() => recordEndedSession(services, deletion).finally(publishSignedOutAccounts));
    }
  }

  return {
    requestAccount,
    refreshAccount,
    requireSession,
    getEngine: () => currentSession?.engine,
    restoreSession: () => enqueue(restoreSession),
    beginSession: (authSession) => enqueue(() => beginSession(authSession)),
    replaceSession: (session, authSession) =>
      enqueueIfCurrent(session, () => beginSession(authSession)),
    eraseSession: (session) => enqueue(() => eraseSession(session)),
    eraseAccount: (userId) =>
      enqueue(() => eraseAccount(services, userId).finally(publishSignedOutAccounts)),
    eraseDeletedAccounts,
    closeSession: () => enqueue(closeSession),
  };
}
