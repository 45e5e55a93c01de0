import { createOnlineClient } from './support';
import { selectLocalFiles, selectUploadState } from '../../src/store/selectors';
import { flushPromises } from '../support/clock';
import { buildHttpError } from '../support/createFakeApi';
import { createTestClient, startTestClient } from '../support/createTestClient';
import { buildAttachment } from '../support/factories';

const HOUR_MS = 3_600_000;
const SERVER_ERROR = { status: 500, body: 'Internal Server Error' };

async function attachPhoto({ sync, services }, overrides) {
  const pickedFile = { ...services.device.createPickedFile(), ...overrides };
  const attachment = await sync.attachFile(pickedFile, { kind: 'photo' });
  await flushPromises();
  return attachment.id;
}

function getLocalFile({ store }, fileId) {
  return selectLocalFiles(store.getState())[fileId];
}

describe('attachFile', () => {
  test.each([
    { code: 'file_too_large', file: { sizeBytes: 25_000_001 } },
    { code: 'unsupported_file_type', file: { mimeType: 'text/html' } },
  ])('rejects $file with $code', async ({ code, file }) => {
    await expect(attachPhoto(await createTestClient(), file)).rejects.toMatchObject({ code });
  });

  test('rejects a file beyond 5 GB an account', async () => {
    const attachments = Array.from({ length: 200 }, () =>
      buildAttachment({ sizeBytes: 25_000_000 }),
    );
    const client = await createTestClient({ records: { attachments } });

    await expect(attachPhoto(client)).rejects.toMatchObject({ code: 'storage_quota_exceeded' });
  });

  test('leaves no file when the record cannot be stored', async () => {
    const client = await createTestClient();
    jest.spyOn(client.services.storage, 'setMany').mockRejectedValue(new Error('disk is full'));

    await expect(attachPhoto(client)).rejects.toMatchObject({ name: 'StorageWriteError' });

    expect(client.services.device.getStoredFiles().size).toBe(0);
  });
});

describe('createUploadQueue', () => {
  async function startUnfinishedUpload() {
    const client = await createOnlineClient();
    client.uploadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));
    return { ...client, fileId: await attachPhoto(client) };
  }

  async function createFailedUpload() {
    const client = await createOnlineClient();
    client.uploadFile
      .mockResolvedValueOnce(SERVER_ERROR)
      .mockRejectedValueOnce(new Error('connection reset'))
      .mockResolvedValueOnce(SERVER_ERROR);
    const fileId = await attachPhoto(client);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    return { client, fileId };
  }

  test('reports uploading with its progress', async () => {
    const { store, fileId } = await startUnfinishedUpload();

    expect(selectUploadState(store.getState(), fileId)).toBe('uploading');
    expect(store.getState().uploadProgress[fileId]).toBe(0.4);
  });

  test('resumes an interrupted upload as pending', async () => {
    const { services, stop, fileId } = await startUnfinishedUpload();
    await stop();
    services.device.setOnline(false);

    const { store } = await startTestClient(services);

    expect(selectUploadState(store.getState(), fileId)).toBe('pending');
  });

  test('fails after three attempts', async () => {
    const { client, fileId } = await createFailedUpload();

    expect(getLocalFile(client, fileId).uploadState).toBe('failed');
    expect(client.uploadFile).toHaveBeenCalledTimes(3);
  });

  test('uploads a failed file on retryUpload', async () => {
    const { client, fileId } = await createFailedUpload();

    await client.sync.retryUpload(fileId);
    await flushPromises();

    expect(getLocalFile(client, fileId).uploadState).toBe('done');
  });

  test('fails at once with the code of a 415', async () => {
    const client = await createOnlineClient();
    client.uploadFile.mockResolvedValue({ status: 415, body: '{"code":"unsupported_file_type"}' });

    const fileId = await attachPhoto(client);

    expect(getLocalFile(client, fileId)).toMatchObject({
      uploadState: 'failed',
      errorCode: 'unsupported_file_type',
    });
  });

  test('uses no attempt on a connection that does not reach the server', async () => {
    const client = await createOnlineClient();
    client.uploadFile.mockRejectedValue(new Error('timeout'));
    delete client.routes['GET /health'];

    const fileId = await attachPhoto(client);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getLocalFile(client, fileId)).toMatchObject({ uploadState: 'pending', attemptCount: 0 });
  });

  test('uses no attempt while a proxy answers every request 502', async () => {
    const client = await createOnlineClient();
    client.uploadFile.mockResolvedValue({ status: 502, body: '<html>' });
    client.routes['GET /health'].mockRejectedValue(buildHttpError(502, '<html>'));

    const fileId = await attachPhoto(client);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getLocalFile(client, fileId)).toMatchObject({ uploadState: 'pending', attemptCount: 0 });
  });

  test('does not upload a file that was deleted offline', async () => {
    const client = await createOnlineClient();
    client.services.device.setOnline(false);
    await client.actions.deleteRecord('attachments', await attachPhoto(client));

    client.services.device.setOnline(true);
    await flushPromises();

    expect(client.uploadFile).not.toHaveBeenCalled();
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
  const attachment = buildAttachment();

  test('shares one transfer between concurrent calls', async () => {
    const { sync, services } = await createOnlineClient({ attachments: [attachment] });
    const download = jest
      .spyOn(services.fileSystem, 'downloadFile')
      .mockResolvedValue({ status: 404 });

    await Promise.all([sync.downloadFile(attachment.id), sync.downloadFile(attachment.id)]);

    expect(download).toHaveBeenCalledTimes(1);
  });

  test('leaves no file when it ends after sign-out', async () => {
    const { auth, sync, services } = await createOnlineClient({ attachments: [attachment] });
    jest.spyOn(services.fileSystem, 'downloadFile').mockImplementation(async ({ path }) => {
      await auth.signOut();
      await services.fileSystem.importFile(services.device.createPickedFile().uri, path);
      return { status: 200 };
    });

    await expect(sync.downloadFile(attachment.id)).rejects.toThrow('closed store');

    expect(services.device.getStoredFiles().size).toBe(0);
  });
});
