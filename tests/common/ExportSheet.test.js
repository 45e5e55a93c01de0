import { screen } from '@testing-library/react-native';

import { LAPSED_ACCOUNT } from '../support/accounts';
import { buildDay, buildRecords } from '../support/factories';
import { pressButton, selectRadio } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const RECORDS = buildRecords([
  buildDay({ shoot: { date: '2026-12-28' }, payment: { receivedDate: '2027-01-05' } }),
  buildDay({ paycheck: {} }),
]);

async function openExportSheet(options) {
  const app = await renderApp('/payments', { records: RECORDS, ...options });
  await pressButton('Export earnings');
  return app;
}

describe('ExportSheet', () => {
  test('shares all time by default', async () => {
    const { device } = await openExportSheet();

    await pressButton('Export CSV');

    expect(device.getSharedFiles()).toMatchObject([
      { name: 'callwrap-earnings-all-time.csv', mimeType: 'text/csv' },
    ]);
  });

  test('disables the export for a year without checks', async () => {
    await openExportSheet();

    await selectRadio('2026');
    await selectRadio('Date paid');

    expect(screen.getByText('No checks to export')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('shows the total gross of the rows', async () => {
    await openExportSheet();

    expect(screen.root).toHaveTextContent(/2 rowsTotal gross\$3,500\.00/);
  });

  test('shows an error when sharing rejects', async () => {
    const { client } = await openExportSheet();
    jest.spyOn(client.services.sharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export CSV');

    expect(
      screen.getByText(/^The spreadsheet couldn’t be shared/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('opens the plan sheet instead without Pro', async () => {
    const { getPathname } = await openExportSheet({ account: LAPSED_ACCOUNT });

    expect(getPathname()).toBe('/plans');
  });
});
