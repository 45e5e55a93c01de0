import {
  expect,
  fillField,
  getButton,
  getField,
  getRelativeDate,
  getVisibleText,
  goOffline,
  pressButton,
  selectRadio,
  test,
} from './support';

const WRAPPED_YESTERDAY = { date: getRelativeDate(-1), paycheck: {} };

function getMap(page) {
  return page.getByRole('img', { name: 'Map of the studio zone' });
}

async function expectMileageLine(page, shoot, amount) {
  await page.goto(`/shoot/${shoot.id}/pay`);
  await expect(getButton(page, /^Mileage/)).toContainText(amount);
}

/** Returns the text of each drawn label that intersects another. */
function listOverlappingLabels(page) {
  return getMap(page)
    .locator('text')
    .evaluateAll((labels) => {
      const boxes = labels.map((label) => label.getBoundingClientRect());
      const hasOverlap = (first, second) =>
        first !== second &&
        Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
        Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom);
      return labels
        .filter((label, index) => boxes.some((box) => hasOverlap(box, boxes[index])))
        .map((label) => label.textContent);
    });
}

test('a shoot 42 miles from the center is 12.0 miles outside and earns mileage', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot(WRAPPED_YESTERDAY);
  await page.goto(`/shoot/${shoot.id}`);
  await pressButton(page, 'Edit shoot');
  await pressButton(page, /^Location/);
  await pressButton(page, /Map link or coordinates/);
  await fillField(page, 'Coordinates', '34.17° N, 119.1018° W');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save shoot');

  await pressButton(page, /Outside 12\.0 mi/);

  await expect(getMap(page)).toBeVisible();
  for (const text of ['Outside', '12.0 mi', 'Mileage added to your pay']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expectMileageLine(page, shoot, '$7.20');
});

test('a pin tapped on a city while offline is saved at that city', async ({ page, account }) => {
  const { shoot } = await account.seedShoot();
  await page.goto(`/shoot/${shoot.id}/zone`);
  const cityDot = getMap(page).locator('circle:has(+ text:text-is("Burbank"))');
  const { x, y, width, height } = await cityDot.boundingBox();
  await goOffline(page);

  await page.mouse.click(x + width / 2, y + height / 2);
  await pressButton(page, 'Save pin');

  await expect(page.getByText('Pin saved')).toBeVisible();
  await page.goto(`/shoot/${shoot.id}/edit`);
  await pressButton(page, /^Location/);
  await pressButton(page, /Map link or coordinates/);
  await expect(getField(page, 'Coordinates')).toHaveValue(/^34\.1[78]\d*, -118\.3[01]\d*$/);
});

test('a shoot near Atlanta earns mileage once a custom zone is set', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ ...WRAPPED_YESTERDAY, lat: 33.3023, lng: -84.5538 });
  await page.goto(`/shoot/${shoot.id}/zone`);
  await expect(page.getByText('No studio zone nearby')).toBeVisible();

  await pressButton(page, 'Set a custom zone');
  await fillField(page, 'Zone center', '33.749 -84.388');
  await pressButton(page, 'Save zone');

  await expect(getMap(page).getByText('20 mi')).toBeVisible();
  await expectMileageLine(page, shoot, '$1.38');
});

for (const zoneName of ['Los Angeles', 'New York', 'San Francisco']) {
  test(`the labels of ${zoneName} do not overlap at any zoom step`, async ({ page, account }) => {
    const { shoot } = await account.seedShoot();
    await page.goto(`/shoot/${shoot.id}/zone`);
    await selectRadio(page, zoneName);

    for (const buttonName of [...Array(3).fill('Zoom out'), ...Array(6).fill('Zoom in')]) {
      await pressButton(page, buttonName);

      await expect(getMap(page).locator('text').nth(1)).toBeVisible();
      expect(await listOverlappingLabels(page)).toEqual([]);
    }
  });
}
