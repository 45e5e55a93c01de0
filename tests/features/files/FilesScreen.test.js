import { screen } from '@testing-library/react-native';

import { renderFiles, SHOOT_ROW } from './support';
import { buildAttachment } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

const CALL_SHEET = buildAttachment({ name: 'Day 12.pdf', shootId: SHOOT_ROW.shoot.id });
const RECEIPT = buildAttachment({ name: 'Parking.png', kind: 'receipt', mimeType: 'image/png' });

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

  test('finds a file by its production', async () => {
    await renderFiles('/files', [CALL_SHEET, RECEIPT]);

    await fillField('Search files', 'harbor');

    expect(listFileNames()).toEqual(['Day 12.pdf']);
  });
});

describe('AttachSheet', () => {
  test('shows a file that was attached offline as pending', async () => {
    const { attachFiles } = await renderFiles('/files');

    await attachFiles([{ name: 'Voucher.jpg' }]);

    expect(screen.getByRole('button', { name: /^Voucher/ })).toHaveTextContent(/Pending/);
  });

  test('links a camera photo to the shoot and names it by kind and date', async () => {
    const shootId = SHOOT_ROW.shoot.id;
    const { attachFiles, listRecords } = await renderFiles(`/shoot/${shootId}`);

    await attachFiles([{ name: '7F3A.jpg' }], {
      buttonName: 'Add a file',
      sourceName: 'Take a photo',
    });

    expect(listRecords('attachments')).toMatchObject([{ shootId, name: 'Call sheet, Jan 19' }]);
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
    const { attachFiles } = await renderFiles(`/shoot/${SHOOT_ROW.shoot.id}`, attachments);

    await attachFiles([{}], { buttonName: 'Add a file' });

    expect(screen.getByText(/its 5 GB limit/)).toBeOnTheScreen();
  });

  test('keeps the other files when one is refused', async () => {
    const { attachFiles, listRecords } = await renderFiles('/files');

    await attachFiles([{ name: 'Notes.txt', mimeType: 'text/plain' }, { name: 'Voucher.jpg' }]);

    expect(listRecords('attachments')).toMatchObject([{ name: 'Voucher.jpg' }]);
  });

  test('offers Settings when the camera is denied', async () => {
    const { attachFiles, device } = await renderFiles('/files');
    device.setState({ permissionPromptResult: 'denied' });
    await attachFiles([{}], { sourceName: 'Take a photo' });

    await pressButton('Open Settings');

    expect(device.getState().openedLinks).toEqual([{ type: 'settings' }]);
  });
});
