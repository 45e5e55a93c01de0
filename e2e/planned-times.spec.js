import {
  expect,
  fillField,
  getButton,
  getVisibleText,
  pickDateTime,
  pressButton,
  readDeviceState,
  selectRadio,
  test,
} from './support';
import { getPayClock, pressClockButton, restartApp } from './support/clock';
import { buildGoal, buildMealBreak, buildWardrobeItem } from '../tests/support/factories';

// Fixed dates in the past, because a daylight-saving transition would change the pay.
const PREVIOUS_DATE = '2025-01-08';
const DATE = '2025-01-09';
const NEXT_DATE = '2025-01-10';
const PLANNED_MEAL = buildMealBreak('13:00', '13:30', { isPlanned: true });
const PLANNED_TIMES = { wrapTime: '19:30', isWrapPlanned: true, mealBreaks: [PLANNED_MEAL] };

function buildLocalTime(time, date = DATE) {
  return { date, time };
}

function getPayTotal(page, text) {
  return page.getByText(text).last();
}

async function fetchShoot(account) {
  const [shoot] = await account.fetchRecords('shoots');
  return shoot;
}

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

test.describe('the night the clocks go back', () => {
  const NIGHT = { date: '2026-10-31', callTime: '19:30' };

  test('counts a meal tapped in the second 01:00 hour', async ({ page, account }) => {
    await account.seedShoot(NIGHT);
    const secondHour = { date: '2026-11-01', isSecondOccurrence: true };

    await pressClockButton(page, 'Start meal', { ...secondHour, time: '01:10' });
    await pressClockButton(page, 'End meal', { ...secondHour, time: '01:40' });
    await pressClockButton(page, 'Wrap', buildLocalTime('06:00', '2026-11-01'));

    await expect(getPayTotal(page, 'Gross for 11.0 hours')).toBeVisible();
    await expect(getButton(page, /^2 meal penalties.*\$60\.00/)).toBeVisible();
  });

  test('asks which 01:30 a typed wrap means', async ({ page, account }) => {
    const { shoot } = await account.seedShoot({ ...NIGHT, wrapTime: '03:00', wrapsNextDay: true });
    await page.goto(`/shoot/${shoot.id}/pay`);
    await pressButton(page, 'Edit times');

    await pickDateTime(page, 'Wrap', '01:30');
    await selectRadio(page, 'After the change');
    await pressButton(page, 'Save');

    await expect(getPayTotal(page, 'Gross for 7.0 hours')).toBeVisible();
  });
});

test.describe('a New York job on a device in Los Angeles', () => {
  const JOB = { date: DATE, callTime: '09:00', timeZone: 'America/New_York' };

  test('takes its zone from the pin', async ({ page, account }) => {
    const { shoot } = await account.seedShoot({ date: DATE });
    await restartApp(page, buildLocalTime('12:00', PREVIOUS_DATE), `/shoot/${shoot.id}/edit`);

    await pressButton(page, /^Location/);
    await fillField(page, 'Coordinates', '40.7128, -74.006');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save shoot');

    await expect.poll(() => fetchShoot(account)).toMatchObject({ timeZone: 'America/New_York' });
  });

  test('counts down in New York time', async ({ page, account }) => {
    await account.seedShoot(JOB);

    await restartApp(page, buildLocalTime('05:15'));

    await expect(getPayClock(page)).toContainText(/New York time.*[^h]45\sminuntil call/);
  });

  test('lands in the calendar in New York time', async ({ page, account }) => {
    const { shoot } = await account.seedShoot(JOB);
    await restartApp(page, buildLocalTime('05:15'), `/shoot/${shoot.id}`);

    await pressButton(page, 'Add to calendar');

    await expect
      .poll(() => readDeviceState(page))
      .toMatchObject({ calendarEvents: [{ startDate: '2025-01-09T14:00:00.000Z' }] });
  });
});

