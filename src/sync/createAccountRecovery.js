import { copyAccountData } from './copyAccountData';
import { listSignedOutAccounts } from './signedOutAccounts';
import { zDeletionStatus } from '../api/schemas';
import { openStore } from '../store/openStore';

/**
 * Creates the operations on lost accounts. An account is lost if a server restore dropped it: its
 * data is on this device, and its verified address now signs in with another user id.
 */
export function createAccountRecovery({ services, sessionManager, getNow }) {
  const { storage, fileSystem } = services;

  /** Resolves with the store of the account with `userId`, or with null unless it is lost. */
  async function openIfLost({ api, store }, userId) {
    const { isDeleted } = await api.sendRequest({
      url: `/account/deletions/${userId}`,
      responseSchema: zDeletionStatus,
    });
    if (isDeleted) {
      await sessionManager.eraseAccount(userId);
      return null;
    }
    const lostStore = await openStore(storage, userId);
    // Without a restore, only a deletion frees an address. Servers before 3.0.0 recorded none.
    const isRestored = lostStore.getState().cursor.syncEpoch !== store.getState().cursor.syncEpoch;
    return isRestored ? lostStore : null;
  }

  async function openLostStores(session) {
    const { account } = session.authSession;
    if (!account.emailVerified) {
      return [];
    }
    const candidates = (await listSignedOutAccounts(services)).filter(
      ({ userId, email, hasData }) => hasData && email === account.email && userId !== account.id,
    );
    if (candidates.length === 0) {
      return [];
    }
    // The sync fetches the current epoch, and sends the edits that a copy must not replace.
    if (!(await session.engine.operations.syncNow())) {
      throw session.store.getState().syncError;
    }
    const lostStores = [];
    for (const { userId } of candidates) {
      lostStores.push(await openIfLost(session, userId));
    }
    return lostStores.filter(Boolean);
  }

  /** Resolves with the store state of each lost account. Rejects if the server cannot confirm it. */
  async function listLostAccounts() {
    const lostStores = await openLostStores(sessionManager.requireSession());
    return lostStores.map((lostStore) => lostStore.getState());
  }

  /** Moves every lost account into the signed-in one. After an interruption it can run again. */
  async function recoverLostAccounts() {
    const session = sessionManager.requireSession();
    // Moves one account per call, because each copy needs the previous one to be synced.
    const [source, ...otherStores] = await openLostStores(session);
    if (source) {
      await copyAccountData({ source, target: session.store, fileSystem, now: getNow() });
      session.engine.refreshAll();
      await sessionManager.eraseAccount(source.getState().userId);
    }
    if (otherStores.length > 0) {
      await recoverLostAccounts();
    }
  }

  return { listLostAccounts, recoverLostAccounts };
}
