import { attachPhoto, pickPhoto, verifyDownload, waitForUploadState } from './support/files';
import { setUpBackend } from './support/setUpBackend';
import { waitUntil } from '../../dev/backend/waitUntil';
import { selectLocalFiles, selectProfilePhotoId } from '../../src/store/selectors';
import { stallUpload } from '../support/transfers';

const { createSignedInDevice, createDevicePair } = setUpBackend();

test('a file attached offline is uploaded unchanged after a restart', async () => {
  const [phone, tablet] = await createDevicePair();
  phone.setOnline(false);
  const fileId = await attachPhoto(phone);
  await phone.restart();

  phone.setOnline(true);
  await waitForUploadState(phone, fileId, 'done');

  await waitUntil(() => tablet.getState().attachments[fileId], 'the attachment');
  expect(await verifyDownload(tablet, fileId)).toBe(true);
});

test('an upload whose response is lost succeeds when it is sent again', async () => {
  const phone = await createSignedInDevice();
  const { uploadFile } = phone.services.fileSystem;
  jest.spyOn(phone.services.fileSystem, 'uploadFile').mockImplementationOnce(async (options) => {
    await uploadFile(options);
    throw new Error('connection reset');
  });

  const fileId = await attachPhoto(phone);

  await waitForUploadState(phone, fileId, 'done');
  expect(selectLocalFiles(phone.getState())[fileId].attemptCount).toBe(1);
});

test('downloadFile resolves with null while the file is still on the other device', async () => {
  const [phone, tablet] = await createDevicePair();
  jest.spyOn(phone.services.fileSystem, 'uploadFile').mockImplementation(stallUpload);
  const fileId = await attachPhoto(phone);
  await waitUntil(() => tablet.getState().attachments[fileId], 'the attachment');

  expect(await tablet.sync.downloadFile(fileId)).toBeNull();
});

test("downloadFile resolves with null for another user's file", async () => {
  const [phone, otherPhone] = await Promise.all([createSignedInDevice(), createSignedInDevice()]);
  const fileId = await attachPhoto(phone);
  await waitForUploadState(phone, fileId, 'done');

  expect(await otherPhone.sync.downloadFile(fileId)).toBeNull();
});

test('a file deleted offline is removed from the device and the server later', async () => {
  const [phone, tablet] = await createDevicePair();
  const fileId = await attachPhoto(phone);
  await waitForUploadState(phone, fileId, 'done');
  phone.setOnline(false);
  await phone.actions.deleteRecord('attachments', fileId);
  await phone.restart();

  phone.setOnline(true);
  await waitForUploadState(phone, fileId, null);

  expect(await phone.sync.getLocalUri(fileId)).toBeNull();
  expect(await tablet.sync.downloadFile(fileId)).toBeNull();
});

test('a HEIC file that the picker labels JPEG is HEIC on a second device', async () => {
  const [phone, tablet] = await createDevicePair();

  const fileId = await attachPhoto(phone, '\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await waitForUploadState(phone, fileId, 'done');

  const attachment = await waitUntil(() => tablet.getState().attachments[fileId], 'the attachment');
  expect(attachment.mimeType).toBe('image/heic');
});

test('the profile photo reaches a second device', async () => {
  const [phone, tablet] = await createDevicePair();

  await phone.sync.setProfilePhoto(pickPhoto(phone));

  const fileId = await waitUntil(() => selectProfilePhotoId(tablet.getState()), 'photoUrl');
  await waitForUploadState(phone, fileId, 'done');
  expect(await verifyDownload(tablet, fileId)).toBe(true);
});
