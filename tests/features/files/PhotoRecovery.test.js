import { screen } from '@testing-library/react-native';

import { DAY, EXPENSE, PAYMENT, renderFiles } from './support';
import { pressButton } from '../../support/interactions';

/** Opens the camera, then launches the app again with `photos` as the picker's pending result. */
async function relaunchDuringCamera({ path, buttonName, photos = [{}] }) {
  const { client, device } = await renderFiles(path);
  const { services } = client;
  jest.spyOn(services.filePicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  await pressButton(buttonName);
  await pressButton('Take a photo');
  screen.unmount();
  await client.stopClient();

  jest
    .spyOn(services.filePicker, 'getPendingPhotos')
    .mockResolvedValueOnce(photos.map(device.createPickedFile));
  return renderFiles('/', [], { services });
}

describe('PhotoRecovery', () => {
  test.each([
    {
      path: `/shoot/${DAY.shoot.id}`,
      buttonName: 'Add a photo or file',
      expected: { shootId: DAY.shoot.id, name: 'Voucher, Jan 19' },
    },
    {
      path: `/payment/${PAYMENT.id}`,
      buttonName: 'Add a stub photo',
      expected: { paymentId: PAYMENT.id, name: 'Pay stub, Jan 19' },
    },
    {
      path: `/expense/${EXPENSE.id}/edit`,
      buttonName: 'Add receipt',
      expected: { expenseId: EXPENSE.id, name: 'Receipt, Jan 19' },
    },
  ])('attaches the photo as $expected.name', async ({ expected, ...origin }) => {
    const { listRecords } = await relaunchDuringCamera(origin);

    expect(listRecords('attachments')).toMatchObject([expected]);
  });

  test('shows a recovered profile photo', async () => {
    await relaunchDuringCamera({ path: '/profile', buttonName: 'Change photo' });

    expect(screen.getByLabelText('Profile photo')).toHaveProp('source');
  });

  test('stays on Home when the camera was canceled', async () => {
    const { getPathname } = await relaunchDuringCamera({
      path: '/files',
      buttonName: 'Attach a file',
      photos: [],
    });

    expect(getPathname()).toBe('/');
  });
});
