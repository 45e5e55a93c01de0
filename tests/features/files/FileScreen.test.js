import { act, screen } from '@testing-library/react-native';

import { DAY, EXPENSE, PAYMENT, renderFiles } from './support';
import { createTestServices } from '../../support/createTestServices';
import { buildAttachment } from '../../support/factories';
import { advanceTime, fillField, pressButton, selectRadio } from '../../support/interactions';
import { acceptUpload, serveDownload, stallUpload } from '../../support/transfers';

const RETRY_PERIOD_MS = 30_000;
const PDF_CONTENT = '%PDF-1.4';

async function goOnline(device) {
  await act(async () => device.setOnline(true));
  await advanceTime(RETRY_PERIOD_MS);
}

async function renderAttachedFile(mimeType = 'image/jpeg', options) {
  const app = await renderFiles('/files', [], options);
  await app.attachFiles([{ name: 'Voucher', mimeType }]);
  await pressButton(/^Voucher/);
  return { ...app, uploadFile: jest.spyOn(app.fileSystem, 'uploadFile') };
}

describe('FileScreen upload states', () => {
  test('shows the progress of an upload', async () => {
    const { device, uploadFile } = await renderAttachedFile();
    uploadFile.mockImplementation(stallUpload);

    await goOnline(device);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test("shows the server's reason for a rejected upload", async () => {
    const { device, uploadFile } = await renderAttachedFile();
    uploadFile.mockResolvedValue({ status: 413, body: '{"code":"storage_quota_exceeded"}' });

    await goOnline(device);

    expect(screen.getByText(/its 5 GB limit/)).toBeOnTheScreen();
  });

  test('shows the file as backed up after Retry succeeds', async () => {
    const { device, uploadFile } = await renderAttachedFile();
    uploadFile.mockResolvedValue({ status: 500, body: '' });
    await goOnline(device);
    uploadFile.mockImplementation(acceptUpload);

    await pressButton('Retry');

    expect(screen.getByText('Backed up')).toBeOnTheScreen();
  });

  test('shows the remote URL only under Details', async () => {
    const { device, uploadFile, listRecords } = await renderAttachedFile();
    uploadFile.mockImplementation(acceptUpload);
    await goOnline(device);
    const remoteUrl = `http://127.0.0.1:0/files/${listRecords('attachments')[0].id}`;
    expect(screen.queryByText(remoteUrl)).not.toBeOnTheScreen();

    await pressButton(/^Details/);

    expect(screen.getByText(remoteUrl)).toBeOnTheScreen();
  });

  test('shows a canceled upload with Retry', async () => {
    const { device, uploadFile } = await renderAttachedFile();
    uploadFile.mockImplementation(stallUpload);
    await goOnline(device);

    await pressButton('Cancel upload');

    expect(screen.root).toHaveTextContent(/Not backed up.*Canceled.*only on this device.*Retry/);
  });

  test('says that a local file is missing', async () => {
    const { device } = await renderAttachedFile();
    device.getStoredFiles().clear();
    serveDownload('', 404);

    await goOnline(device);

    expect(screen.getByText(/no longer on this device/)).toBeOnTheScreen();
  });
});

describe("FileScreen for another device's file", () => {
  async function renderRemoteFile() {
    const attachment = buildAttachment({ sizeBytes: PDF_CONTENT.length });
    serveDownload('', 404);
    return renderFiles(`/file/${attachment.id}`, [attachment]);
  }

  test('is unavailable offline', async () => {
    await renderRemoteFile();

    expect(screen.getByText('Unavailable offline')).toBeOnTheScreen();
  });

  test.each([
    { status: 404, title: 'Still on the other device' },
    { status: 200, title: 'That didn’t download' },
    { status: 500, title: 'That didn’t download' },
  ])('shows "$title" for status $status', async ({ status, title }) => {
    const { device } = await renderRemoteFile();
    serveDownload('<html>', status);

    await goOnline(device);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('downloads without a tap once its upload has finished', async () => {
    const { device } = await renderRemoteFile();
    await goOnline(device);
    serveDownload(PDF_CONTENT);

    await advanceTime(2 * RETRY_PERIOD_MS);

    expect(screen.getByRole('button', { name: 'Open PDF' })).toBeEnabled();
  });
});

test("FileScreen shows a deleted shoot's file as unlinked", async () => {
  const attachment = buildAttachment({ shootId: DAY.shoot.id });
  const { client } = await renderFiles(`/file/${attachment.id}`, [attachment]);

  await act(() => client.actions.deleteShoot(DAY.shoot.id));

  expect(screen.getByRole('button', { name: /^Link to a shoot/ })).toBeOnTheScreen();
});

describe('FileScreen actions', () => {
  test('opens a photo full screen', async () => {
    await renderAttachedFile();

    await pressButton('View full screen');

    expect(await screen.findByLabelText('Voucher')).toBeOnTheScreen();
  });

  test('shows a PDF in the app', async () => {
    await renderAttachedFile('application/pdf');

    await pressButton('Open PDF');

    expect(screen.getByLabelText('Voucher')).toHaveProp('uri', expect.stringMatching(/^file:/));
  });

  test('opens a PDF in another app, under its name, without a PdfView', async () => {
    const services = createTestServices({ PdfView: null });
    const { device } = await renderAttachedFile('application/pdf', { services });

    await pressButton('Open PDF');

    expect(device.getState().openedFiles).toEqual([
      { name: 'Voucher.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('shares a file under its name', async () => {
    const { device } = await renderAttachedFile();

    await pressButton(/^Share/);

    expect(device.getSharedFiles()).toMatchObject([
      { name: 'Voucher.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  test.each([
    { fields: { paymentId: PAYMENT.id }, name: /^Check · Marq/, path: `/payment/${PAYMENT.id}` },
    { fields: { expenseId: EXPENSE.id }, name: /^Expense/, path: `/expense/${EXPENSE.id}/edit` },
  ])('opens the owner in the row $name', async ({ fields, name, path }) => {
    const attachment = buildAttachment(fields);
    const { getPathname } = await renderFiles(`/file/${attachment.id}`, [attachment]);

    await pressButton(name);

    expect(getPathname()).toBe(path);
  });

  test('links a stub to a check', async () => {
    const stub = buildAttachment({ kind: 'pay_stub' });
    const { listRecords } = await renderFiles(`/file/${stub.id}`, [stub]);

    await pressButton(/^Link to a check/);
    await pressButton(/^Marquee Payroll/);

    expect(listRecords('attachments')).toMatchObject([{ paymentId: PAYMENT.id }]);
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

    expect(listRecords('attachments')).toMatchObject([{ shootId: DAY.shoot.id }]);
  });

  test('returns to the list after a confirmed deletion', async () => {
    await renderAttachedFile();

    await pressButton('Delete file');
    await pressButton('Delete');

    expect(screen.getByText('No files yet')).toBeOnTheScreen();
  });
});
