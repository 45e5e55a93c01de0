import { screen } from '@testing-library/react-native';

import { DAY, EXPENSE, PAYMENT, renderFiles } from './support';
import { buildAttachment } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

const CALL_SHEET = buildAttachment({ name: 'Day 12.pdf', shootId: DAY.shoot.id });
const RECEIPT = buildAttachment({ name: 'Parking.png', kind: 'receipt', mimeType: 'image/png' });
const STUB = buildAttachment({ name: 'IMG_7.png', kind: 'pay_stub', paymentId: PAYMENT.id });
const SHOOT_CAMERA = { buttonName: 'Add a photo or file', sourceName: 'Take a photo' };

function listFileNames() {
  return screen.queryAllByText(/\.(pdf|png)$/).map((text) => text.props.children);
}

describe('FilesScreen', () => {
  test.each([
    { filter: 'Receipts', expectedNames: ['Parking.png'] },
    { filter: 'PDFs', expectedNames: ['Day 12.pdf'] },
    { filter: 'Other', expectedNames: [] },
  ])('shows $expectedNames for the filter $filter', async ({ filter, expectedNames }) => {
    await renderFiles('/files', [CALL_SHEET, RECEIPT]);

    await selectRadio(filter);

    expect(listFileNames()).toEqual(expectedNames);
  });

  test.each([
    { field: 'production', query: 'harbor', expectedName: 'Day 12.pdf' },
    { field: 'kind', query: 'call sheet', expectedName: 'Day 12.pdf' },
    { field: 'kind in the plural', query: 'receipts', expectedName: 'Parking.png' },
    { field: 'check', query: 'marquee', expectedName: 'IMG_7.png' },
  ])('finds a file by its $field', async ({ query, expectedName }) => {
    await renderFiles('/files', [CALL_SHEET, RECEIPT, STUB]);

    await fillField('Search files', query);

    expect(listFileNames()).toEqual([expectedName]);
  });

  test.each([
    { attachment: STUB, caption: /Check · Marquee Payroll/ },
    { attachment: { ...RECEIPT, expenseId: EXPENSE.id }, caption: /Expense · Travel/ },
  ])('names the owner of a $attachment.kind', async ({ attachment, caption }) => {
    await renderFiles('/files', [attachment]);

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  test('shows the end of a long name', async () => {
    const name = 'HARBOR_LIGHTS_S02_E204_CALL_SHEET_REVISED_DAY_13.pdf';

    await renderFiles('/files', [buildAttachment({ name })]);

    expect(listFileNames()).toEqual(['HARBOR_LIGHTS_S02…REVISED_DAY_13.pdf']);
  });
});

describe('AttachSheet', () => {
  test('shows a file that was attached offline as pending', async () => {
    const { attachFiles } = await renderFiles('/files');

    await attachFiles([{ name: 'Voucher.jpg' }]);

    expect(screen.getByRole('button', { name: /^Voucher/ })).toHaveTextContent(/Pending/);
  });

  test('links a camera photo to the wrapped shoot and names it by kind and date', async () => {
    const shootId = DAY.shoot.id;
    const { attachFiles, listRecords } = await renderFiles(`/shoot/${shootId}`);

    await attachFiles([{ name: '7F3A.jpg' }], SHOOT_CAMERA);

    expect(listRecords('attachments')).toMatchObject([{ shootId, name: 'Voucher, Jan 19' }]);
  });

  test('keeps the kind and numbers the names of three pages', async () => {
    const { attachFiles, listRecords } = await renderFiles(`/shoot/${DAY.shoot.id}`);

    await attachFiles([{}], SHOOT_CAMERA);
    await attachFiles([{}], SHOOT_CAMERA);
    await attachFiles([{}], SHOOT_CAMERA);

    expect(listRecords('attachments')).toMatchObject([
      { kind: 'voucher', name: 'Voucher, Jan 19' },
      { kind: 'voucher', name: 'Voucher, Jan 19 (2)' },
      { kind: 'voucher', name: 'Voucher, Jan 19 (3)' },
    ]);
  });

  test('rejects an empty file', async () => {
    const { attachFiles } = await renderFiles('/files');

    await attachFiles([{ name: 'Scan.jpg', content: '' }]);

    expect(screen.root).toHaveTextContent(/Scan\.jpg wasn’t added.*It’s empty/);
  });

  test('names the size limit for a file over 25 MB', async () => {
    const { attachFiles } = await renderFiles('/files');

    await attachFiles([{ name: 'Scan.jpg', content: 'x'.repeat(25_000_001) }]);

    expect(screen.root).toHaveTextContent(/Scan\.jpg wasn’t added.*25 MB a file/);
  });

  test('names the account limit when 5 GB are stored', async () => {
    const attachments = Array.from({ length: 200 }, () =>
      buildAttachment({ sizeBytes: 25_000_000 }),
    );
    const { attachFiles } = await renderFiles(`/shoot/${DAY.shoot.id}`, attachments);

    await attachFiles([{}], { buttonName: 'Add a photo or file' });

    expect(screen.getByText(/its 5 GB limit/)).toBeOnTheScreen();
  });

  test('keeps the other files when one is rejected', async () => {
    const { attachFiles, listRecords } = await renderFiles('/files');

    await attachFiles([{ name: 'Notes.txt', mimeType: 'text/plain' }, { name: 'Voucher.jpg' }]);

    expect(listRecords('attachments')).toMatchObject([{ name: 'Voucher.jpg' }]);
  });

  test('says that the other files were added', async () => {
    const { attachFiles } = await renderFiles('/files');

    await attachFiles([{ content: '' }, { name: 'Front.jpg' }, { name: 'Back.jpg' }]);

    expect(screen.getByText('The other 2 files were added.')).toBeOnTheScreen();
  });

  test('takes a photo when Android prompts again after a dismissed prompt', async () => {
    const { attachFiles, device, listRecords } = await renderFiles('/files');
    device.setState({ permissionPromptResult: 'denied' });
    await attachFiles([{}], { sourceName: 'Take a photo' });
    device.setPermission('camera', 'undetermined');
    device.setState({ permissionPromptResult: 'granted' });

    await pressButton('Take a photo');

    expect(listRecords('attachments')).toHaveLength(1);
  });

  test('offers Settings when the camera is denied', async () => {
    const { attachFiles, device } = await renderFiles('/files');
    device.setState({ permissionPromptResult: 'denied' });
    await attachFiles([{}], { sourceName: 'Take a photo' });

    await pressButton('Open Settings');

    expect(device.getState().openedLinks).toEqual([{ type: 'settings' }]);
  });
});
