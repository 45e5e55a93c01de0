import { buildRemoteUrl } from '../../api/createFileApi';
import { MS_PER_DAY } from '../../domain/dates';
import { buildUniqueFileName, resolveAttachmentKind } from '../../domain/files';
import { selectLocalFiles } from '../selectors';
import { LOCAL_FILES, PENDING_FILE } from '../state';

// Screens use the file operations of `useSync()`, which also copy and transfer the file itself.

/** Creates an attachment. A name that was used in the last 24 hours gets a number. */
export function queueAttachment(transaction, fields) {
  const recentNames = Object.values(transaction.state.attachments)
    .filter(({ createdAt }) => transaction.now - Date.parse(createdAt) < MS_PER_DAY)
    .map(({ name }) => name);
  transaction.setDeviceValue(LOCAL_FILES, fields.id, PENDING_FILE);
  return transaction.saveRecord('attachments', {
    ...fields,
    kind: resolveAttachmentKind(fields.kind, fields),
    name: buildUniqueFileName(fields.name, recentNames),
    remoteUrl: buildRemoteUrl(fields.id),
    createdAt: new Date(transaction.now).toISOString(),
  });
}

export function queueProfilePhoto(transaction, fileId) {
  transaction.setDeviceValue(LOCAL_FILES, fileId, { ...PENDING_FILE, isProfilePhoto: true });
  return transaction.updateRecord('profiles', transaction.state.userId, {
    photoUrl: buildRemoteUrl(fileId),
  });
}

function updateLocalFile(transaction, fileId, changes) {
  const localFile = selectLocalFiles(transaction.state)[fileId];
  transaction.setDeviceValue(LOCAL_FILES, fileId, { ...PENDING_FILE, ...localFile, ...changes });
}

/** Applies `changes` unless the upload has meanwhile finished or been canceled. */
export function updatePendingFile(transaction, fileId, changes) {
  if (selectLocalFiles(transaction.state)[fileId]?.uploadState === 'pending') {
    updateLocalFile(transaction, fileId, changes);
  }
}

/** Records that the device and the server both hold a file whose content is of `mimeType`. */
export function completeFileTransfer(transaction, fileId, { mimeType, ...localFields }) {
  updateLocalFile(transaction, fileId, { ...localFields, uploadState: 'done', errorCode: null });
  if (transaction.getRecord('attachments', fileId)) {
    transaction.updateRecord('attachments', fileId, { mimeType });
  }
}

export function requeueLocalFiles(transaction, fileIds) {
  const localFiles = selectLocalFiles(transaction.state);
  for (const fileId of fileIds) {
    transaction.setDeviceValue(LOCAL_FILES, fileId, { ...localFiles[fileId], ...PENDING_FILE });
  }
}
