import { expect, getButton, getRelativeDate, pressButton, startTapCounter, test } from './support';

const MAX_TAP_COUNT = 20;
// Each offered meal starts 6 hours after call. The last day also has 6.5 hours after its meal.
const WEEK = [
  { callTime: '07:00', wrapTime: '19:00', meal: { start: '13:00', end: '14:00' } },
  { callTime: '07:30', wrapTime: '18:00', meal: { start: '13:30', end: '14:30' } },
  { callTime: '08:00', wrapTime: '20:12', meal: { start: '14:00', end: '15:00' } },
  { callTime: '09:00', wrapTime: '22:00', meal: { start: '15:00', end: '16:00' } },
  { callTime: '11:00', wrapTime: '00:30', meal: { start: '17:00', end: '18:00' } },
];

async function confirmOpenPicker(page, label, clockTime) {
  await page.getByLabel(label, { exact: true }).and(page.locator('input')).fill(clockTime);
  await pressButton(page.getByRole('dialog'), 'Done');
}

test('a week without times, different on every day, takes at most 20 taps from Home', async ({
  page,
  account,
}) => {
  for (const index of WEEK.keys()) {
    await account.seedShoot({ date: getRelativeDate(index - 7), callTime: null });
  }
  await page.goto('/');
  const countTaps = await startTapCounter(page);

  await pressButton(page, /needs? a look/);
  await getButton(page, 'Add times').last().click();
  await pressButton(page, 'Set call');
  for (const { callTime, wrapTime } of WEEK) {
    await confirmOpenPicker(page, 'Call', callTime);
    await confirmOpenPicker(page, 'Wrap', wrapTime);
    await pressButton(page, /^\d+:\d\d/);
  }
  await pressButton(page, /^No other meal/);
  await expect(page.getByText('Gross for 5 days')).toBeVisible();
  await pressButton(page, 'Done');

  await expect
    .poll(async () => {
      const shoots = await account.fetchRecords('shoots');
      return shoots.sort((first, second) => first.date.localeCompare(second.date));
    })
    .toMatchObject(WEEK.map(({ meal, ...times }) => ({ ...times, mealBreaks: [meal] })));
  expect(await countTaps()).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