test.describe('Home', () => {
  const OVERNIGHT = { date: DATE, callTime: '23:00', wrapTime: '05:00', wrapsNextDay: true };

  test('runs yesterday’s open day, with its date, without a check-in', async ({
    page,
    account,
  }) => {
    await account.seedShoot({ date: DATE, callTime: '18:00' });

    await restartApp(page, buildLocalTime('00:30', NEXT_DATE));

    await expect(getPayClock(page)).toContainText(/Thu, Jan 9.*earned so far · 6\sh\s30\smin/);
  });

  test('stops an open day 24 hours after call', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, callTime: '18:00' });

    await restartApp(page, buildLocalTime('18:00', NEXT_DATE));

    await expect(getVisibleText(page, 'Nothing booked')).toBeVisible();
  });

  test('shows a day wrapped at 05:00 with its total and Undo wrap', async ({ page, account }) => {
    await account.seedShoot(OVERNIGHT);

    await restartApp(page, buildLocalTime('05:05', NEXT_DATE));

    await expect(getPayClock(page)).toContainText(/Undo wrap.*\$1,075\.00/);
  });

  test('shows tomorrow’s call beside a day wrapped today', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, wrapTime: '12:00' });
    await account.seedShoot({ date: NEXT_DATE, production: { title: 'Night Desk' } });

    await restartApp(page, buildLocalTime('20:00'));

    await expect(getPayClock(page)).toContainText('Shooting Today');
    await expect(page.getByRole('group', { name: 'Next shoot' })).toContainText('Night Desk');
  });

  test('takes the check-in for a 00:15 call at 23:45', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, callTime: '00:15' });

    await pressClockButton(page, 'Check in', buildLocalTime('23:45', PREVIOUS_DATE));

    await expect(getPayClock(page)).toContainText('Checked in 11:45 PM');
  });

  test('reopens on Undo wrap the meal that Wrap ended', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, mealBreaks: [buildMealBreak('13:00', null)] });
    await pressClockButton(page, 'Wrap', buildLocalTime('13:10'));

    await pressClockButton(page, 'Undo wrap', buildLocalTime('13:12'));

    await expect(getPayClock(page)).toContainText('Meal so far: 12 min');
  });

  test('includes an overridden line in the running total', async ({ page, account }) => {
    const paycheck = { lineOverrides: [{ id: 'base', amountCents: 120000 }] };
    await account.seedShoot({ date: DATE, wrapTime: null, mealBreaks: [], paycheck });

    await restartApp(page, buildLocalTime('09:00'));

    await expect(getPayClock(page)).toContainText('$1,200.00');
  });

  test('lets the actor correct an unknown time zone', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, timeZone: 'Mars/Olympus' });
    await restartApp(page, buildLocalTime('09:00'));

    await pressButton(getPayClock(page), 'Check this day’s times');
    await pressButton(page, 'Use Los Angeles time');
    await pressButton(page, 'Save');

    await expect(getPayClock(page)).toContainText('earned so far · 2 h');
  });
});

test('moving a shoot clears its check-in', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: DATE, checkInAt: '2025-01-09T14:50:00.000Z' });
  await restartApp(page, buildLocalTime('09:00'), `/shoot/${shoot.id}/edit`);

  await pickDateTime(page, 'Date', NEXT_DATE);
  await pressButton(page, 'Save shoot');

  await expect.poll(() => fetchShoot(account)).toMatchObject({ date: NEXT_DATE, checkInAt: null });
});

test('the fitting minimum follows a change from background to principal', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({
    date: DATE,
    roleType: 'background',
    contractType: 'sag_aftra',
    wrapTime: '12:00',
  });
  await account.pushRecords({
    wardrobeItems: [buildWardrobeItem({ shootId: shoot.id, fitting: true })],
  });
  await page.goto(`/shoot/${shoot.id}`);
  await pressButton(page, 'Edit shoot');

  await selectRadio(page, 'Principal');
  await pressButton(page, 'Save shoot');
  await pressButton(page, 'View pay');

  await expect(getButton(page, /^Fitting 1\sh/)).toBeVisible();
});

test('a typed fitting time survives unflagging and flagging its item', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({ date: DATE, wrapTime: '12:00', fittingMinutes: 150 });
  await account.pushRecords({
    wardrobeItems: [buildWardrobeItem({ shootId: shoot.id, fitting: true })],
  });
  async function toggleFitting() {
    await pressButton(page, /^Navy peacoat/);
    await page.getByRole('switch', { name: /^Fitting/ }).click();
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.goto(`/shoot/${shoot.id}`);

  await toggleFitting();
  await toggleFitting();
  await pressButton(page, 'View pay');

  await expect(getButton(page, /^Fitting.*\$312\.50/)).toBeVisible();
});

test('a booking schedules its three reminders', async ({ page, account }) => {
  await account.seedShoot({ date: DATE });

  await restartApp(page, buildLocalTime('12:00', PREVIOUS_DATE));

  await expect
    .poll(() => readDeviceState(page))
    .toMatchObject({
      notifications: [
        {
          title: 'Harbor Lights tomorrow',
          deliveryTimestamp: Date.parse('2025-01-08T19:00-08:00'),
        },
        {
          title: 'Meal penalty in 10 minutes',
          deliveryTimestamp: Date.parse('2025-01-09T12:50-08:00'),
        },
        { title: 'Still on set?', deliveryTimestamp: Date.parse('2025-01-09T21:00-08:00') },
      ],
    });
});
