import { expect, getButton, getVisibleText, pressButton, readDeviceState, test } from './support';
import { getPayClock, pressClockButton, restartApp } from './support/clock';
import { buildLocalTime, DATE, fetchShoot, getPayTotal, NEXT_DATE } from './support/shootDay';
import { buildGoal, buildMealBreak } from '../tests/support/factories';

const PLANNED_MEAL = buildMealBreak('13:00', '13:30', { isPlanned: true });
const PLANNED_TIMES = { wrapTime: '19:30', isWrapPlanned: true, mealBreaks: [PLANNED_MEAL] };

test.describe('a meal planned for 13:00', () => {
  test('is stored as planned when it is typed in the morning', async ({ page, account }) => {
    const { shoot } = await account.seedShoot({ date: DATE });
    await restartApp(page, buildLocalTime('05:30'), `/shoot/${shoot.id}/edit`);

    await pressButton(page, 'Add meal');
    await pressButton(page, 'Save shoot');

    await expect
      .poll(() => fetchShoot(account))
      .toMatchObject({ mealBreaks: [{ start: '13:00', isPlanned: true }] });
  });

  test('does not pause the clock', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, mealBreaks: [PLANNED_MEAL] });

    await restartApp(page, buildLocalTime('13:15'));

    await expect(getPayClock(page)).toContainText('earned so far · 6 h 15 min');
  });

  test('is replaced by the meal at 14:10, for $1,860.00', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, mealBreaks: [PLANNED_MEAL] });

    await pressClockButton(page, 'Check in', buildLocalTime('06:50'));
    await pressClockButton(page, 'Start meal', buildLocalTime('14:10'));
    await pressClockButton(page, 'End meal', buildLocalTime('14:40'));
    await pressClockButton(page, 'Wrap', buildLocalTime('19:30'));

    await expect(getPayTotal(page, 'Gross for 12.0 hours$1,860.00')).toBeVisible();
  });
});

test.describe('a day with a planned wrap', () => {
  test('offers Check in on its morning', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, ...PLANNED_TIMES });

    await restartApp(page, buildLocalTime('05:30'));

    await expect(getPayClock(page)).toContainText(/Shooting Today.*Check in/);
  });

  test('is added to the calendar as upcoming', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, ...PLANNED_TIMES });
    await restartApp(page, buildLocalTime('05:30'), '/shoots');

    await pressButton(page, 'Add all upcoming to calendar');

    await expect
      .poll(() => readDeviceState(page))
      .toMatchObject({ calendarEvents: [{ endDate: '2025-01-10T03:30:00.000Z' }] });
  });

  test('keeps running past the estimate', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, ...PLANNED_TIMES });

    await restartApp(page, buildLocalTime('20:10'));

    await expect(getPayClock(page)).toContainText('earned so far · 13 h 10 min');
  });

  test('is an estimate in the calculator', async ({ page, account }) => {
    const { shoot } = await account.seedShoot({ date: DATE, ...PLANNED_TIMES });

    await restartApp(page, buildLocalTime('05:30'), `/shoot/${shoot.id}/pay`);

    await expect(getPayTotal(page, 'Estimate for 12.0 planned hours$1,750.00')).toBeVisible();
  });

  test('is confirmed by saving its paycheck on its date', async ({ page, account }) => {
    const { shoot } = await account.seedShoot({ date: DATE, ...PLANNED_TIMES });
    await restartApp(page, buildLocalTime('05:30'), `/shoot/${shoot.id}/pay`);

    await pressButton(page, 'Save paycheck');

    await expect
      .poll(() => fetchShoot(account))
      .toMatchObject({ isWrapPlanned: false, mealBreaks: [{ isPlanned: false }] });
  });

  test('is owed at its estimate once it is past', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, ...PLANNED_TIMES });

    await restartApp(page, buildLocalTime('12:00', NEXT_DATE), '/payments');

    await expect(getButton(page, /Harbor Lights.*\$1,750\.00/)).toBeVisible();
  });

  test('asks for its times once it is past', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, ...PLANNED_TIMES });

    await restartApp(page, buildLocalTime('12:00', NEXT_DATE));

    await expect(getButton(page, /1 day needs times/)).toBeVisible();
  });
});

test.describe('a future booking with a saved paycheck', () => {
  test.beforeEach(async ({ account }) => {
    await account.seedShoot({ date: '2025-01-28', ...PLANNED_TIMES, paycheck: {} });
  });

  test('is not owed', async ({ page }) => {
    await restartApp(page, buildLocalTime('12:00'));

    await expect(getVisibleText(page, 'No checks to wait for')).toBeVisible();
  });

  test('earns nothing toward the goal', async ({ page, account }) => {
    await account.pushRecords({ goals: [buildGoal({ id: '2025-01', targetCents: 100000 })] });

    await restartApp(page, buildLocalTime('12:00'));

    await expect(page.getByText(/^\$0(\.00)? of \$1,000$/)).toBeVisible();
  });
});
