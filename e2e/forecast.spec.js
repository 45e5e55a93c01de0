import {
  expect,
  fillField,
  getButton,
  getRelativeDate,
  pressButton,
  selectRadio,
  test,
} from './support';

test('pressing a bar lists the payments of its week', async ({ page, account }) => {
  await account.seedShoot({ date: getRelativeDate(-1), paycheck: {} });
  await account.seedShoot({ date: getRelativeDate(14), production: { title: 'Paper Moons' } });
  await page.goto('/forecast');

  await selectRadio(page, /\$1,000 booked/);

  await expect(getButton(page, /Paper Moons.*\$1,000\.00/)).toBeVisible();
});

for (const width of [320, 390]) {
  test(`each forecast bar is a 44-point target in a window ${width} wide`, async ({
    page,
    account,
  }) => {
    await account.seedShoot({ date: getRelativeDate(14) });
    await page.setViewportSize({ width, height: 568 });
    await page.goto('/forecast');
    const bars = page.getByRole('radio', { name: /^Week of/ });
    await expect(bars).toHaveCount(8);

    const sides = await bars.evaluateAll((elements) =>
      elements.flatMap((element) => [element.offsetWidth, element.offsetHeight]),
    );

    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
  });
}

test('a goal that is nearly reached shows its message on Home', async ({ page, account }) => {
  await account.seedShoot({ paycheck: {} });
  await page.goto('/');

  await pressButton(page, /Set a goal for this month/);
  await pressButton(page, 'Set a goal');
  await fillField(page, 'Monthly goal', '2,000');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /Almost there\. \$250 to go/)).toBeVisible();
});

test('Budget subtracts a new category from the money received', async ({ page, account }) => {
  await account.seedShoot({
    paycheck: {},
    payment: { receivedDate: getRelativeDate(0), receivedCents: 131250 },
  });
  await page.goto('/budget');

  await pressButton(page, 'Add category');
  await fillField(page, 'Name', 'Classes');
  await fillField(page, 'Planned amount', '300');
  await pressButton(page, 'Save');

  await expect(page.getByText('$1,012.50')).toBeVisible();
});
