import { attachPhoto, createOnlineClient } from './support';
import { locateFile } from '../../src/sync/filePaths';
import { flushPromises } from '../support/clock';
import { createTestClient } from '../support/createTestClient';
import { buildAttachment } from '../support/factories';
import { serveDownload } from '../support/transfers';

const HEIC_CONTENT = '\0\0\0\x18ftypheic';
const PDF_CONTENT = '%PDF-1.4 day';
const PORTAL_PAGE = '<html>Wi-Fi?';
const CONTENT_BYTES = 12;

describe('attachFile', () => {
  test.each([
    { code: 'empty_file', content: '' },
    { code: 'file_too_large', content: new Uint8Array(25_000_001) },
    { code: 'unsupported_file_type', content: 'Text named as a photo' },
  ])('rejects with $code', async ({ code, content }) => {
    await expect(attachPhoto(await createTestClient(), { content })).rejects.toMatchObject({
      code,
    });
  });

  test('rejects a file beyond 5 GB an account', async () => {
    const attachments = Array.from({ length: 200 }, () =>
      buildAttachment({ sizeBytes: 25_000_000 }),
    );
    const client = await createTestClient({ records: { attachments } });

    await expect(attachPhoto(client)).rejects.toMatchObject({ code: 'storage_quota_exceeded' });
  });

  test.each([
    { mimeType: 'image/jpeg', content: HEIC_CONTENT, expected: { mimeType: 'image/heic' } },
    { mimeType: 'application/octet-stream', content: PDF_CONTENT, expected: { kind: 'pdf' } },
  ])('stores $expected despite the label $mimeType', async ({ expected, ...file }) => {
    const client = await createTestClient();

    await attachPhoto(client, file);

    expect(client.listRecords('attachments')).toMatchObject([expected]);
  });

  test('leaves no file when the record cannot be stored', async () => {
    const client = await createTestClient();
    jest.spyOn(client.services.storage, 'setMany').mockRejectedValue(new Error('disk is full'));

    await expect(attachPhoto(client)).rejects.toMatchObject({ name: 'StorageWriteError' });

    expect(client.services.device.getStoredFiles().size).toBe(0);
  });
});

test('setProfilePhoto removes the replaced photo from the device', async () => {
  const { sync, services } = await createOnlineClient();
  await sync.setProfilePhoto(services.device.createPickedFile({ name: 'old.jpg' }));

  await sync.setProfilePhoto(services.device.createPickedFile({ name: 'new.jpg' }));
  await flushPromises();

  const storedFiles = [...services.device.getStoredFiles().values()];
  expect(storedFiles.map((file) => file.name)).toEqual(['new.jpg']);
});

describe('downloadFile', () => {
  const attachment = buildAttachment({ sizeBytes: CONTENT_BYTES });
  const { id: photoId, remoteUrl: photoUrl } = buildAttachment();

  async function createDownloadClient() {
    const client = await createTestClient({
      records: { attachments: [attachment] },
      profile: { photoUrl },
    });
    return { ...client, storedFiles: client.services.device.getStoredFiles() };
  }

  test.each([
    { response: 'HTML of the expected size', fileId: attachment.id, content: PORTAL_PAGE },
    { response: 'a truncated PDF', fileId: attachment.id, content: '%PDF-1.4' },
    { response: 'HTML as the profile photo', fileId: photoId, content: PORTAL_PAGE },
  ])('does not store $response', async ({ fileId, content }) => {
    const { sync, storedFiles } = await createDownloadClient();
    serveDownload(content);

    await expect(sync.downloadFile(fileId)).rejects.toMatchObject({ code: 'network' });

    expect(storedFiles.size).toBe(0);
  });

  test.each([
    { owner: 'an attachment', fileId: attachment.id, content: PDF_CONTENT },
    { owner: 'the profile photo', fileId: photoId, content: HEIC_CONTENT },
  ])('replaces HTML that is already stored for $owner', async ({ fileId, content }) => {
    const { actions, store, sync, storedFiles } = await createDownloadClient();
    const { path } = locateFile(store, fileId);
    storedFiles.set(path, new Blob([PORTAL_PAGE]));
    await actions.setDeviceValue('files', fileId, { uploadState: 'done' });
    serveDownload(content);

    await sync.downloadFile(fileId);

    expect(await storedFiles.get(path).text()).toBe(content);
  });

  test('corrects the type of a mislabeled attachment', async () => {
    const { sync, listRecords } = await createDownloadClient();
    serveDownload(HEIC_CONTENT);

    await sync.downloadFile(attachment.id);

    expect(listRecords('attachments')).toMatchObject([{ mimeType: 'image/heic' }]);
  });

  test('shares one transfer between concurrent calls', async () => {
    const { sync } = await createDownloadClient();
    const fetchMock = serveDownload(PDF_CONTENT);

    await Promise.all([sync.downloadFile(attachment.id), sync.downloadFile(attachment.id)]);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  test('leaves no file when it ends after sign-out', async () => {
    const { auth, sync, services, storedFiles } = await createDownloadClient();
    jest.spyOn(services.fileSystem, 'downloadFile').mockImplementation(async ({ path }) => {
      await auth.signOut();
      storedFiles.set(path, new Blob([PDF_CONTENT]));
      return { status: 200 };
    });

    await expect(sync.downloadFile(attachment.id)).rejects.toThrow('closed store');

    expect(storedFiles.size).toBe(0);
  });
});
