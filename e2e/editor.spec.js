import {
  expect,
  fillField,
  getButton,
  getField,
  getRelativeDate,
  goOffline,
  pickDateTime,
  pressButton,
  selectRadio,
  startTapCounter,
  test,
} from './support';
import { selectWeekdays } from './support/editor';
import { addDays, getWeekStart } from '../src/domain/dates';

const WORKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const STAND_IN_TERMS = {
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  rateCents: 30000,
  locationLabel: 'Oxnard',
  lat: 34.17,
  lng: -119.11,
};

/** Returns Monday to Friday, `weekOffset` weeks from the Sunday-to-Saturday week of today. */
function listWorkDates(weekOffset) {
  const monday = addDays(getWeekStart(getRelativeDate(1)), weekOffset * 7);
  return WORKDAY_NAMES.map((_name, index) => addDays(monday, index));
}

async function fetchShootsByDate(account) {
  const shoots = await account.fetchRecords('shoots');
  return shoots.sort((first, second) => first.date.localeCompare(second.date));
}

async function saveShoot(page) {
  await pressButton(page, 'Save shoot');
  await expect(getButton(page, 'Edit shoot')).toBeVisible();
}

async function fillTwelveHourDay(page, date) {
  await fillField(page, 'Production', 'Paper Moons');
  await pickDateTime(page, 'Date', date);
  await pickDateTime(page, 'Call', '07:00');
  await pickDateTime(page, 'Wrap', '19:30');
  await pressButton(page, 'Add meal');
  await fillField(page, 'Rate', '1,000');
}

async function correctTime(page, weekday, label, value) {
  const row = page.getByRole('group', { name: new RegExp(`^${weekday}, `) });
  await pressButton(row, new RegExp(`^${label}, `));
  const dialog = page.getByRole('dialog').filter({ has: page.getByLabel(label, { exact: true }) });
  await dialog.getByLabel(label, { exact: true }).fill(value);
  await pressButton(dialog, 'Done');
}

test('booking next week on a known production takes 9 taps from Home', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({ ...STAND_IN_TERMS, date: getRelativeDate(-21) });
  await page.goto('/');
  const countTaps = await startTapCounter(page);

  await pressButton(page, 'Add shoot');
  await pressButton(page, 'Copy from Harbor Lights');
  await pressButton(page, 'Next week');
  await selectWeekdays(page, WORKDAY_NAMES);
  await pressButton(page, 'Save 5 days');

  const bookedFields = { ...STAND_IN_TERMS, productionId: shoot.productionId, callTime: null };
  await expect
    .poll(() => fetchShootsByDate(account))
    .toMatchObject([
      { id: shoot.id },
      ...listWorkDates(1).map((date) => ({ ...bookedFields, date })),
    ]);
  expect(await countTaps()).toBe(9);
});

test('logging last week, with other times on every day, takes 31 taps', async ({
  page,
  account,
}) => {
  const corrections = [
    { weekday: 'Tue', callTime: '07:30', wrapTime: '18:00' },
    { weekday: 'Wed', callTime: '08:00', wrapTime: '20:12' },
    { weekday: 'Thu', callTime: '09:00', wrapTime: '22:00' },
    { weekday: 'Fri', callTime: '11:00', wrapTime: '00:30' },
  ];
  const { shoot } = await account.seedShoot({ ...STAND_IN_TERMS, date: getRelativeDate(-21) });
  await page.goto('/');
  const countTaps = await startTapCounter(page);

  await pressButton(page, 'Add shoot');
  await pressButton(page, 'Copy from Harbor Lights');
  await pressButton(page, 'Previous week');
  await selectWeekdays(page, WORKDAY_NAMES);
  await pickDateTime(page, 'Call', '07:00');
  await pickDateTime(page, 'Wrap', '19:00');
  await pressButton(page, 'Add meal');
  await pressButton(page, 'Save 5 days');
  for (const { weekday, callTime, wrapTime } of corrections) {
    await correctTime(page, weekday, 'Call', callTime);
    await correctTime(page, weekday, 'Wrap', wrapTime);
  }
  await pressButton(page, 'Done');

  await expect
    .poll(() => fetchShootsByDate(account))
    .toMatchObject([
      { id: shoot.id },
      { date: listWorkDates(-1)[0], callTime: '07:00', wrapTime: '19:00', isWrapPlanned: false },
      ...corrections.map(({ callTime, wrapTime }) => ({ callTime, wrapTime })),
    ]);
  expect(await countTaps()).toBe(31);
});

test('the calendar rejects a 61st day', async ({ page, account }) => {
  await page.goto('/shoot/new?date=2030-03-31');
  await fillField(page, 'Production', 'Paper Moons');
  await pressButton(page, 'More dates');
  const calendar = page.getByRole('dialog', { name: 'Calendar' });

  for (const monthName of ['April', 'May']) {
    await pressButton(calendar, 'Next month');
    for (let index = 0; index < 30; index += 1) {
      await calendar.getByRole('checkbox', { name: monthName }).nth(index).click();
    }
  }

  await expect(calendar.getByRole('alert')).toHaveText('You can add up to 60 days at a time.');
  await pressButton(calendar, 'Done');
  await pressButton(page, 'Save 60 days');
  await expect.poll(() => account.fetchRecords('shoots')).toHaveLength(60);
});

test('the first-run answers choose the role and rules of a new shoot', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await selectRadio(page, 'Background');
  await selectRadio(page, 'Non-union');
  await pressButton(page, /^State you work in most/);
  await selectRadio(page, 'California');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add shoot');
  await fillField(page, 'Production', 'Canyon County');
  await fillField(page, 'Rate', '144');
  await saveShoot(page);

  await expect
    .poll(() => account.fetchRecords('shoots'))
    .toMatchObject([
      { roleType: 'background', contractType: 'non_union_california', workState: 'CA' },
    ]);
});

test('a shoot saved offline survives a restart', async ({ page, account }) => {
  await page.goto('/shoots');
  await expect(page.getByText('No shoots yet')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Add a shoot');
  await fillTwelveHourDay(page, getRelativeDate(-1));
  await saveShoot(page);

  await page.goto('/shoots');

  await expect(getButton(page, /Paper Moons/)).toBeVisible();
  expect(await account.fetchRecords('shoots')).toEqual([]);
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
    await pressButton(page, /Paper Moons/);
    await pressButton(page, 'Edit shoot');
    await expect(getButton(page, 'Date, Sun, Mar 1, 2026')).toBeVisible();
    await expect(page.getByRole('status')).toContainText('$1,750.00');
  }
});

test.describe('a form that is open while its shoot changes on the server', () => {
  test.beforeEach(async ({ page, account }) => {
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
  });

  test('keeps the typed value', async ({ page }) => {
    await expect(getField(page, 'Rate')).toHaveValue('1,500');
  });

  test('saves only the edited field', async ({ page, account }) => {
    await saveShoot(page);

    await expect
      .poll(() => account.fetchRecords('shoots'))
      .toMatchObject([{ rateCents: 150000, locationLabel: 'Stage 9' }]);
  });
});

test('saving an invalid form scrolls to the error', async ({ page, account: _account }) => {
  await page.goto('/shoot/new');
  // Opening the last section scrolls the title out of view.
  await pressButton(page, /^Payroll and notes/);
  await pressButton(page, 'Done');

  await pressButton(page, 'Save shoot');

  await expect(page.getByText('Enter the production’s title.')).toBeInViewport();
});
