import { buildRemoteUrl } from '../../api/createFileApi';
import { selectLocalFiles } from '../selectors';
import { PENDING_FILE } from '../state';

// Screens use the file operations of `useSync()`, which also copy and transfer the file itself.

export function queueAttachment(transaction, fields) {
  transaction.setDeviceValue('files', fields.id, PENDING_FILE);
  return transaction.saveRecord('attachments', {
    ...fields,
    remoteUrl: buildRemoteUrl(fields.id),
    createdAt: new Date(transaction.now).toISOString(),
  });
}

export function queueProfilePhoto(transaction, fileId) {
  transaction.setDeviceValue('files', fileId, { ...PENDING_FILE, isProfilePhoto: true });
  return transaction.updateRecord('profiles', transaction.state.userId, {
    photoUrl: buildRemoteUrl(fileId),
  });
}

export function updateLocalFile(transaction, fileId, changes) {
  const localFile = selectLocalFiles(transaction.state)[fileId];
  transaction.setDeviceValue('files', fileId, { ...PENDING_FILE, ...localFile, ...changes });
}

export function requeueLocalFiles(transaction) {
  for (const fileId of Object.keys(selectLocalFiles(transaction.state))) {
    updateLocalFile(transaction, fileId, PENDING_FILE);
  }
}
