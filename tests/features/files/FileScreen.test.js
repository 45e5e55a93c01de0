import { act, screen } from '@testing-library/react-native';

import { renderFiles, SHOOT_ROW } from './support';
import { buildAttachment } from '../../support/factories';
import { advanceTime, fillField, pressButton, selectRadio } from '../../support/interactions';

const RETRY_PERIOD_MS = 30_000;
const UPLOAD_SUCCESS = { status: 200, body: JSON.stringify(buildAttachment()) };

async function goOnline(device) {
  await act(async () => device.setOnline(true));
  await advanceTime(RETRY_PERIOD_MS);
}

async function renderAttachedFile(mimeType = 'image/jpeg') {
  const app = await renderFiles('/files');
  await app.attachFiles([{ name: 'Voucher', mimeType }]);
  await pressButton(/^Voucher/);
  return { ...app, uploadFile: jest.spyOn(app.fileSystem, 'uploadFile') };
}

describe('FileScreen upload states', () => {
  test('shows the progress of an upload', async () => {
    const { device, uploadFile } = await renderAttachedFile();
    uploadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));

    await goOnline(device);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test("shows the server's reason for a refusal", async () => {
    const { device, uploadFile } = await renderAttachedFile();
    uploadFile.mockResolvedValue({ status: 413, body: '{"code":"storage_quota_exceeded"}' });

    await goOnline(device);

    expect(screen.getByText(/its 5 GB limit/)).toBeOnTheScreen();
  });

  test('shows the remote URL after Retry succeeds', async () => {
    const { device, uploadFile, listRecords } = await renderAttachedFile();
    uploadFile.mockResolvedValue({ status: 500, body: '' });
    await goOnline(device);
    uploadFile.mockResolvedValue(UPLOAD_SUCCESS);

    await pressButton('Retry');

    expect(
      await screen.findByText(new RegExp(listRecords('attachments')[0].remoteUrl)),
    ).toBeOnTheScreen();
  });
});

describe("FileScreen for another device's file", () => {
  async function renderRemoteFile() {
    const attachment = buildAttachment();
    const app = await renderFiles(`/file/${attachment.id}`, [attachment]);
    const downloadFile = jest.spyOn(app.fileSystem, 'downloadFile');
    return { ...app, downloadFile: downloadFile.mockResolvedValue({ status: 404 }) };
  }

  test('is unavailable offline', async () => {
    await renderRemoteFile();

    expect(screen.getByText('Unavailable offline')).toBeOnTheScreen();
  });

  test.each([
    { status: 404, title: 'Still on the other device' },
    { status: 500, title: 'That didn’t download' },
  ])('shows "$title" for status $status', async ({ status, title }) => {
    const { device, downloadFile } = await renderRemoteFile();
    downloadFile.mockResolvedValue({ status });

    await goOnline(device);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('downloads without a tap once its upload has finished', async () => {
    const { device, downloadFile, fileSystem } = await renderRemoteFile();
    await goOnline(device);
    downloadFile.mockImplementation(async ({ path }) => {
      await fileSystem.importFile(device.createPickedFile().uri, path);
      return { status: 200 };
    });

    await advanceTime(2 * RETRY_PERIOD_MS);

    expect(screen.getByRole('button', { name: 'Open PDF' })).toBeEnabled();
  });
});

test("FileScreen shows a deleted shoot's file as unlinked", async () => {
  const attachment = buildAttachment({ shootId: SHOOT_ROW.shoot.id });
  const { client } = await renderFiles(`/file/${attachment.id}`, [attachment]);

  await act(() => client.actions.deleteShoot(SHOOT_ROW.shoot.id));

  expect(screen.getByRole('button', { name: /^Link to a shoot/ })).toBeOnTheScreen();
});

describe('FileScreen actions', () => {
  test('opens a photo full screen', async () => {
    await renderAttachedFile();

    await pressButton('View full screen');

    expect(await screen.findByLabelText('Voucher')).toBeOnTheScreen();
  });

  test('opens a PDF in the system viewer', async () => {
    const { device } = await renderAttachedFile('application/pdf');

    await pressButton('Open PDF');

    expect(device.getState().openedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  test('saves a new name and kind', async () => {
    const { listRecords } = await renderAttachedFile();

    await pressButton('Edit file');
    await fillField('Name', ' Day 3 ');
    await selectRadio('Call sheet');
    await pressButton('Save');

    expect(listRecords('attachments')).toMatchObject([{ name: 'Day 3', kind: 'call_sheet' }]);
  });

  test('links the file to a shoot', async () => {
    const { listRecords } = await renderAttachedFile();

    await pressButton(/^Link to a shoot/);
    await pressButton(/Harbor Lights/);

    expect(listRecords('attachments')).toMatchObject([{ shootId: SHOOT_ROW.shoot.id }]);
  });

  test('returns to the list after a confirmed deletion', async () => {
    await renderAttachedFile();

    await pressButton('Delete file');
    await pressButton('Delete');

    expect(screen.getByText('No files yet')).toBeOnTheScreen();
  });
});
