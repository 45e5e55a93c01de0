import { expect, getRelativeDate, goOffline, goOnline, pickDateTime, test } from './support';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function saveShoot(page) {
  await getButton(page, 'Save shoot').click();
  await expect(getButton(page, 'Edit shoot')).toBeVisible();
}

async function fillTwelveHourDay(page, date) {
  await getTextbox(page, 'Production').fill('Paper Moons');
  await pickDateTime(page, 'Date', date);
  await pickDateTime(page, 'Wrap', '19:30');
  await getButton(page, 'Add meal').click();
  await getTextbox(page, 'Rate').fill('1,000');
}

test('a shoot saved offline survives a restart and reaches a second device', async ({
  page,
  account,
  openDevice,
}) => {
  await page.goto('/shoots');
  await expect(page.getByText('No shoots yet')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Add a shoot').click();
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
    await getButton(page, /^Mar 1 Paper Moons/i).click();
    await getButton(page, 'Edit shoot').click();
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

  await getButton(page, 'Add shoot').click();
  await getButton(page, 'Copy from Harbor Lights').click();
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
  await getButton(page, 'Edit shoot').click();
  await getTextbox(page, 'Rate').fill('1,500');

  const incomingFields = {
    rateCents: 90000,
    locationLabel: 'Stage 9',
    updatedAt: new Date().toISOString(),
  };
  await account.pushRecords({ shoots: [{ ...shoot, ...incomingFields }] });
  // The detail screen under the editor shows that the change has been pulled.
  await expect(page.getByText('Stage 9', { exact: true })).toBeAttached();

  await expect(getTextbox(page, 'Rate')).toHaveValue('1,500');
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
  await getTextbox(page, 'Payroll company').fill('Meridian Payroll');

  await getButton(page, 'Save shoot').click();

  await expect(page.getByText('Enter the production’s title.')).toBeInViewport();
  await expect(getTextbox(page, 'Payroll company')).toHaveValue('Meridian Payroll');
  expect(await account.fetchRecords('shoots')).toEqual([]);
});

test('a shoot is canceled, restored and deleted from its detail screen', async ({
  page,
  account,
}) => {
  await account.seedShoot({ date: getRelativeDate(3) });
  await page.goto('/shoots');
  await getButton(page, /Harbor Lights.*Scheduled/).click();

  await getButton(page, 'Cancel shoot').click();
  await expect(page.getByText('This shoot is canceled')).toBeInViewport();
  await getButton(page, 'Restore shoot').click();
  await expect(getButton(page, 'Calculate pay')).toBeVisible();
  await getButton(page, 'Delete shoot').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No shoots yet')).toBeVisible();
});

test('a tablet shows the selected shoot beside the list', async ({ page, account }) => {
  await account.seedShoot({ date: getRelativeDate(3) });
  await account.seedShoot({ date: getRelativeDate(5), production: { title: 'Night Desk' } });
  await page.setViewportSize({ width: 1024, height: 1366 });
  await page.goto('/shoots');
  await expect(page.getByRole('heading', { name: 'Harbor Lights' })).toBeVisible();

  await getButton(page, /Night Desk/).click();

  await expect(page.getByRole('heading', { name: 'Night Desk' })).toBeVisible();
  await expect(getButton(page, /Harbor Lights/)).toBeVisible();
});
