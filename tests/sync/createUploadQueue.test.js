import { attachPhoto, createOnlineClient } from './support';
import { selectLocalFiles, selectUploadState } from '../../src/store/selectors';
import { flushPromises } from '../support/clock';
import { buildHttpError } from '../support/createFakeApi';
import { startTestClient } from '../support/createTestClient';
import { acceptUpload, stallUpload } from '../support/transfers';

const HOUR_MS = 3_600_000;
const SERVER_ERROR = { status: 500, body: 'Internal Server Error' };

function getLocalFile({ store }, fileId) {
  return selectLocalFiles(store.getState())[fileId];
}

function getUploadState({ store }, fileId) {
  return selectUploadState(store.getState(), fileId);
}

describe('createUploadQueue with a stalled upload', () => {
  async function startStalledUpload() {
    const client = await createOnlineClient();
    client.uploadFile.mockImplementationOnce(stallUpload);
    const fileId = await attachPhoto(client);
    return { client, fileId, request: client.uploadFile.mock.lastCall[0] };
  }

  test('reports its progress', async () => {
    const { client, fileId } = await startStalledUpload();

    expect(client.store.getState().uploadProgress).toEqual({ [fileId]: 0.4 });
  });

  test('resumes it as pending after a restart', async () => {
    const { client, fileId } = await startStalledUpload();
    await client.stopClient();
    client.services.device.setOnline(false);

    const restartedClient = await startTestClient(client.services);

    expect(getUploadState(restartedClient, fileId)).toBe('pending');
  });

  test('uploads a file that is attached later', async () => {
    const { client } = await startStalledUpload();

    const nextFileId = await attachPhoto(client);

    expect(getUploadState(client, nextFileId)).toBe('done');
  });

  test('runs at most two uploads', async () => {
    const { client } = await startStalledUpload();
    client.uploadFile.mockImplementationOnce(stallUpload);
    await attachPhoto(client);

    const thirdFileId = await attachPhoto(client);

    expect(getUploadState(client, thirdFileId)).toBe('pending');
  });

  test('sends it again after 60 seconds without progress', async () => {
    const { client, fileId } = await startStalledUpload();

    await jest.advanceTimersByTimeAsync(61_000);

    expect(getUploadState(client, fileId)).toBe('done');
  });

  test('restarts the timeout on progress', async () => {
    const { request } = await startStalledUpload();
    await jest.advanceTimersByTimeAsync(50_000);

    request.onProgress(0.5);
    await jest.advanceTimersByTimeAsync(50_000);

    expect(request.signal.aborted).toBe(false);
  });

  test('lets syncNow finish', async () => {
    const { client } = await startStalledUpload();

    await expect(client.sync.syncNow()).resolves.toBe(true);
  });

  test.each([
    { cause: 'cancelUpload', endUpload: ({ sync }, id) => sync.cancelUpload(id) },
    { cause: 'deletion', endUpload: ({ actions }, id) => actions.deleteRecord('attachments', id) },
  ])('aborts it on $cause', async ({ endUpload }) => {
    const { client, fileId, request } = await startStalledUpload();

    await endUpload(client, fileId);

    expect(request.signal.aborted).toBe(true);
  });

  test('does not retry it after cancelUpload', async () => {
    const { client, fileId } = await startStalledUpload();

    await client.sync.cancelUpload(fileId);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getLocalFile(client, fileId)).toMatchObject({
      uploadState: 'failed',
      errorCode: 'canceled',
    });
  });
});

describe('createUploadQueue', () => {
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

  async function uploadAsHeic() {
    const client = await createOnlineClient();
    client.uploadFile.mockImplementation((request) =>
      acceptUpload({ ...request, mimeType: 'image/heic' }),
    );
    return { client, fileId: await attachPhoto(client) };
  }

  test('fails after three attempts', async () => {
    const { client, fileId } = await createFailedUpload();

    expect(getLocalFile(client, fileId)).toMatchObject({ uploadState: 'failed', attemptCount: 3 });
  });

  test.each(['retryUpload', 'backUpNow'])('uploads a failed file on %s', async (operationName) => {
    const { client, fileId } = await createFailedUpload();

    await client.sync[operationName](fileId);
    await flushPromises();

    expect(getUploadState(client, fileId)).toBe('done');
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

  test('fails at once with file_missing when the local copy is gone', async () => {
    const client = await createOnlineClient();
    client.services.device.setOnline(false);
    const fileId = await attachPhoto(client);
    client.services.device.getStoredFiles().clear();

    client.services.device.setOnline(true);
    await flushPromises();

    expect(getLocalFile(client, fileId)).toMatchObject({
      uploadState: 'failed',
      errorCode: 'file_missing',
    });
  });

  test.each([429, 503, 507])('uploads a file after an hour of status %i', async (status) => {
    const client = await createOnlineClient();
    client.uploadFile.mockResolvedValue({ status, body: '' });
    const fileId = await attachPhoto(client);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    client.uploadFile.mockImplementation(acceptUpload);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getUploadState(client, fileId)).toBe('done');
  });

  test('does not retry before Retry-After', async () => {
    const client = await createOnlineClient();
    client.uploadFile.mockResolvedValueOnce({ status: 429, headers: { 'retry-after': '120' } });

    const fileId = await attachPhoto(client);
    await jest.advanceTimersByTimeAsync(119_000);

    expect(getUploadState(client, fileId)).toBe('pending');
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

  test('does not upload an invalid copy after a server restore', async () => {
    const client = await createOnlineClient();
    await attachPhoto(client);
    const storedFiles = client.services.device.getStoredFiles();
    const [invalidPath] = storedFiles.keys();
    storedFiles.set(invalidPath, new Blob(['<html>']));
    const validFileId = await attachPhoto(client);
    client.uploadFile.mockClear();
    client.routes['GET /sync'].mockRejectedValueOnce(
      buildHttpError(409, { code: 'sync_epoch_changed' }),
    );

    await client.sync.syncNow();
    await flushPromises();

    expect(client.uploadFile.mock.calls.map(([{ fields }]) => fields.id)).toEqual([validFileId]);
  });

  test('stores the type that the server detects', async () => {
    const { client } = await uploadAsHeic();

    expect(client.listRecords('attachments')).toMatchObject([{ mimeType: 'image/heic' }]);
  });

  test('finds the local copy after its type has changed', async () => {
    const { client, fileId } = await uploadAsHeic();

    expect(await client.sync.getLocalUri(fileId)).toMatch(/^file:/);
  });
});
