import {
  expect,
  fillField,
  getButton,
  getField,
  getRelativeDate,
  goOffline,
  goOnline,
  pickDateTime,
  pressButton,
  test,
} from './support';

async function saveShoot(page) {
  await pressButton(page, 'Save shoot');
  await expect(getButton(page, 'Edit shoot')).toBeVisible();
}

async function fillTwelveHourDay(page, date) {
  await fillField(page, 'Production', 'Paper Moons');
  await pickDateTime(page, 'Date', date);
  await pickDateTime(page, 'Wrap', '19:30');
  await pressButton(page, 'Add meal');
  await fillField(page, 'Rate', '1,000');
}

test('a shoot saved offline survives a restart and reaches a second device', async ({
  page,
  account,
  openDevice,
}) => {
  await page.goto('/shoots');
  await expect(page.getByText('No shoots yet')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Add a shoot');
  await fillTwelveHourDay(page, getRelativeDate(-1));
  await saveShoot(page);

  await page.goto('/shoots');
  await expect(getButton(page, /Paper Moons/)).toBeVisible();
  expect(await account.fetchRecords('shoots')).toEqual([]);
  await goOnline(page);

  const secondPage = await openDevice({ account });
  await secondPage.goto('/shoots');
  await expect(getButton(secondPage, /Paper Moons/)).toBeVisible();
});

test('a shoot dated March 1 in Honolulu has the same date and pay in Auckland', async ({
  account,
  openDevice,
}) => {
  const honoluluPage = await openDevice({ account, timezoneId: 'Pacific/Honolulu' });
  await honoluluPage.goto('/shoot/new');
  await fillTwelveHourDay(honoluluPage, '2026-03-01');
  await saveShoot(honoluluPage);
  const aucklandPage = await openDevice({ account, timezoneId: 'Pacific/Auckland' });

  for (const page of [honoluluPage, aucklandPage]) {
    await page.goto('/shoots');
    await pressButton(page, /^Mar 1 Paper Moons/i);
    await pressButton(page, 'Edit shoot');
    await expect(getButton(page, 'Date, Sun, Mar 1, 2026')).toBeVisible();
    await expect(page.getByRole('status')).toContainText('$1,750.00');
  }
});

test('a repeat booking takes three taps', async ({ page, account }) => {
  const booking = {
    roleType: 'stand_in',
    callTime: '16:00',
    rateCents: 26200,
    locationLabel: 'Oxnard',
    lat: 34.17,
    lng: -119.11,
  };
  const { production } = await account.seedShoot({ ...booking, date: getRelativeDate(-7) });
  await page.goto('/shoots');

  await pressButton(page, 'Add shoot');
  await pressButton(page, 'Copy from Harbor Lights');
  await saveShoot(page);

  await expect
    .poll(() => account.fetchRecords('shoots'))
    .toContainEqual(
      expect.objectContaining({
        ...booking,
        productionId: production.id,
        date: getRelativeDate(0),
      }),
    );
});

test('an incoming change never overwrites a form being edited', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(3) });
  await page.goto(`/shoot/${shoot.id}`);
  await pressButton(page, 'Edit shoot');
  await fillField(page, 'Rate', '1,500');

  const incomingFields = {
    rateCents: 90000,
    locationLabel: 'Stage 9',
    updatedAt: new Date(Date.parse(shoot.updatedAt) + 1).toISOString(),
  };
  await account.pushRecords({ shoots: [{ ...shoot, ...incomingFields }] });
  // The detail screen under the editor shows that the change has been pulled.
  await expect(page.getByText('Stage 9', { exact: true })).toBeAttached();

  await expect(getField(page, 'Rate')).toHaveValue('1,500');
  await saveShoot(page);
  await expect
    .poll(() => account.fetchRecords('shoots'))
    .toMatchObject([{ rateCents: 150000, locationLabel: 'Stage 9' }]);
});

test('saving an invalid form scrolls to the error and keeps the input', async ({
  page,
  account,
}) => {
  await page.goto('/shoot/new');
  await fillField(page, 'Payroll company', 'Meridian Payroll');

  await pressButton(page, 'Save shoot');

  await expect(page.getByText('Enter the production’s title.')).toBeInViewport();
  await expect(getField(page, 'Payroll company')).toHaveValue('Meridian Payroll');
  expect(await account.fetchRecords('shoots')).toEqual([]);
});

test('a shoot is canceled, restored and deleted from its detail screen', async ({
  page,
  account,
}) => {
  await account.seedShoot({ date: getRelativeDate(3) });
  await page.goto('/shoots');
  await pressButton(page, /Harbor Lights.*Scheduled/);

  await pressButton(page, 'Cancel shoot');
  await expect(page.getByText('This shoot is canceled')).toBeInViewport();
  await pressButton(page, 'Restore shoot');
  await expect(getButton(page, 'Calculate pay')).toBeVisible();
  await pressButton(page, 'Delete shoot');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No shoots yet')).toBeVisible();
});
