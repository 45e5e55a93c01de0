import {
  expect,
  fillField,
  getButton,
  getField,
  getVisibleText,
  pickDateTime,
  pressButton,
  selectRadio,
  test,
} from './support';
import { chooseTerms, selectWeekdays } from './support/editor';

async function openEditor(page) {
  await page.goto('/shoot/new');
  await fillField(page, 'Production', 'Paper Moons');
  await getField(page, 'Production').press('Enter');
}

async function selectThreeDays(page) {
  await pressButton(page, 'Next week');
  await selectWeekdays(page, ['Monday', 'Tuesday', 'Wednesday']);
}

function getTotal(page, text) {
  return page.getByRole('status').filter({ hasText: text });
}

async function fetchRates(account) {
  const shoots = await account.fetchRecords('shoots');
  return shoots
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ rateCents, rateUnit }) => `${rateCents} ${rateUnit}`);
}

test('an 11-hour commercial session at scale pays $1,389.70', async ({ page, account }) => {
  await openEditor(page);
  await pickDateTime(page, 'Date', '2026-10-07');
  await chooseTerms(page, 'SAG-AFTRA', 'Commercial');
  await expect(getField(page, 'Rate')).toHaveValue('855.20');
  await pickDateTime(page, 'Call', '07:00');
  await pickDateTime(page, 'Wrap', '18:30');
  await pressButton(page, 'Add meal');

  await pressButton(page, 'Save shoot');

  await expect(getButton(page, 'Edit shoot')).toBeVisible();
  await expect(getVisibleText(page, '$1,389.70').first()).toBeVisible();
  await expect
    .poll(() => account.fetchRecords('shoots'))
    .toMatchObject([{ contractType: 'sag_aftra_commercial' }]);
});

test('"4500/3" for three days pays $4,500', async ({ page, account }) => {
  await openEditor(page);
  await selectThreeDays(page);
  await fillField(page, 'Rate', '4500/3');

  await pressButton(page, '3 days');
  await expect(getTotal(page, '$4,500.00')).toBeVisible();
  await pressButton(page, 'Save 3 days');

  await expect.poll(() => fetchRates(account)).toEqual(Array(3).fill('450000 three_day'));
});

test('a flat fee for all three days is divided to the cent', async ({ page, account }) => {
  await openEditor(page);
  await selectThreeDays(page);
  await fillField(page, 'Rate', '1000 flat');
  await pressButton(page, 'Save 3 days');
  await expect(page.getByText('Choose each day or all days.')).toBeVisible();

  await selectRadio(page, 'All 3 days');
  await expect(getTotal(page, '$1,000.00')).toBeVisible();
  await pressButton(page, 'Save 3 days');

  await expect.poll(() => fetchRates(account)).toEqual(['33334 flat', '33333 flat', '33333 flat']);
});

test('scale plus ten takes one tap', async ({ page, account }) => {
  await openEditor(page);
  await pickDateTime(page, 'Date', '2026-10-07');
  await chooseTerms(page, 'SAG-AFTRA');

  await pressButton(page, 'Scale + 10%');
  await pressButton(page, 'Save shoot');

  await expect.poll(() => fetchRates(account)).toEqual(['141130 daily']);
});
