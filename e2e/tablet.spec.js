import {
  expect,
  fillField,
  getButton,
  getHeading,
  getRelativeDate,
  pressButton,
  test,
} from './support';
import { waitForStableMarkup } from './support/theme';

const ORIENTATIONS = {
  portrait: { width: 768, height: 1024 },
  landscape: { width: 1366, height: 1024 },
};
const FORM_MAX_WIDTH = 640;
const FULL_SHEET_MAX_TITLE_Y = 60;

async function expectSideBySide(leftLocator, rightLocator) {
  const left = await leftLocator.boundingBox();
  const right = await rightLocator.boundingBox();
  expect(right.x).toBeGreaterThanOrEqual(left.x + left.width);
}

async function seedShoots({ account }) {
  await account.seedShoot({ production: { title: 'Harbor Lights' } });
  await account.seedShoot({
    date: getRelativeDate(-2),
    production: { title: 'Night Desk' },
    paycheck: {},
  });
}

// The sidebar is a rail in portrait and expanded in landscape.
for (const [orientation, viewport] of Object.entries(ORIENTATIONS)) {
  test.describe(`a tablet's sidebar in ${orientation}`, () => {
    test.use({ viewport });
    test.beforeEach(seedShoots);

    test('opens every destination', async ({ page }) => {
      await page.goto('/');

      for (const name of [
        'Forecast',
        'Needs a look',
        'Shoots',
        'Budget',
        'Earnings',
        'Expenses',
        'Contacts',
        'Payments',
        'Files',
        'Profile',
      ]) {
        await page.getByRole('tab', { name }).click();

        await expect(page.getByRole('heading').first()).toContainText(name);
        await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
      }
    });
  });
}

// Portrait has the least width for two columns.
test.describe('a tablet in portrait', () => {
  test.use({ viewport: ORIENTATIONS.portrait });
  test.beforeEach(seedShoots);

  test('the sidebar asks before leaving a changed form', async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'Add shoot');
    await fillField(page, 'Production', 'Paper Moons');

    await page.getByRole('tab', { name: 'Budget' }).click();

    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  });

  test('Home has two columns', async ({ page }) => {
    await page.goto('/');

    await expectSideBySide(page.getByText('Shooting Today'), getButton(page, /^Next check/));
  });

  test('Forecast has two columns', async ({ page }) => {
    await page.goto('/forecast');

    await expectSideBySide(getHeading(page, / goal$/), getHeading(page, /^Week of /));
  });

  test('Forecast shows its last week without scrolling', async ({ page }) => {
    await page.goto('/forecast');

    await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 0.99 });
  });

  test('Shoots shows the pressed shoot beside the list', async ({ page }) => {
    await page.goto('/shoots');
    const row = getButton(page.getByTestId('listRow'), /Night Desk/);

    await row.click();

    await expectSideBySide(row, getHeading(page, 'Night Desk'));
  });

  test("Shoots shows the pressed date's shoot beside the month", async ({ page }) => {
    await page.goto('/shoots');
    await pressButton(page, /Night Desk/);
    await pressButton(page, 'Month view');
    const cell = page.getByRole('radio', { name: /Today, Harbor Lights/ });

    await cell.click();

    await expectSideBySide(cell, getHeading(page, 'Harbor Lights'));
  });

  test('Payments shows a check beside the list', async ({ page }) => {
    await page.goto('/payments');

    await expectSideBySide(getButton(page, /Night Desk.*Expected/), getHeading(page, 'Check'));
  });
});

test.describe('a tablet in landscape', () => {
  test.use({ viewport: ORIENTATIONS.landscape });

  test('the shoot editor is at most 640 points wide', async ({ page, account: _account }) => {
    await page.goto('/shoot/new');

    const { width } = await page.getByRole('group', { name: 'Days' }).boundingBox();

    expect(width).toBeLessThanOrEqual(FORM_MAX_WIDTH);
  });
});

test('a sheet fills a window that becomes shorter than it', async ({ page, account }) => {
  await account.seedDemoRecords();
  await page.goto('/contacts');
  await pressButton(page, /^Priya Raman/);
  await pressButton(page, 'Add or remove productions');
  const title = getHeading(page.getByRole('dialog'), 'Productions');
  await expect(title).toBeInViewport();
  await waitForStableMarkup(page);

  await page.setViewportSize({ width: 320, height: 568 });

  await expect.poll(async () => (await title.boundingBox()).y).toBeLessThan(FULL_SHEET_MAX_TITLE_Y);
});
