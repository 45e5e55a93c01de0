import { screen } from '@testing-library/react-native';

import { buildRow, renderWithRows } from './paymentFixtures';
import { buildAccount, buildSubscription } from '../../support/createTestClient';

const ROWS = [
  buildRow({ shoot: { date: '2026-12-28' }, payment: { receivedDate: '2027-01-05' } }),
  buildRow(),
];

async function openExportSheet(options) {
  const app = await renderWithRows('/payments', ROWS, options);
  await app.user.press(screen.getByRole('button', { name: 'Export earnings' }));
  return app;
}

describe('ExportSheet', () => {
  test('shares all time by default', async () => {
    const { user, device } = await openExportSheet();

    await user.press(screen.getByRole('button', { name: 'Export CSV' }));

    expect(device.getSharedFiles()).toMatchObject([
      { name: 'callwrap-earnings-all-time.csv', mimeType: 'text/csv' },
    ]);
  });

  test('disables the export for a year without checks', async () => {
    const { user } = await openExportSheet();

    await user.press(screen.getByRole('radio', { name: '2026' }));
    await user.press(screen.getByRole('radio', { name: 'Date paid' }));

    expect(screen.getByText('No checks to export')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('counts the wrapped shoots that the file omits for lack of a paycheck', async () => {
    const { user } = await renderWithRows('/payments', [{ ...buildRow(), paycheck: null }]);

    await user.press(screen.getByRole('button', { name: 'Export earnings' }));

    expect(screen.getByText(/^1 wrapped shoot is left out/)).toBeOnTheScreen();
  });

  test('shows an error when sharing rejects', async () => {
    const { user, client } = await openExportSheet();
    jest.spyOn(client.services.sharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await user.press(screen.getByRole('button', { name: 'Export CSV' }));

    expect(
      screen.getByText(/^The spreadsheet couldn’t be shared/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('opens the plan sheet instead without Pro', async () => {
    const subscription = buildSubscription({
      status: 'expired',
      proEndsAt: '2027-01-01T00:00:00.000Z',
    });

    const { getPathname } = await openExportSheet({ account: buildAccount({ subscription }) });

    expect(getPathname()).toBe('/plans');
  });
});
