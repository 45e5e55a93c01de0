import {
  expect,
  fillField,
  getButton,
  getField,
  getHeading,
  getRelativeDate,
  pressButton,
  test,
} from './support';
import { waitForStableMarkup } from './support/theme';
import { buildContact } from '../tests/support/factories';

const TABLET_VIEWPORT = { width: 1366, height: 1024 };

/** Taps a button, and taps the same point again once `waitForEffect` has seen the first tap's result. */
async function tapTwice(page, name, waitForEffect) {
  const button = getButton(page, name);
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const point = [x + width / 2, y + height / 2];
  // With the long timers suspended, both taps fall within a double tap on a machine of any speed.
  await page.evaluate(() => {
    const startTimer = globalThis.setTimeout;
    globalThis.setTimeout = (callback, delayMs) =>
      delayMs >= 300 ? 0 : startTimer(callback, delayMs);
  });
  await page.mouse.click(...point);
  await waitForEffect();
  await page.mouse.click(...point);
  await waitForStableMarkup(page);
}

async function openDayRateSheet(page, account) {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(-1), paycheck: {} });
  await page.goto(`/shoot/${shoot.id}/pay`);
  await pressButton(page, /^Day rate/);
  await fillField(page, 'Amount', '1,100');
}

test('a double tap on Save shoot stays on the shoot', async ({ page, account: _account }) => {
  await page.goto('/shoot/new');
  await fillField(page, 'Production', 'Paper Moons');

  await tapTwice(page, 'Save shoot', () => expect(getButton(page, 'Edit shoot')).toBeVisible());

  await expect(page).toHaveURL(/\/shoot\/[0-9a-f-]+$/);
});

test('a double tap on Start meal leaves the meal open', async ({ page, account }) => {
  await account.seedShoot();
  await page.goto('/');

  await tapTwice(page, 'Start meal', () => expect(getButton(page, 'End meal')).toBeVisible());

  await expect(getButton(page, 'End meal')).toBeVisible();
});

test('a double tap on Keep both leaves the next pair of contacts', async ({ page, account }) => {
  const contacts = ['Ana', 'Ana B', 'Sam', 'Sam D'].map((name) =>
    buildContact({ name, email: `${name.slice(0, 3)}@example.com` }),
  );
  await account.pushRecords({ contacts });
  await page.goto('/contacts');

  await tapTwice(page, 'Keep both', () =>
    expect(page.getByText('Keeping both contacts')).toBeVisible(),
  );

  await expect(getButton(page, 'Keep both')).toBeVisible();
});

test('deleting a contact reached through its production returns to that production', async ({
  page,
  account,
}) => {
  const { production } = await account.seedShoot();
  const contact = buildContact({ productionIds: [production.id] });
  await account.pushRecords({ contacts: [contact] });
  await page.goto('/contacts');
  await pressButton(page, /^Dana Whitfield/);
  await pressButton(page, /Harbor Lights/);
  await pressButton(page, /^Dana Whitfield/);
  await pressButton(page, 'Delete contact');
  await pressButton(page, 'Delete');
  await expect(getHeading(page, 'Harbor Lights')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page).toHaveURL('/contacts');
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('the sidebar asks about a changed pay line under a new shoot', async ({ page, account }) => {
    await openDayRateSheet(page, account);
    await pressButton(page, 'Done');
    await pressButton(page, 'Add shoot');
    await fillField(page, 'Production', 'Paper Moons');
    await pressButton(page, 'Save shoot');
    await expect(getHeading(page, 'Paper Moons')).toBeVisible();

    await page.getByRole('tab', { name: 'Payments' }).click();
    await pressButton(page, 'Discard');

    await expect(getHeading(page, 'Payments')).toBeVisible();
  });

  test('a tap on the sidebar keeps the input of an open sheet', async ({ page, account }) => {
    await openDayRateSheet(page, account);

    await page.getByText('Budget', { exact: true }).first().click({ force: true });
    await waitForStableMarkup(page);

    await expect(getField(page, 'Amount')).toHaveValue(/^1,100/);
  });
});
