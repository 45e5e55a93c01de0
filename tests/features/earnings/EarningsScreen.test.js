import { screen } from '@testing-library/react-native';

import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildDay, buildExpense, buildRecords } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const DAYS = [
  buildDay({
    production: { title: 'Night Desk', payrollCompany: 'Marquee' },
    payment: { payStubGrossCents: 175000, taxForm: 'w2' },
  }),
  buildDay({ production: { title: 'Paper Moons', payrollCompany: 'Backlot' }, payment: {} }),
  buildDay({
    shoot: { date: '2026-01-05' },
    payment: { receivedDate: '2026-01-12', payStubGrossCents: 250000 },
  }),
];

function renderEarnings(options) {
  return renderApp('/earnings', { records: buildRecords(DAYS), ...options });
}

describe('EarningsScreen', () => {
  test('marks a gross that includes an estimate', async () => {
    await renderEarnings();

    expect(screen.root).toHaveTextContent(/Estimated gross paid in 2027 · 2 days\$3,500\.00/);
  });

  test('compares the year in progress with the same period of the previous one', async () => {
    await renderEarnings();

    expect(screen.getByText('+40% on 2026 to date')).toBeOnTheScreen();
  });

  test('opens on the latest year with a check when a later one has only an expense', async () => {
    const expenses = [buildExpense({ date: '2027-01-05' })];

    await renderEarnings({ records: { ...buildRecords([DAYS[2]]), expenses } });

    expect(screen.getByRole('button', { name: 'Year, 2026' })).toBeOnTheScreen();
  });

  test('describes the chart of the selected year in text', async () => {
    await renderEarnings();

    await pressButton('Year, 2027');
    await selectRadio('2026');

    expect(screen.getByRole('radio', { name: 'January 2026: $2,500.00' })).toBeOnTheScreen();
  });

  test('selects the next month of the chart with Next month', async () => {
    await renderEarnings();

    await pressButton('Next month');

    expect(screen.getByRole('radio', { name: /^February 2027/ })).toBeChecked();
  });

  test.each([
    { row: /Marquee/, listedTitle: /Night Desk/ },
    { row: /1 check has no stub gross/, listedTitle: /Paper Moons/ },
  ])('opens only the checks of the row $row', async ({ row, listedTitle }) => {
    await renderEarnings();

    await pressButton(row);

    expect(screen.getByRole('button', { name: /Worked/ })).toHaveTextContent(listedTitle);
  });

  test('names the year of the default health plan threshold', async () => {
    await renderEarnings({ profile: { unionStatus: 'sag_aftra' } });

    expect(screen.getByRole('button', { name: /Health plan/ })).toHaveTextContent(
      /of \$27,540.*2025 threshold/,
    );
  });

  test("saves a member's custom threshold and first quarter", async () => {
    const { listRecords } = await renderEarnings({ profile: { unionStatus: 'sag_aftra' } });

    await pressButton(/Health plan/);
    await fillField('Earnings to qualify', '$28,090');
    await selectRadio('April');
    await pressButton('Save');

    expect(listRecords('profiles')).toMatchObject([
      { healthPlanThresholdCents: 2809000, healthPlanFirstQuarter: 2 },
    ]);
  });

  test('leaves the first quarter unset when only the threshold changes', async () => {
    const { listRecords } = await renderEarnings({ profile: { unionStatus: 'sag_aftra' } });

    await pressButton(/Health plan/);
    await fillField('Earnings to qualify', '$28,090');
    await pressButton('Save');

    expect(listRecords('profiles')).toMatchObject([
      { healthPlanThresholdCents: 2809000, healthPlanFirstQuarter: null },
    ]);
  });

  test('counts earlier earnings toward the health plan', async () => {
    await renderEarnings({ profile: { unionStatus: 'sag_aftra' } });

    await pressButton(/Health plan/);
    await fillField('Earned before you used Callwrap', '8,200');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Health plan/ })).toHaveTextContent(/\$8,200 of/);
  });

  test.each([
    { name: 'default', healthPlanThresholdCents: null, healthPlanThresholdYear: null },
    { name: 'custom', healthPlanThresholdCents: 2809000, healthPlanThresholdYear: 2026 },
  ])(
    'questions an earlier $name threshold until one is entered',
    async ({ name: _name, ...fields }) => {
      await renderEarnings({ profile: { unionStatus: 'sag_aftra', ...fields } });

      await pressButton('Enter the 2027 threshold');
      await fillField('Earnings to qualify', '28,090');
      await pressButton('Save');

      expect(screen.queryByText(/may be out of date/)).not.toBeOnTheScreen();
    },
  );

  test('estimates the tax on a 1099 check, and on no W-2 check', async () => {
    const day = buildDay({
      production: { title: 'Spot', payrollCompany: 'Brightwater' },
      payment: { taxForm: '1099', receivedCents: 240000 },
    });

    await renderEarnings({ records: buildRecords([DAYS[0], day]) });

    expect(screen.getByRole('button', { name: /Brightwater/ })).toHaveTextContent(/about \$600/);
    expect(screen.getByText(/^Set aside about \$600/)).toBeOnTheScreen();
  });

  test('shows the amounts of a tapped month in both years', async () => {
    await renderEarnings();

    await selectRadio(/^February 2027/);

    expect(screen.root).toHaveTextContent(/Feb\s2027: \$0\.00.*Feb\s2026: \$0\.00/);
  });

  test('shows a non-member the vouchers', async () => {
    const day = buildDay({ shoot: { roleType: 'background', contractType: 'sag_aftra' } });

    await renderEarnings({ records: buildRecords([day]), profile: { unionStatus: 'non_union' } });

    expect(screen.getByRole('progressbar', { name: '1 of 3 vouchers' })).toBeOnTheScreen();
  });

  test('keeps the sheet open with an error when the archive cannot be written', async () => {
    const { client } = await renderEarnings();
    jest
      .spyOn(client.services.fileSystem, 'writeExportFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Send to my accountant');
    await pressButton('Create and share');

    expect(screen.getByText(/^The file couldn’t be made/)).toBeOnTheScreen();
  });

  test('shows progress while the archive is written', async () => {
    const { client } = await renderEarnings();
    jest.spyOn(client.services.printer, 'createPdf').mockReturnValue(new Promise(() => {}));

    await pressButton('Send to my accountant');
    await pressButton('Create and share');

    expect(screen.getByText('Adding file 1 of 5')).toBeOnTheScreen();
  });

  test('starts no second archive while a canceled one is still being written', async () => {
    const { client } = await renderEarnings();
    jest.spyOn(client.services.printer, 'createPdf').mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Send to my accountant');
    await pressButton('Create and share');
    await pressButton('Cancel');

    await pressButton('Send to my accountant');
    await pressButton('Create and share');

    expect(screen.getByText('Preparing the summary')).toBeOnTheScreen();
  });

  test('opens the plan sheet without Pro', async () => {
    const { getPathname } = await renderEarnings({ account: LAPSED_ACCOUNT });

    expect(getPathname()).toBe('/plans');
  });
});
