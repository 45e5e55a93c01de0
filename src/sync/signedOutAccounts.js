import { getUserDirectory } from './filePaths';
import { ACCOUNT_DELETED_CODE, requestTokenPair } from '../api/createSessionApi';
import { parseJson } from '../api/parseJson';
import { deleteAlertLog } from '../store/alertLog';
import { deleteUserData } from '../store/persistence';
import { listUserIds } from '../store/storageKeys';

/**
 * A session that the server ended. For a deleted account it has only `userId` and `reason`.
 * @typedef {object} EndedSession
 * @property {string} userId
 * @property {string} reason Why the server rejected the refresh token.
 * @property {string} [email]
 * @property {string} [refreshToken] Revoked, but the server still reports a deletion for it.
 */

// The secure storage key of the EndedSession list, most recent first.
const ENDED_SESSIONS_KEY = 'endedSessions';

async function readEndedSessions({ secureStorage }) {
  return parseJson(await secureStorage.getItem(ENDED_SESSIONS_KEY).catch(() => null)) ?? [];
}

function writeEndedSessions({ secureStorage }, endedSessions) {
  return endedSessions.length > 0
    ? secureStorage.setItem(ENDED_SESSIONS_KEY, JSON.stringify(endedSessions))
    : secureStorage.deleteItem(ENDED_SESSIONS_KEY);
}

async function removeEndedSessions(services, userIds) {
  const endedSessions = await readEndedSessions(services);
  await writeEndedSessions(
    services,
    endedSessions.filter(({ userId }) => !userIds.includes(userId)),
  );
}

/**
 * Lists the accounts whose session the server ended, then any other with data on the device. The
 * latter have no `email` or `reason`: version 1.0 stored neither, and a sign-out can be interrupted.
 * @returns {Promise<{ userId: string, email?: string, reason?: string, hasData: boolean }[]>}
 */
export async function listSignedOutAccounts(services) {
  const endedSessions = await readEndedSessions(services);
  const storedUserIds = await listUserIds(services.storage);
  const userIds = new Set([...endedSessions.map(({ userId }) => userId), ...storedUserIds]);
  return [...userIds].map((userId) => {
    const { email, reason } = endedSessions.find((session) => session.userId === userId) ?? {};
    return { userId, email, reason, hasData: storedUserIds.includes(userId) };
  });
}

/** Removes everything that the device holds of an account. Its store must be closed. */
export async function eraseAccount(services, userId) {
  const { storage, legacyStorage, fileSystem } = services;
  await fileSystem.deleteDirectory(getUserDirectory(userId));
  await deleteUserData(legacyStorage, userId);
  // Deletes `storage` last, so that `listSignedOutAccounts` still finds a partly removed account.
  await deleteUserData(storage, userId);
  await removeEndedSessions(services, [userId]);
  await fileSystem.deleteCachedCopies();
}

/**
 * Stores why a session ended. Unless the account is deleted, its records and files stay: they may
 * be unsent, or the only copy after a server restore.
 * @param {EndedSession} endedSession
 */
export async function recordEndedSession(services, endedSession) {
  const { userId, reason } = endedSession;
  const isDeleted = reason === ACCOUNT_DELETED_CODE;
  if (isDeleted) {
    await eraseAccount(services, userId);
    await deleteAlertLog(services.storage);
  }
  const storedSessions = await readEndedSessions(services);
  await writeEndedSessions(services, [
    isDeleted ? { userId, reason } : endedSession,
    ...storedSessions.filter((session) => session.userId !== userId),
  ]);
}

/** Removes the ended sessions of `signedInUserId` and of accounts with no data on the device. */
export async function pruneEndedSessions(services, signedInUserId) {
  const accounts = await listSignedOutAccounts(services);
  const emptyUserIds = accounts.filter(({ hasData }) => !hasData).map(({ userId }) => userId);
  await removeEndedSessions(services, [signedInUserId, ...emptyUserIds]);
}

/** Resolves with an EndedSession for each account that was deleted after its session ended. */
export async function fetchAccountDeletions(services, http) {
  const deletions = [];
  const endedSessions = await readEndedSessions(services);
  for (const { userId, refreshToken } of endedSessions.filter((session) => session.refreshToken)) {
    const reason = await requestTokenPair(http, refreshToken).catch((error) => error.code);
    if (reason === ACCOUNT_DELETED_CODE) {
      deletions.push({ userId, reason });
    }
  }
  return deletions;
}
