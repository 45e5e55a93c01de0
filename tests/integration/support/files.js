import { randomBytes } from 'node:crypto';

import { waitUntil } from '../../../dev/backend/waitUntil';
import { selectUploadState } from '../../../src/store/selectors';
import { locateFile } from '../../../src/sync/filePaths';

export const JPEG_BYTES = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(200_000)]);

export function pickPhoto(device, content = JPEG_BYTES) {
  return device.services.device.createPickedFile({ content });
}

export async function attachPhoto(device, content) {
  const attachment = await device.sync.attachFile(pickPhoto(device, content), { kind: 'photo' });
  return attachment.id;
}

export function waitForUploadState(device, fileId, uploadState) {
  return waitUntil(
    () => selectUploadState(device.getState(), fileId) === uploadState,
    `uploadState=${uploadState}`,
  );
}

/** Downloads a file to `device` and returns whether its bytes equal `JPEG_BYTES`. */
export async function verifyDownload(device, fileId) {
  await device.sync.downloadFile(fileId);
  const blob = device.services.device.getStoredFiles().get(locateFile(device.store, fileId).path);
  return JPEG_BYTES.equals(Buffer.from(await blob.arrayBuffer()));
}
